from ast import literal_eval
from itertools import pairwise, permutations

NODES = "ABCDE"


def generate_inputs(rng):
    graph = {
        node: {neighbor: rng.randint(0, 9) for neighbor in rng.sample(NODES, rng.randint(0, 4))}
        for node in NODES
    }
    return {"graph": graph, "start": rng.choice(NODES)}


def is_valid_output(output, graph, start):
    """Compare with the minimum over all simple paths from `start`, in any key order."""
    expected = {start: 0}
    for length in range(2, len(NODES) + 1):
        for path in permutations(NODES, length):
            if path[0] == start and all(v in graph[u] for u, v in pairwise(path)):
                cost = sum(graph[u][v] for u, v in pairwise(path))
                expected[path[-1]] = min(cost, expected.get(path[-1], cost))
    return literal_eval(output) == expected
