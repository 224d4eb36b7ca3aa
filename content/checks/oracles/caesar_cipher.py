from collections import deque
from string import ascii_letters, ascii_lowercase


def generate_inputs(rng):
    text = "".join(rng.choices("abmyzABMYZ @[`{7é", k=rng.randint(0, 10)))
    return {"text": text, "key": rng.randint(-60, 60)}


def print_expected_output(text, key):
    alphabet = deque(ascii_lowercase)
    alphabet.rotate(-key)
    rotated = "".join(alphabet)
    print("Encrypted:", text.translate(str.maketrans(ascii_letters, rotated + rotated.upper())))
    print("Decrypted:", text)
