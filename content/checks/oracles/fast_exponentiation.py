def generate_inputs(rng):
    return {
        "base": rng.randint(-20, 99),
        "exponent": rng.randint(0, 10 ** rng.randint(0, 12)),
        "modulus": rng.choice([rng.randint(2, 1000), 1_000_000_007]),
    }


def print_expected_output(base, exponent, modulus):
    print(pow(base, exponent, modulus))
