def generate_inputs(rng):
    """Mixing int and float makes the order of equal values visible."""
    number_types = rng.choices([int, float], k=rng.randint(0, 10))
    return {"numbers": [number_type(rng.randint(-4, 4)) for number_type in number_types]}


def print_expected_output(numbers):
    print(sorted(numbers))
