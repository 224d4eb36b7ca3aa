import re


def generate_inputs(rng):
    a = rng.choices("abcAB1 !", k=rng.randint(0, 8))
    b = [char.swapcase() for char in a]
    if b and rng.random() < 0.6:
        b[0] = rng.choice("abc1 ")
    rng.shuffle(b)
    return {"a": "".join(a), "b": "".join(b)}


def sort_alphanumerics(text):
    return sorted(re.findall("[a-z0-9]", text.lower()))


def print_expected_output(a, b):
    print(sort_alphanumerics(a) == sort_alphanumerics(b))
