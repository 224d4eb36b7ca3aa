def generate_inputs(rng):
    return {
        "commands": rng.choices("ABCDE----", k=rng.randint(0, 18)),
        "capacity": rng.randint(0, 4),
    }


def print_expected_output(commands, capacity):
    """Models an unbounded log, whose entry k occupies slot k % capacity."""
    accepted_items = []
    removed_count = 0
    for command in commands:
        pending_items = accepted_items[removed_count:]
        if command == "-" and pending_items:
            print("Removed", pending_items[0])
            removed_count += 1
        elif command == "-":
            print("Nothing to remove")
        elif len(pending_items) == capacity:
            print("No room for", command)
        else:
            accepted_items.append(command)
    pending_entries = list(enumerate(accepted_items))[removed_count:]
    item_by_slot = {index % capacity: item for index, item in pending_entries}
    print([item_by_slot.get(slot) for slot in range(capacity)])
