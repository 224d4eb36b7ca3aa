"""Evaluates the source of a file from ../oracles on seeded random inputs."""

import contextlib
import functools
import io
import math
import random

STDIN_KEY = "stdin_lines"


@functools.cache
def load_oracle(oracle_source):
    namespace = {}
    exec(compile(oracle_source, "<oracle>", "exec"), namespace)
    return namespace


def format_literal(value):
    """Writes a Python value as a pseudocode literal."""
    match value:
        case None:
            return "NULL"
        case bool():
            return str(value).upper()
        case float() if math.isinf(value):
            return "INFINITY" if value > 0 else "-INFINITY"
        case list():
            return f"[{format_elements(value)}]"
        case tuple():
            return f"({format_elements(value)}{',' if len(value) == 1 else ''})"
        case set():
            return f"{{{format_elements(value)}}}" if value else "SET()"
        case dict():
            entries = (f"{format_literal(key)}: {format_literal(value[key])}" for key in value)
            return f"{{{', '.join(entries)}}}"
        case _:
            return repr(value)


def format_elements(values):
    return ", ".join(map(format_literal, values))


def generate_inputs(oracle, seed):
    return oracle["generate_inputs"](random.Random(seed))


def generate_case(oracle_source, seed):
    """Returns a test case. It has no expectedOutput if the oracle defines is_valid_output."""
    oracle = load_oracle(oracle_source)
    inputs = generate_inputs(oracle, seed)
    test_case = {
        "inputs": {name: format_literal(inputs[name]) for name in inputs if name != STDIN_KEY},
        "stdinLines": [str(line) for line in inputs.get(STDIN_KEY, [])],
    }
    if "is_valid_output" not in oracle:
        with contextlib.redirect_stdout(io.StringIO()) as output:
            oracle["print_expected_output"](**inputs)
        test_case["expectedOutput"] = output.getvalue()
    return test_case


def is_valid_output(oracle_source, seed, output):
    oracle = load_oracle(oracle_source)
    return bool(oracle["is_valid_output"](output, **generate_inputs(oracle, seed)))
