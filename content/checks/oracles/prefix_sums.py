def generate_inputs(rng):
    numbers = [rng.randint(-9, 9) for _ in range(rng.randint(0, 10))]
    indexes = range(-1, len(numbers) + 1)
    return {"numbers": numbers, "ranges": [tuple(rng.choices(indexes, k=2)) for _ in range(8)]}


def print_expected_output(numbers, ranges):
    print([sum(numbers[:count]) for count in range(len(numbers) + 1)])
    for left, right in ranges:
        if left < 0 or right < left or right >= len(numbers):
            print("Invalid range:", left, right)
        else:
            print(left, "to", right, "=", sum(numbers[left : right + 1]))
