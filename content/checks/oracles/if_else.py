from bisect import bisect_right


def generate_inputs(rng):
    return {"temperature": rng.choice([0, 10, 25]) + rng.choice([-6, -0.5, 0, 0.5, 6])}


def print_expected_output(temperature):
    print("It is", ["cold", "mild", "hot"][bisect_right([10, 25], temperature)])
    if temperature <= 0:
        print("Watch out for ice")
