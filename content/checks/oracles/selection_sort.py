def generate_inputs(rng):
    return {"numbers": rng.choices(range(-7, 8), k=rng.randint(0, 10))}


def print_expected_output(numbers):
    print(sorted(numbers))
