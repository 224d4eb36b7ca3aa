ENTRIES = ["0", "1", "7", " 12 ", "40", "-1", "-30", "two", "2.5", "3x", ""]


def generate_inputs(rng):
    return {"entries": rng.choices(ENTRIES, k=rng.randint(0, 7))}


def print_expected_output(entries):
    """Classifies entries by their characters, without exceptions."""
    valid_entries = [entry for entry in entries if entry.strip().isdecimal()]
    for entry in entries:
        if entry not in valid_entries:
            print("Skipped", entry)
    print("Tickets sold:", sum(map(int, valid_entries)))
