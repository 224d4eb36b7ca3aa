from decimal import Decimal


def generate_inputs(rng):
    name = rng.choice(["Ada", "Zoë Li", "O'Neil", "42", ""])
    age_format = rng.choice(["{}", " {} ", "{:03}", "+{}"])
    return {"stdin_lines": [name, age_format.format(rng.randint(0, 120))]}


def print_expected_output(stdin_lines):
    name, age_text = stdin_lines
    print("What is your name?\nYour age, as a whole number?")
    print(f"Hello, {name}!\nNext birthday: {Decimal(age_text) + 1}")
