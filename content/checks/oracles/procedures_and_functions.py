def generate_inputs(rng):
    return {"columns": rng.randint(1, 9), "rows": rng.randint(1, 9)}


def print_expected_output(columns, rows):
    """The area is the cell count, and the second box is the transpose of the first."""
    lines = ["".ljust(columns, "#")] * rows
    print(*lines, sep="\n")
    print("Area:", "".join(lines).count("#"))
    print(*map("".join, zip(*lines)), sep="\n")
