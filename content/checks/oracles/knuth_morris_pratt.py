def generate_inputs(rng):
    """text concatenates prefixes of pattern to produce many partial matches."""
    pattern = "".join(rng.choices("AAB", k=rng.randint(1, 6)))
    fragments = [pattern[:end] for end in range(1, len(pattern) + 1)] + ["B", pattern]
    return {"text": "".join(rng.choices(fragments, k=rng.randint(0, 8))), "pattern": pattern}


def print_expected_output(text, pattern):
    print([index for index in range(len(text)) if text.startswith(pattern, index)])
