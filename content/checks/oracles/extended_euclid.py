import math


def generate_inputs(rng):
    return {"a": rng.randint(-60, 300), "modulus": rng.randint(2, 200)}


def is_valid_output(output, a, modulus):
    """Any pair of Bézout coefficients is correct."""
    gcd_line, coefficient_line, inverse_line = output.splitlines()
    x, y = map(int, coefficient_line.removeprefix("x and y:").split())
    gcd = math.gcd(a, modulus)
    expected_inverse_line = f"Inverse: {pow(a, -1, modulus)}" if gcd == 1 else "No inverse"
    return (
        gcd_line == f"GCD: {gcd}"
        and a * x + modulus * y == gcd
        and inverse_line == expected_inverse_line
    )
