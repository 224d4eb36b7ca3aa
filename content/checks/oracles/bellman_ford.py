import json
from itertools import pairwise, permutations
from math import inf


def generate_inputs(rng):
    nodes = "ABCDE"[: rng.randint(1, 5)]
    graph = {u: {v: rng.randint(-4, 9) for v in nodes if rng.random() < 0.4} for u in nodes}
    return {"graph": graph, "start": rng.choice(nodes)}


def is_valid_output(output, graph, start):
    """Enumerate all simple paths, and all simple cycles reachable from `start`."""

    def sum_weights(path):
        return sum(graph[u].get(v, inf) for u, v in pairwise(path))

    paths = [path for length in range(len(graph)) for path in permutations(graph, length + 1)]
    expected = {
        node: min(sum_weights(path) for path in paths if (path[0], path[-1]) == (start, node))
        for node in graph
    }
    if any(expected[path[0]] < inf and sum_weights(path + path[:1]) < 0 for path in paths):
        return output.strip() == "Negative cycle"
    return json.loads(output.replace("'", '"').replace("inf", "Infinity")) == expected
