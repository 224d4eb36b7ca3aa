def generate_inputs(rng):
    starts = rng.choices(range(-8, 12), k=rng.randint(0, 7))
    return {"intervals": [(start, start + rng.randint(0, 5)) for start in starts]}


def print_expected_output(intervals):
    """An integer endpoint bounds the union if the point 0.5 outside it is uncovered."""

    def is_covered(point):
        return any(start <= point <= end for start, end in intervals)

    starts = {start for start, _ in intervals if not is_covered(start - 0.5)}
    ends = {end for _, end in intervals if not is_covered(end + 0.5)}
    print(list(zip(sorted(starts), sorted(ends))))
