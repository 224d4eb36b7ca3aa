import re


def generate_inputs(rng):
    chars = rng.choices("abAB1", k=rng.randint(0, 5))
    if rng.random() < 0.5:
        chars += [char.swapcase() for char in reversed(chars)]
    for separator in rng.choices(" ,!", k=rng.randint(0, 3)):
        chars.insert(rng.randint(0, len(chars)), separator)
    return {"text": "".join(chars)}


def print_expected_output(text):
    normalized = re.sub("[^a-z0-9]", "", text.lower())
    print(normalized == normalized[::-1])
