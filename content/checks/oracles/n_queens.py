from itertools import permutations


def generate_inputs(rng):
    return {"n": rng.randint(1, 7)}


def print_expected_output(n):
    """Print the lexicographically first permutation whose diagonals are all distinct."""
    for columns in permutations(range(n)):
        sums = {row + column for row, column in enumerate(columns)}
        differences = {row - column for row, column in enumerate(columns)}
        if len(sums) == len(differences) == n:
            for column in columns:
                print(*("Q" if index == column else "." for index in range(n)))
            return
    print("No solution")
