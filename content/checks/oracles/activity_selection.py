from ast import literal_eval
from itertools import combinations, pairwise


def generate_inputs(rng):
    starts = rng.choices(range(-4, 10), k=rng.randint(0, 8))
    return {"activities": [(start, start + rng.randint(1, 6)) for start in starts]}


def is_valid_output(output, activities):
    """Any non-overlapping subset of maximum size is correct."""
    schedules = [
        list(subset)
        for size in range(len(activities) + 1)
        for subset in combinations(sorted(activities), size)
        if all(finish <= start for (_, finish), (start, _) in pairwise(subset))
    ]
    selected = literal_eval(output)
    return selected in schedules and len(selected) == max(map(len, schedules))
