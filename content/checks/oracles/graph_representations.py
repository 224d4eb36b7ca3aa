from ast import literal_eval


def generate_inputs(rng):
    return {"edges": [tuple(rng.choices("ABCDE", k=2)) for _ in range(rng.randint(0, 8))]}


def is_valid_output(output, edges):
    """Any node order is correct if the adjacency list and the matrix share it."""
    graph, *matrix = map(literal_eval, output.splitlines())
    pairs = [set(edge) for edge in edges]
    nodes = sorted(set().union(*pairs))
    return (
        sorted(graph) == nodes
        and all(sorted(graph[u]) == [v for v in nodes if {u, v} in pairs] for u in nodes)
        and matrix == [[int({u, v} in pairs) for v in graph] for u in graph]
    )
