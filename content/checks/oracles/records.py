def generate_inputs(rng):
    names = rng.choices(["Ada", "Ben", "Cai", "Dev", "Eve"], k=rng.randint(1, 6))
    return {"entries": [(name, rng.randint(-4, 4)) for name in names]}


def print_expected_output(entries):
    names, scores = zip(*entries)
    winner_index = scores.index(max(scores))
    print(names[winner_index], "wins")
    for index, name in enumerate(names):
        print(name, index == winner_index)
