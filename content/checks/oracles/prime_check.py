def generate_inputs(rng):
    candidates = [rng.randint(-3, 12), rng.randrange(3, 500, 2), rng.randint(2, 23) ** 2]
    return {"number": rng.choice(candidates)}


def print_expected_output(number):
    divisor_count = sum(number % divisor == 0 for divisor in range(1, number + 1))
    print(number, "is prime" if divisor_count == 2 else "is not prime")
