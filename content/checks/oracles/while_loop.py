import math


def generate_inputs(rng):
    return {"cells": rng.randint(-1, 12), "target": rng.randint(-10, 100)}


def print_expected_output(cells, target):
    if cells < 1:
        print("Start with 1 or more")
        return
    hours = math.ceil(math.log2(max(target / cells, 1)))
    print(f"Hours: {hours}\nCells: {cells * 2**hours}")
