def generate_inputs(rng):
    return {"numbers": rng.choices(range(-12, 13), k=rng.randint(0, 16))}


def print_expected_output(numbers):
    print(sorted(numbers))
