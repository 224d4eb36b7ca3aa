SLOT_COUNT = 5


def generate_inputs(rng):
    return {"items": rng.choices("ABCDEF", k=rng.randint(0, 7))}


def print_expected_output(items):
    for item in items[SLOT_COUNT:]:
        print("No free slot for", item)
    for item, slot in sorted(zip(items, range(SLOT_COUNT))):
        print(item, "in slot", slot)
