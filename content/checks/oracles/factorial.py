import math


def generate_inputs(rng):
    return {"number": rng.randint(0, 60)}


def print_expected_output(number):
    print(math.factorial(number))
