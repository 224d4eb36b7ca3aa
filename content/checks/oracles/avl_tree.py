def generate_inputs(rng):
    return {"values": [rng.randint(-20, 20) for _ in range(rng.randint(0, 24))]}


def is_valid_output(output, values):
    """Checks the AVL invariants: the same values, search order and height balance."""
    if not values:
        return output.strip() == "The tree is empty"
    entries = [line.split(" = ") for line in output.splitlines()]
    value_by_path = {path: int(value) for path, value in entries}

    def list_subtree_paths(root_path):
        return [path for path in value_by_path if path.startswith(root_path)]

    def is_valid_node(path, value):
        left_paths = list_subtree_paths(f"{path}.left")
        right_paths = list_subtree_paths(f"{path}.right")
        left_depth = max(descendant.count(".") for descendant in [path, *left_paths])
        right_depth = max(descendant.count(".") for descendant in [path, *right_paths])
        return (
            abs(left_depth - right_depth) <= 1
            and all(value_by_path[descendant] < value for descendant in left_paths)
            and all(value_by_path[descendant] > value for descendant in right_paths)
        )

    has_same_values = sorted(value_by_path.values()) == sorted(set(values))
    return has_same_values and all(is_valid_node(*entry) for entry in value_by_path.items())
