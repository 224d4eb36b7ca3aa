from itertools import product
from math import isclose


def generate_inputs(rng):
    names = "abcd"[: rng.randint(0, 4)]
    items = [(name, rng.randint(1, 5), rng.randint(-2, 30)) for name in names]
    return {"items": items, "capacity": rng.randint(0, 12)}


def is_valid_output(output, items, capacity):
    """With integer weights and capacity, some optimal load has only integer amounts."""
    load_values = {
        load: sum(amount * value / weight for amount, (_, weight, value) in zip(load, items))
        for load in product(*(range(weight + 1) for _, weight, _ in items))
        if sum(load) <= capacity
    }
    expected_total = max(load_values.values())

    *item_rows, total_row = [line.split() for line in output.splitlines()]
    amounts = {row[-1]: float(row[1]) for row in item_rows}
    printed_load = tuple(amounts.get(name, 0) for name, _, _ in items)
    return (
        printed_load in load_values
        and isclose(load_values[printed_load], expected_total)
        and isclose(float(total_row[-1]), expected_total, abs_tol=0.005)
    )
