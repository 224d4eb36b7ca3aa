from math import comb


def generate_inputs(rng):
    return {"position": rng.randint(0, 90)}


def print_expected_output(position):
    """Sum a shallow diagonal of Pascal's triangle."""
    print(sum(comb(position - 1 - k, k) for k in range(position)))
