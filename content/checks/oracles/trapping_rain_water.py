def generate_inputs(rng):
    return {"heights": [rng.randint(-2, 7) for _ in range(rng.randint(0, 12))]}


def print_expected_output(heights):
    levels = [min(max(heights[: index + 1]), max(heights[index:])) for index in range(len(heights))]
    print(sum(levels) - sum(heights))
