def generate_inputs(rng):
    keys = rng.choices(range(20), k=rng.randint(0, 8))
    return {
        "prices": [(key, rng.randint(0, 40) / 4) for key in keys],
        "target": rng.choice([*keys, rng.randint(-1, 20)]),
        "slot_count": rng.randint(1, 8),
    }


def print_expected_output(prices, target, slot_count):
    """A new key gets the free slot at the least cyclic distance from its hash."""
    slots_by_key = {}
    for key, _ in prices:
        if key in slots_by_key:
            continue
        free_slots = set(range(slot_count)) - set(slots_by_key.values())
        if free_slots:
            slots_by_key[key] = min(free_slots, key=lambda slot: (slot - key) % slot_count)
        else:
            print("No room for", key)
    if target in slots_by_key:
        print("Slot", slots_by_key[target], "has price", dict(prices)[target])
    else:
        print("Not found")
