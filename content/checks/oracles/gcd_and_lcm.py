import math


def generate_inputs(rng):
    factor = rng.randint(1, 12)
    return {"first": factor * rng.randint(-9, 20), "second": factor * rng.randint(-9, 20)}


def print_expected_output(first, second):
    print("GCD:", math.gcd(first, second))
    print("LCM:", math.lcm(first, second))
