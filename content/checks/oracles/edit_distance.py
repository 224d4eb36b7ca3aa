ALPHABET = "ABC"
MAX_LENGTH = 5


def generate_inputs(rng):
    a, b = ("".join(rng.choices(ALPHABET, k=rng.randint(0, MAX_LENGTH))) for _ in range(2))
    return {"a": a, "b": b}


def generate_edits(word):
    for index in range(len(word) + 1):
        prefix, suffix = word[:index], word[index:]
        yield prefix + suffix[1:]
        for char in ALPHABET:
            yield prefix + char + suffix
            yield prefix + char + suffix[1:]


def print_expected_output(a, b):
    """Breadth-first search from a to b over single edits."""
    reachable = {a}
    distance = 0
    while b not in reachable:
        edits = {edit for word in reachable for edit in generate_edits(word)}
        reachable = {edit for edit in edits if len(edit) <= MAX_LENGTH}
        distance += 1
    print(distance)
