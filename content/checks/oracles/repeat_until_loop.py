def generate_inputs(rng):
    limit = 10 ** rng.randint(0, 9)
    return {"number": rng.randint(-limit, limit)}


def print_expected_output(number):
    print("Digits:", len(str(number).removeprefix("-")))
