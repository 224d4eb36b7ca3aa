import re


def generate_inputs(rng):
    return {"bits": "".join(rng.choices("012x", weights=[20, 20, 1, 1], k=rng.randint(0, 8)))}


def print_expected_output(bits):
    if invalid_match := re.search("[^01]", bits):
        print("Not a bit:", invalid_match.group())
    print("Accepted" if re.fullmatch("[01]*01", bits) else "Rejected")
