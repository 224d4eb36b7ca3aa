def generate_inputs(rng):
    return {"height": rng.randint(1, 7)}


def print_expected_output(height):
    """Derive each move from the binary representation of its 1-based index."""
    pegs = "ABC" if height % 2 else "ACB"
    for move in range(1, 2**height):
        disk = (move & -move).bit_length()
        source = pegs[(move & (move - 1)) % 3]
        target = pegs[((move | (move - 1)) + 1) % 3]
        print(f"Disc {disk} {source} -> {target}")
