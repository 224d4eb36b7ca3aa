from itertools import combinations, permutations


def generate_inputs(rng):
    """Generate a DAG, then sometimes add an arbitrary edge that may close a cycle."""
    graph = {node: [] for node in "ABCDE"}
    for u, v in combinations(rng.sample(list(graph), len(graph)), 2):
        if rng.random() < 0.5:
            graph[u].append(v)
    if rng.random() < 0.5:
        graph[rng.choice("ABCDE")].append(rng.choice("ABCDEF"))
    return {"graph": graph}


def is_valid_output(output, graph):
    valid_orders = [
        str(list(order))
        for order in permutations(set(graph).union(*graph.values()))
        if all(order.index(u) < order.index(v) for u in graph for v in graph[u])
    ]
    return output.strip() in (valid_orders or ["The graph has a cycle"])
