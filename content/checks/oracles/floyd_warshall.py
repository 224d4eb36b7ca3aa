from itertools import pairwise, permutations
from math import inf


def generate_inputs(rng):
    nodes = range(rng.randint(1, 5))
    weights = [*range(-2, 10), *[inf] * 8]
    return {"cost": [[0 if i == j else rng.choice(weights) for j in nodes] for i in nodes]}


def print_expected_output(cost):
    """Enumerate every simple path, and the cycle that its closing edge forms."""
    expected = [row.copy() for row in cost]
    for length in range(2, len(cost) + 1):
        for path in permutations(range(len(cost)), length):
            source, target = path[0], path[-1]
            total = sum(cost[u][v] for u, v in pairwise(path))
            if total + cost[target][source] < 0:
                print("Negative cycle")
                return
            expected[source][target] = min(expected[source][target], total)
    print(*expected, sep="\n")
