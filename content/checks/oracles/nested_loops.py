def generate_inputs(rng):
    return {"row_count": rng.randint(-1, 7), "column_count": rng.randint(-1, 7)}


def print_expected_output(row_count, column_count):
    for step in range(1, row_count + 1):
        print(list(range(step, step * column_count + 1, step)))
    print("End of table")
