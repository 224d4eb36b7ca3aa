def generate_inputs(rng):
    numbers = rng.choices(range(-4, 5), k=rng.randint(0, 10))
    return {"numbers": numbers, "target": rng.randint(-4, 4)}


def print_expected_output(numbers, target):
    if target in numbers:
        print("Found at index", numbers.index(target))
    else:
        print("Not found")
