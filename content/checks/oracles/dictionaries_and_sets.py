from collections import Counter


def generate_inputs(rng):
    names = rng.choices("ABCDEFG", k=rng.randint(0, 10))
    return {"votes": [(name, rng.choice(["tea", "cola", "milk"])) for name in names]}


def print_expected_output(votes):
    names = [name for name, _ in votes]
    accepted_drinks = []
    for index, (name, drink) in enumerate(votes):
        if names.index(name) == index:
            accepted_drinks.append(drink)
        else:
            print(name, "has already voted")
    print("Voters:", len(accepted_drinks))
    for drink, count in Counter(accepted_drinks).items():
        print(drink, count)
