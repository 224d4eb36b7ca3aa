from itertools import pairwise, permutations

NODES = "ABCDEF"


def generate_inputs(rng):
    graph = {node: rng.sample(NODES, rng.randint(0, 4)) for node in NODES[1:]}
    return {"graph": graph, "start": rng.choice(NODES[1:])}


def print_expected_output(graph, start):
    """Preorder ranks each node by its lexicographically first simple path of edge indexes."""
    ranked_endpoints = sorted(
        ([graph[u].index(v) for u, v in pairwise(path)], path[-1])
        for length in range(1, len(NODES) + 1)
        for path in permutations(NODES, length)
        if path[0] == start and all(v in graph.get(u, []) for u, v in pairwise(path))
    )
    print(*dict.fromkeys(node for _, node in ranked_endpoints), sep="\n")
