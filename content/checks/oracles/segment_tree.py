def generate_command(rng, value_count):
    if rng.random() < 0.4:
        return ("set", rng.randrange(value_count), rng.randint(-9, 9))
    return ("sum", *sorted(rng.choices(range(value_count), k=2)))


def generate_inputs(rng):
    values = [rng.randint(-9, 9) for _ in range(rng.randint(1, 17))]
    return {"values": values, "commands": [generate_command(rng, len(values)) for _ in range(10)]}


def print_expected_output(values, commands):
    current_values = list(values)
    for command in commands:
        match command:
            case ("set", index, value):
                current_values[index] = value
                print("Index", index, "is now", value)
            case ("sum", left, right):
                print("Sum", left, "to", right, "=", sum(current_values[left : right + 1]))
