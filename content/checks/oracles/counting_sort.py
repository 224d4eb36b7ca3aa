def generate_inputs(rng):
    values = [*range(8)] * 5 + [-1, 2.0, 5001]
    return {"numbers": rng.choices(values, k=rng.randint(0, 10))}


def print_expected_output(numbers):
    if not all(0 <= number <= 5000 for number in numbers):
        print("Values must be 0 to 5000")
    elif not all(isinstance(number, int) for number in numbers):
        print("Values must be integers")
    else:
        print(sorted(numbers))
