from itertools import combinations


def generate_inputs(rng):
    numbers = rng.choices(range(-5, 9), k=rng.randint(0, 9))
    return {"numbers": numbers, "target": rng.randint(-4, 10)}


def is_valid_output(output, numbers, target):
    """Any two distinct indexes whose values sum to target are correct."""
    valid_outputs = [
        f"Indexes: {(i, j)}"
        for i, j in combinations(range(len(numbers)), 2)
        if numbers[i] + numbers[j] == target
    ]
    return output.strip() in (valid_outputs or ["No pair"])
