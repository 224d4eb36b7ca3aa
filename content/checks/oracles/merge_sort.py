def generate_inputs(rng):
    """Equal ints and floats print differently, which exposes an unstable merge."""
    values = [-2, -2.0, 0, 1, 1.0, 3, 3.0, 4.5, 7]
    return {"numbers": rng.choices(values, k=rng.randint(0, 13))}


def print_expected_output(numbers):
    print(sorted(numbers))
