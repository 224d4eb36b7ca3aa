def generate_inputs(rng):
    return {"across": rng.randint(1, 9), "down": rng.randint(1, 9)}


def print_expected_output(across, down):
    """The area is the cell count, and the second box is the transpose of the first."""
    rows = ["".ljust(across, "#")] * down
    print(*rows, sep="\n")
    print("Area:", "".join(rows).count("#"))
    print(*map("".join, zip(*rows)), sep="\n")
