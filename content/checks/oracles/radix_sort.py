def generate_inputs(rng):
    """Values have one to four digits, and some lists end with a negative."""
    numbers = [rng.randrange(10 ** rng.randint(1, 4)) for _ in range(rng.randint(0, 9))]
    if rng.random() < 0.15:
        numbers.append(rng.randint(-99, -1))
    return {"numbers": numbers}


def print_expected_output(numbers):
    print("Values must be 0 or more" if min(numbers, default=0) < 0 else sorted(numbers))
