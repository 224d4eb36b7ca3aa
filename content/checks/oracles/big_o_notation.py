def generate_inputs(rng):
    return {"n": rng.randint(1, 17)}


def print_expected_output(n):
    print(f"Halving: {n.bit_length() - 1}\nOne loop: {n}\nNested loops: {n**2}")
