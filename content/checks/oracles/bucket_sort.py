def generate_inputs(rng):
    """Tenths are inexact in binary, which tests rounding at bucket boundaries."""
    limit = rng.choice([1, 10, 500])
    return {"numbers": [rng.randint(-limit, limit) / 10 for _ in range(rng.randint(0, 12))]}


def print_expected_output(numbers):
    print(sorted(numbers))
