import re


def generate_inputs(rng):
    return {"bits": "".join(rng.choices("012x", weights=[20, 20, 1, 1], k=rng.randint(0, 8)))}


def print_expected_output(bits):
    if re.search("[^01]", bits):
        print("Use only 0 and 1")
    print("Accepted" if re.fullmatch("[01]*01", bits) else "Rejected")
