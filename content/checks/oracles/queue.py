def generate_inputs(rng):
    return {
        "jobs": rng.choices("abcdef", k=rng.randint(0, 8)),
        "urgent": rng.sample("abcdef", k=rng.randint(0, 3)),
        "cancel_last": rng.random() < 0.5,
    }


def print_expected_output(jobs, urgent, cancel_last):
    names = [name for name in reversed(jobs) if name in urgent]
    names += [name for name in jobs if name not in urgent]
    if cancel_last and names:
        *names, canceled_name = names
        print("Cancel", canceled_name)
    for name in names:
        print("Print", name)
    print("The queue is empty")
