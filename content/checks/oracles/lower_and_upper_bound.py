from bisect import bisect_left, bisect_right


def generate_inputs(rng):
    numbers = sorted(rng.choices(range(-3, 4), k=rng.randint(0, 14)))
    return {"numbers": numbers, "target": rng.randint(-4, 4)}


def print_expected_output(numbers, target):
    print("Bounds:", bisect_left(numbers, target), bisect_right(numbers, target))
    print("Count:", numbers.count(target))
