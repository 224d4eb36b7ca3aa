def generate_inputs(rng):
    values = [rng.randint(-3, 3) for _ in range(rng.randint(0, 8))]
    return {"values": values, "target": rng.randint(-3, 3)}


def print_expected_output(values, target):
    items = [*values, "end"]
    print("Before:", " -> ".join(map(str, items)))
    if target in items:
        items.remove(target)
    else:
        print(target, "is not in the list")
    print("After:", " -> ".join(map(str, items)))
