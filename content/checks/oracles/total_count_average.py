from statistics import fmean


def generate_inputs(rng):
    return {"marks": [rng.randint(-5, 20) for _ in range(rng.randint(0, 9))]}


def print_expected_output(marks):
    print(f"Total: {sum(marks)}\nCount: {len(marks)}")
    print(f"Average: {round(fmean(marks), 2)}" if marks else "No marks to average")
