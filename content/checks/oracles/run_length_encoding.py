from itertools import groupby


def generate_inputs(rng):
    chars = rng.choices("ABa1 ", k=rng.randint(0, 6))
    return {"text": "".join(char * rng.randint(1, 4) for char in chars)}


def print_expected_output(text):
    print([(char, len(list(group))) for char, group in groupby(text)])
    print("Decoded:", text)
