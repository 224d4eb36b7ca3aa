def generate_inputs(rng):
    numbers = sorted(rng.randint(-6, 6) for _ in range(rng.randint(0, 12)))
    return {"numbers": numbers, "target": rng.randint(-7, 7)}


def is_valid_output(output, numbers, target):
    """Any index of a duplicated target is correct."""
    indexes = [index for index, number in enumerate(numbers) if number == target]
    return int(output) in (indexes or [-1])
