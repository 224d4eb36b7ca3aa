def generate_inputs(rng):
    numbers = rng.choices(range(-6, 7), k=rng.randint(1, 12))
    return {"numbers": numbers, "k": rng.randint(1, len(numbers))}


def print_expected_output(numbers, k):
    print(sorted(numbers)[k - 1])
