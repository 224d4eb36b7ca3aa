def generate_inputs(rng):
    values = []
    for index in range(rng.randint(0, 15)):
        is_present = index == 0 or (values[(index - 1) // 2] and rng.random() < 0.8)
        values.append(rng.choice("ABCDEFGHIJKL") if is_present else None)
    return {"values": values}


def print_expected_output(values):
    """Sort root-to-node paths (L, R) whose suffix sorts before, between or after L and R."""
    paths = {
        f"{index + 1:b}"[1:].replace("0", "L").replace("1", "R"): value
        for index, value in enumerate(values)
        if value is not None
    }
    for label, suffix in [("Pre:", "A"), ("In:", "M"), ("Post:", "Z")]:
        print(label, [paths[path] for path in sorted(paths, key=lambda path: path + suffix)])
