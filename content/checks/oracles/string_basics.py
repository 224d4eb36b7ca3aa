def generate_inputs(rng):
    return {
        "prefix": "".join(rng.choices("abc 1", k=rng.randint(0, 4))),
        "suffix": "".join(rng.choices("xyz!", k=rng.randint(0, 5))),
        "start": rng.randint(-1, 3),
        "end": rng.randint(0, 6),
    }


def print_expected_output(prefix, suffix, start, end):
    chars = [*prefix, *suffix]
    print(f"Joined: {prefix}{suffix}")
    print("Length:", len(prefix) + len(suffix))
    if chars:
        print("First:", chars[0])
        print("Last:", chars[-1])
    if start < 0 or end not in range(start, len(chars) + 1):
        print("That slice does not fit")
    else:
        print("Slice:", "".join(chars[index] for index in range(start, end)))
