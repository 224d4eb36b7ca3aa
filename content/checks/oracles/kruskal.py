from ast import literal_eval
from itertools import combinations


def generate_inputs(rng):
    edge_count = rng.randint(0, 8)
    return {"edges": [(*rng.choices("ABCDEF", k=2), rng.randint(-3, 6)) for _ in range(edge_count)]}


def count_components(nodes, edges):
    labels = {node: node for node in nodes}
    for u, v, _ in edges:
        labels = {
            node: labels[u] if label == labels[v] else label for node, label in labels.items()
        }
    return len(set(labels.values()))


def sum_weights(edges):
    return sum(weight for _, _, weight in edges)


def is_valid_output(output, edges):
    """Any spanning forest of minimum total weight is correct."""
    *messages, last_line = output.splitlines()
    tree = sorted(literal_eval(last_line))
    nodes = {node for edge in edges for node in edge[:2]}
    component_count = count_components(nodes, edges)
    forests = [
        sorted(subset)
        for subset in combinations(edges, len(nodes) - component_count)
        if count_components(nodes, subset) == component_count
    ]
    return (
        tree in forests
        and sum_weights(tree) == min(map(sum_weights, forests))
        and messages == (["The graph is not connected"] if component_count > 1 else [])
    )
