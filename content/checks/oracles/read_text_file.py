def generate_inputs(rng):
    return {"names": rng.choices(["Ada", " Tim ", "Mary Ann", "42", "", " "], k=rng.randint(0, 7))}


def print_expected_output(names):
    nonblank_names = list(filter(None, map(str.strip, names)))
    for ordinal, name in enumerate(nonblank_names, start=1):
        print(ordinal, name)
    print("Names read:", len(nonblank_names))
