def generate_inputs(rng):
    """The offset produces all-negative, mixed and all-positive lists."""
    offset = rng.choice([-20, 0, 20])
    return {"numbers": [offset + rng.randint(-9, 9) for _ in range(rng.randint(0, 8))]}


def print_expected_output(numbers):
    if numbers:
        print("Minimum:", min(numbers))
        print("Maximum:", max(numbers))
    else:
        print("The list is empty")
