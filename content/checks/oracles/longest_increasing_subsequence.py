from itertools import combinations, pairwise


def generate_inputs(rng):
    return {"numbers": [rng.randint(-5, 9) for _ in range(rng.randint(0, 9))]}


def is_valid_output(output, numbers):
    """Any strictly increasing subsequence of maximum length is correct."""
    lengths = {
        str(list(subsequence)): length
        for length in range(len(numbers) + 1)
        for subsequence in combinations(numbers, length)
        if all(left < right for left, right in pairwise(subsequence))
    }
    return lengths.get(output.strip()) == max(lengths.values())
