import math
from fractions import Fraction


def generate_inputs(rng):
    return {"dividend": rng.randint(-999, 9999), "divisor": rng.randint(-6, 12)}


def print_expected_output(dividend, divisor):
    if divisor == 0:
        print("Cannot divide by zero")
    else:
        quotient = math.floor(Fraction(dividend, divisor))
        print("Quotient:", quotient)
        print("Remainder:", dividend - quotient * divisor)
    print("Digit sum:", sum(map(int, str(abs(dividend)))))
