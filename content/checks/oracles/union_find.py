def generate_inputs(rng):
    names = "ABCDEFGH"
    pairs = [tuple(rng.choices(names, k=2)) for _ in range(rng.randint(0, 12))]
    return {"nodes": rng.sample(names, rng.randint(6, 8)), "pairs": pairs}


def print_expected_output(nodes, pairs):
    groups = {frozenset([node]) for node in nodes}
    for pair in pairs:
        matching_groups = {group for group in groups if group.intersection(pair)}
        if not set(pair) <= set(nodes):
            print("Unknown node in", *pair)
        elif len(matching_groups) == 1:
            print("Already connected:", *pair)
        else:
            groups -= matching_groups
            groups.add(frozenset.union(*matching_groups))
            print("Joined", *pair)
    print("Groups:", len(groups))
