def generate_inputs(rng):
    return {"numbers": [rng.randint(-5, 5) for _ in range(rng.randint(0, 12))]}


def print_expected_output(numbers):
    answers = [
        next((later for later in numbers[index:] if later > number), None)
        for index, number in enumerate(numbers)
    ]
    print(answers)
