from itertools import combinations


def generate_inputs(rng):
    return {"numbers": [rng.randint(-9, 7) for _ in range(rng.randint(1, 10))]}


def is_valid_output(output, numbers):
    """Any non-empty slice with the maximum sum is correct."""
    slices = [numbers[start:end] for start, end in combinations(range(len(numbers) + 1), 2)]
    maximum = max(map(sum, slices))
    expected = [f"{items} sums to {maximum}" for items in slices if sum(items) == maximum]
    return output.strip() in expected
