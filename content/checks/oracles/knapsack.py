from itertools import combinations


def generate_inputs(rng):
    items = [(rng.randint(0, 6), rng.randint(-1, 12)) for _ in range(rng.randint(0, 7))]
    return {"items": items, "capacity": rng.randint(0, 14)}


def is_valid_output(output, items, capacity):
    """Any subset of maximum value whose weight is at most `capacity` is correct."""
    candidates = [
        (sum(value for _, value in subset), sorted(f"Take {item}" for item in subset))
        for size in range(len(items) + 1)
        for subset in combinations(items, size)
        if sum(weight for weight, _ in subset) <= capacity
    ]
    maximum = max(value for value, _ in candidates)
    value_line, *item_lines = output.splitlines()
    return value_line == f"Value: {maximum}" and (maximum, sorted(item_lines)) in candidates
