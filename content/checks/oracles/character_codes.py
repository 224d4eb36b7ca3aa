def generate_inputs(rng):
    return {"text": "".join(rng.choices("amzAMZ`{@[ 09é", k=rng.randint(0, 12)))}


def print_expected_output(text):
    """bytes.upper converts ASCII letters only."""
    print(text.encode().upper().decode())
