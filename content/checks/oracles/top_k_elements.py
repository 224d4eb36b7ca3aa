def generate_inputs(rng):
    return {"numbers": rng.choices(range(-9, 10), k=rng.randint(0, 14)), "k": rng.randint(0, 6)}


def print_expected_output(numbers, k):
    print(sorted(numbers, reverse=True)[:k])
