def generate_inputs(rng):
    values = [*range(8)] * 5 + [-1, 2.0]
    return {"numbers": rng.choices(values, k=rng.randint(0, 10))}


def print_expected_output(numbers):
    is_valid = all(isinstance(number, int) and number >= 0 for number in numbers)
    print(sorted(numbers) if is_valid else "Use integers, 0 or more")
