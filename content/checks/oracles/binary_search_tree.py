def generate_inputs(rng):
    values = [rng.randint(-6, 6) for _ in range(rng.randint(0, 12))]
    return {"values": values, "target": rng.randint(-7, 7)}


def print_expected_output(values, target):
    """A value is on the search path unless an earlier one lies between it and target."""
    for index, value in enumerate(values):
        low, high = sorted((value, target))
        if not any(low <= earlier <= high for earlier in values[:index]):
            print("Visit", value)
    print("Found:", target in values)
