from itertools import permutations
from math import prod


def generate_inputs(rng):
    return {"sizes": [rng.randint(1, 9) for _ in range(rng.randint(2, 7))]}


def evaluate_order(sizes, order):
    """Contract the inner dimensions in `order`; return the cost and the parenthesization."""
    indexes = list(range(len(sizes)))
    terms = list("ABCDEF"[: len(sizes) - 1])
    cost = 0
    for contracted in order:
        position = indexes.index(contracted)
        cost += prod(sizes[index] for index in indexes[position - 1 : position + 2])
        terms[position - 1 : position + 1] = [f"({terms[position - 1]}{terms[position]})"]
        indexes.remove(contracted)
    return cost, terms[0]


def is_valid_output(output, sizes):
    results = [evaluate_order(sizes, order) for order in permutations(range(1, len(sizes) - 1))]
    minimum = min(cost for cost, _ in results)
    return output.strip() in [f"{term} costs {cost}" for cost, term in results if cost == minimum]
