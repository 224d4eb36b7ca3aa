BUCKET_COUNT = 5
KEYS = ["", "a", "f", "cat", "act", "owl", "ant", "bee", "dog", "e"]


def generate_inputs(rng):
    entries = [(key, rng.randint(-9, 9)) for key in rng.choices(KEYS, k=rng.randint(0, 10))]
    return {"entries": entries, "target": rng.choice(KEYS)}


def print_expected_output(entries, target):
    table = dict(entries)
    for index in range(BUCKET_COUNT):
        print([(key, table[key]) for key in table if sum(key.encode()) % BUCKET_COUNT == index])
    print(target, "=", table.get(target))
