import json
import math


def generate_inputs(rng):
    return {"number": rng.randint(2, 5000)}


def is_prime(number):
    return number > 1 and all(number % divisor for divisor in range(2, number))


def is_valid_output(output, number):
    """Exactly one ascending list of primes has number as its product."""
    factors = json.loads(output)
    is_ascending = factors == sorted(factors)
    return is_ascending and math.prod(factors) == number and all(map(is_prime, factors))
