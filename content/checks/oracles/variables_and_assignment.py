def generate_inputs(rng):
    return {"score": rng.randint(-50, 50), "bonus": rng.randint(-50, 50)}


def print_expected_output(score, bonus):
    print(f"Before: {score}\nAfter: {2 * score + 2 * bonus}")
