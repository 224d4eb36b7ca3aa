def generate_inputs(rng):
    sales = [rng.randint(-9, 9) for _ in range(rng.randint(0, 12))]
    return {"sales": sales, "k": rng.randint(0, 5)}


def print_expected_output(sales, k):
    windows = [sales[start : start + k] for start in range(len(sales) - k + 1)]
    print(max((sum(window) for window in windows if window), default=f"No window of size {k}"))
