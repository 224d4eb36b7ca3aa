def generate_inputs(rng):
    return {"numbers": [rng.randint(-9, 9) for _ in range(rng.randint(0, 10))]}


def print_expected_output(numbers):
    print(sorted(numbers))
