from itertools import pairwise, permutations

NODES = "ABCDE"
MAX_ESTIMATE = 20


def compute_path_costs(graph, start, goal):
    """Map every simple path from `start` to `goal` to its total weight."""
    paths = (path for length in range(len(NODES)) for path in permutations(NODES, length + 1))
    return {
        path: sum(graph[u][v] for u, v in pairwise(path))
        for path in paths
        if (path[0], path[-1]) == (start, goal) and all(v in graph[u] for u, v in pairwise(path))
    }


def generate_inputs(rng):
    """Generate a consistent `h`: the capped distance to `goal` in a graph with lower weights."""
    graph = {u: {v: rng.randint(0, 9) for v in NODES if rng.random() < 0.45} for u in NODES}
    start, goal = rng.sample(NODES, 2)
    relaxed_graph = {u: {v: rng.randint(0, graph[u][v]) for v in graph[u]} for u in NODES}
    h = {
        node: min([MAX_ESTIMATE, *compute_path_costs(relaxed_graph, node, goal).values()])
        for node in NODES
    }
    return {"graph": graph, "h": h, "start": start, "goal": goal}


def is_valid_output(output, graph, h, start, goal):
    costs = compute_path_costs(graph, start, goal)
    minimum = min(costs.values(), default=None)
    expected = [f"{list(path)} costs {cost}" for path, cost in costs.items() if cost == minimum]
    return output.strip() in (expected or ["No path"])
