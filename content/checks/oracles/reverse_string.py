def generate_inputs(rng):
    return {"text": "".join(rng.choices("abcD 1!é🙂", k=rng.randint(0, 12)))}


def print_expected_output(text):
    print(text[::-1])
