ITEMS = ["milk", "olive oil", "2 limes", "pâté", "salt, fine"]


def generate_inputs(rng):
    return {"items": rng.choices(ITEMS, k=rng.randint(0, 5)), "new_item": rng.choice(ITEMS)}


def print_expected_output(items, new_item):
    print("After append:", *items, new_item, sep="\n- ")
    print("After write:", new_item, sep="\n- ")
