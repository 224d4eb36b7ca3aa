def generate_inputs(rng):
    jobs = [(name, rng.random() < 0.3) for name in rng.choices("abcdef", k=rng.randint(0, 8))]
    return {"jobs": jobs, "cancel_last": rng.random() < 0.5}


def print_expected_output(jobs, cancel_last):
    names = [name for name, is_urgent in reversed(jobs) if is_urgent]
    names += [name for name, is_urgent in jobs if not is_urgent]
    if cancel_last and names:
        *names, canceled_name = names
        print("Cancel", canceled_name)
    for name in names:
        print("Print", name)
    print("The queue is empty")
