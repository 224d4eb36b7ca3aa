# The code points of "a" and "Æ" differ by 101, the lesson's modulus, so their hashes collide.
ALPHABET = "aaÆ€"


def generate_inputs(rng):
    text = "".join(rng.choices(ALPHABET, k=rng.randint(0, 20)))
    return {"text": text, "pattern": "".join(rng.choices(ALPHABET, k=rng.randint(0, 4)))}


def print_expected_output(text, pattern):
    print(sorted({text.find(pattern, start) for start in range(len(text) + 1)} - {-1}))
