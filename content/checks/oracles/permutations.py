from itertools import permutations


def generate_inputs(rng):
    return {"letters": rng.choices("ABCDEF", k=rng.randint(0, 5))}


def is_valid_output(output, letters):
    """Each distinct permutation must appear exactly once, in any order."""
    expected = {str(list(permutation)) for permutation in permutations(letters)}
    return sorted(output.splitlines()) == sorted(expected)
