def generate_inputs(rng):
    """Lists of 16 or more items use four gaps."""
    return {"numbers": rng.choices(range(-15, 16), k=rng.randint(0, 20))}


def print_expected_output(numbers):
    print(sorted(numbers))
