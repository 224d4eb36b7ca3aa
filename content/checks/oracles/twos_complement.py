def generate_inputs(rng):
    return {"a": rng.randint(-128, 127), "b": rng.randint(-128, 127)}


def print_expected_output(a, b):
    print(f"{a & 0xFF:08b} is {a}")
    print(f"{b & 0xFF:08b} is {b}")
    print(f"{(a + b) & 0xFF:08b}", "is their sum" if -128 <= a + b <= 127 else "has overflowed")
