from collections import OrderedDict


def generate_inputs(rng):
    keys = rng.choices("ABCDE", k=rng.randint(0, 20))
    requests = [(key, rng.choice([None, rng.randint(-9, 9)])) for key in keys]
    return {"requests": requests, "capacity": rng.randint(0, 4)}


def print_expected_output(requests, capacity):
    cache = OrderedDict()
    for key, value in requests:
        if value is None:
            print("Get", key, cache.get(key))
        else:
            print("Put", key, value)
            cache[key] = value
        if key in cache:
            cache.move_to_end(key)
        if len(cache) > capacity:
            print("Evict", cache.popitem(last=False)[0])
