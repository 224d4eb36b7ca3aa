from itertools import combinations


def generate_inputs(rng):
    return {"items": rng.sample("ABCDEFGH", rng.randint(0, 6))}


def is_valid_output(output, items):
    sizes = range(len(items) + 1)
    expected = [str(list(subset)) for size in sizes for subset in combinations(items, size)]
    return sorted(output.splitlines()) == sorted(expected)
