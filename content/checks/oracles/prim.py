from ast import literal_eval
from itertools import combinations


def generate_inputs(rng):
    graph = {node: {} for node in "ABCDE"[: rng.randint(2, 5)]}
    for u, v in combinations(graph, 2):
        if rng.random() < 0.7:
            graph[u][v] = graph[v][u] = rng.randint(-2, 7)
    return {"graph": graph, "start": rng.choice(list(graph))}


def is_connected(nodes, edges):
    """A graph is connected if and only if an edge crosses every cut."""
    cuts = (cut for size in range(1, len(nodes)) for cut in combinations(nodes, size))
    return all(any((u in cut) != (v in cut) for u, v, _ in edges) for cut in cuts)


def is_valid_output(output, graph, start):
    edges = [(u, v, graph[u][v]) for u, v in combinations(graph, 2) if v in graph[u]]
    totals = {
        subset: sum(edge[2] for edge in subset)
        for subset in combinations(edges, len(graph) - 1)
        if is_connected(graph, subset)
    }
    if not totals:
        return output.strip() == "Some nodes cannot be reached"
    tree = sorted((min(u, v), max(u, v), weight) for u, v, weight in literal_eval(output))
    return totals.get(tuple(tree)) == min(totals.values())
