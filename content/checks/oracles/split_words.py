def generate_inputs(rng):
    return {"text": "".join(rng.choices("abC,  ", k=rng.randint(0, 14)))}


def print_expected_output(text):
    print(text.split())
