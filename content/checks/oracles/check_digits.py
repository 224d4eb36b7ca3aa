import string


def generate_inputs(rng):
    return {
        "code": "".join(rng.choices(string.digits, k=rng.randint(1, 12))),
        "bits": "".join(rng.choices("01", k=rng.randint(0, 8))),
    }


def is_valid_ean13(code):
    digits = [int(digit) for digit in code.zfill(13)]
    return (sum(digits[::2]) + 3 * sum(digits[1::2])) % 10 == 0


def print_expected_output(code, bits):
    print("Check digit:", *(digit for digit in string.digits if is_valid_ean13(code + digit)))
    print("Even parity bit:", *(bit for bit in "01" if (bits + bit).count("1") % 2 == 0))
