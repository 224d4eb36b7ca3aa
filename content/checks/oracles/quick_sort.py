def generate_inputs(rng):
    """A narrow range makes values equal to the pivot common."""
    return {"numbers": rng.choices(range(-4, 5), k=rng.randint(0, 12))}


def print_expected_output(numbers):
    print(sorted(numbers))
