def generate_inputs(rng):
    return {
        "age": rng.randint(9, 14),
        "has_adult": rng.random() < 0.5,
        "is_closed": rng.random() < 0.4,
    }


def print_expected_output(age, has_adult, is_closed):
    """Uses the De Morgan complement of the lesson's condition."""
    is_refused = is_closed or (age < 12 and not has_adult)
    print("You cannot swim" if is_refused else "You can swim")
