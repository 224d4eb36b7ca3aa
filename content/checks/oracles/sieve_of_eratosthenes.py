import math


def generate_inputs(rng):
    return {"limit": rng.randint(-2, 170)}


def print_expected_output(limit):
    """By Wilson's theorem, n > 1 is prime if and only if n divides (n - 1)! + 1."""
    print([n for n in range(2, limit + 1) if (math.factorial(n - 1) + 1) % n == 0])
