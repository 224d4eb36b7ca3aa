from itertools import combinations


def generate_inputs(rng):
    return {"text": "".join(rng.choices("abcde ", k=rng.randint(0, 14)))}


def print_expected_output(text):
    substrings = [text[start:end] for start, end in combinations(range(len(text) + 1), 2)]
    candidates = [substring for substring in substrings if len(set(substring)) == len(substring)]
    longest = max(candidates, key=len, default="")
    print("Length:", len(longest))
    print("Substring:", longest)
