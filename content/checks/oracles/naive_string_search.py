import re


def generate_inputs(rng):
    return {
        "text": "".join(rng.choices("ab", k=rng.randint(0, 12))),
        "pattern": "".join(rng.choices("ab", k=rng.randint(0, 3))),
    }


def print_expected_output(text, pattern):
    """The lookahead consumes no characters, so matches can overlap."""
    print([match.start() for match in re.finditer(f"(?={pattern})", text)])
