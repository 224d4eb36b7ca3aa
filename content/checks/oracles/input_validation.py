MESSAGE_BY_INVALID_ENTRY = {
    **dict.fromkeys(["", "  "], "Type something"),
    **dict.fromkeys(["ten", "4.5", "-5", "1 2", "12a", "²"], "Use digits only"),
    **dict.fromkeys(["0", "00", "61", " 999 "], "Stay within 1 to 60"),
}


def generate_inputs(rng):
    invalid_entries = rng.choices(list(MESSAGE_BY_INVALID_ENTRY), k=rng.randint(0, 4))
    seat = rng.choice([1, 60, rng.randint(2, 59)])
    confirmation = seat + rng.choice([0, 0, 1])
    return {"stdin_lines": [*invalid_entries, f" {seat}", f"{confirmation} "]}


def print_expected_output(stdin_lines):
    *invalid_entries, seat, confirmation = stdin_lines
    print("Choose a seat, 1 to 60")
    for entry in invalid_entries:
        print(MESSAGE_BY_INVALID_ENTRY[entry])
    print("Type it again")
    is_confirmed = int(seat) == int(confirmation)
    print(f"Booked seat {int(seat)}" if is_confirmed else "No match, so not booked")
