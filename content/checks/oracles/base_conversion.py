import string


def generate_inputs(rng):
    """The alphabet includes one digit that is invalid in the base."""
    base = rng.choice([2, 8, 10, 16, rng.randint(2, 16)])
    alphabet = (string.digits + string.ascii_lowercase)[: base + 1]
    return {"text": "".join(rng.choices(alphabet, k=rng.randint(1, 5))), "base": base}


def print_expected_output(text, base):
    try:
        number = int(text, base)
    except ValueError:
        print("Use only digits of base", base)
    else:
        print(f"Decimal: {number}\nBinary: {number:b}\nHex: {number:X}")
