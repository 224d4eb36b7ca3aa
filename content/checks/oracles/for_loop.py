from itertools import accumulate


def generate_inputs(rng):
    return {"number": rng.randint(-12, 12), "row_count": rng.randint(-1, 12)}


def print_expected_output(number, row_count):
    for row, total in enumerate(accumulate([number] * row_count), start=1):
        print(f"{row} x {number} = {total}")
    print("Done")
