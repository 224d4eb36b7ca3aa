from itertools import combinations, pairwise


def generate_inputs(rng):
    weights = rng.choices(range(1, 16), k=rng.randint(1, 8))
    return {"weights": weights, "max_days": rng.randint(1, 5)}


def print_expected_output(weights, max_days):
    """Enumerates every partition of weights into at most max_days contiguous slices."""
    capacities = [
        max(sum(weights[start:end]) for start, end in pairwise([0, *split_indexes, len(weights)]))
        for split_count in range(max_days)
        for split_indexes in combinations(range(1, len(weights)), split_count)
    ]
    print(min(capacities))
