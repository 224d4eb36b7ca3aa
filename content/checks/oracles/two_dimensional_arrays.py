def generate_inputs(rng):
    row_count, column_count = rng.randint(1, 5), rng.randint(0, 5)
    return {"sales": [rng.choices(range(-9, 10), k=column_count) for _ in range(row_count)]}


def print_expected_output(sales):
    print("Rows:", [sum(row) for row in sales])
    print("Columns:", [sum(column) for column in zip(*sales)])
