def generate_inputs(rng):
    values = [rng.randint(-9, 9) for _ in range(rng.randint(0, 10))]
    return {"values": values, "cycle_index": rng.randint(-1, len(values))}


def print_expected_output(values, cycle_index):
    if cycle_index in range(len(values)):
        print("Cycle starts at", values[cycle_index])
    else:
        print("No cycle")
