def generate_inputs(rng):
    return {"values": [rng.randint(-9, 9) for _ in range(rng.randint(0, 8))]}


def print_expected_output(values):
    for value in values[::-1]:
        print(value)
