def generate_inputs(rng):
    nodes = list("ABCDEF")
    graph = {node: rng.sample(nodes, rng.randint(0, 3)) for node in nodes[:-1]}
    return {"graph": graph, "start": rng.choice(list(graph))}


def print_expected_output(graph, start):
    """List the endpoints of all walks from `start` by length; keep first occurrences."""

    def list_endpoints(node, length):
        if length == 0:
            return [node]
        return [end for child in graph.get(node, []) for end in list_endpoints(child, length - 1)]

    endpoints = [end for length in range(len(graph) + 1) for end in list_endpoints(start, length)]
    print(list(dict.fromkeys(endpoints)))
