from itertools import combinations


def generate_inputs(rng):
    return {name: "".join(rng.choices("ABC", k=rng.randint(0, 7))) for name in ("a", "b")}


def list_subsequences(text):
    return {"".join(chars) for size in range(len(text) + 1) for chars in combinations(text, size)}


def is_valid_output(output, a, b):
    """Any common subsequence of maximum length is correct."""
    common = list_subsequences(a) & list_subsequences(b)
    max_length = max(map(len, common))
    return any(
        output.splitlines() == [f"Length: {max_length}", f"LCS: {subsequence}"]
        for subsequence in common
        if len(subsequence) == max_length
    )
