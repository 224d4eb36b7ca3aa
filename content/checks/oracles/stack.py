from queue import Empty, Full, LifoQueue


def generate_inputs(rng):
    commands = rng.choices([*"ABCD", "pop", "pop", "pop"], k=rng.randint(0, 14))
    return {"commands": commands, "capacity": rng.randint(1, 4)}


def print_expected_output(commands, capacity):
    stack = LifoQueue(capacity)
    for command in commands:
        try:
            if command == "pop":
                print("Popped", stack.get_nowait())
            else:
                stack.put_nowait(command)
        except Empty:
            print("Underflow")
        except Full:
            print("Overflow:", command)
    print("Stack:", [stack.get_nowait() for _ in range(stack.qsize())][::-1])
