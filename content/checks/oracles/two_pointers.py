from itertools import combinations


def generate_inputs(rng):
    numbers = sorted(rng.randint(-6, 9) for _ in range(rng.randint(0, 10)))
    return {"numbers": numbers, "target": rng.randint(-6, 12)}


def print_expected_output(numbers, target):
    """The outermost matching pair is the one with the smallest first value."""
    print(min((pair for pair in combinations(numbers, 2) if sum(pair) == target), default=None))
