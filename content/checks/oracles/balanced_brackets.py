def generate_inputs(rng):
    chars = []
    for fragment in rng.choices(["()", "[]", "{}", "x"], k=rng.randint(0, 6)):
        index = rng.randint(0, len(chars))
        chars[index:index] = fragment
    if chars and rng.random() < 0.4:
        chars[rng.randrange(len(chars))] = rng.choice("()[]{}x")
    elif rng.random() < 0.3:
        rng.shuffle(chars)
    return {"text": "".join(chars)}


def print_expected_output(text):
    """Deleting adjacent pairs reduces only balanced text to the empty string."""
    remainder = text.replace("x", "")
    for _ in text:
        remainder = remainder.replace("()", "").replace("[]", "").replace("{}", "")
    print(remainder == "")
