from math import dist


def generate_inputs(rng):
    row_count, column_count = rng.randint(1, 5), rng.randint(1, 5)
    return {
        "grid": [rng.choices([0, 1], k=column_count) for _ in range(row_count)],
        "row": rng.randrange(row_count),
        "col": rng.randrange(column_count),
        "new": rng.randint(0, 3),
    }


def print_expected_output(grid, row, col, new):
    """Compute the region as a fixed point over same-valued cells at distance 1."""
    old = grid[row][col]
    matches = [
        (r, c) for r, cells in enumerate(grid) for c, cell in enumerate(cells) if cell == old
    ]
    region = {(row, col)}
    for _ in matches:
        region |= {cell for cell in matches for member in region if dist(cell, member) == 1}
    for r, cells in enumerate(grid):
        print([new if (r, c) in region else cell for c, cell in enumerate(cells)])
