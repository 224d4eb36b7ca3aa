from ast import literal_eval
from collections import Counter
from itertools import permutations, product


def generate_inputs(rng):
    return {"text": "".join(rng.choices("AAABBCD ", k=rng.randint(1, 16)))}


def find_min_bit_count(text):
    """Tries all code lengths that satisfy Kraft's inequality."""
    counts = list(Counter(text).values())
    return min(
        sum(count * length for count, length in zip(counts, lengths))
        for lengths in product(range(1, max(len(counts), 2)), repeat=len(counts))
        if sum(2**-length for length in lengths) <= 1
    )


def is_valid_output(output, text):
    """Any prefix code of minimum total length is correct."""
    codes_literal, bits = output.splitlines()
    codes = literal_eval(codes_literal)
    return (
        set(codes) == set(text)
        and not any(a.startswith(b) for a, b in permutations(codes.values(), 2))
        and bits == text.translate(str.maketrans(codes))
        and len(bits) == find_min_bit_count(text)
    )
