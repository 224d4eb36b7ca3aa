def generate_inputs(rng):
    return {"rows": rng.randint(-1, 7), "columns": rng.randint(-1, 7)}


def print_expected_output(rows, columns):
    for step in range(1, rows + 1):
        print(list(range(step, step * columns + 1, step)))
    print("End of table")
