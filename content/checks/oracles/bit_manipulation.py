def generate_inputs(rng):
    return {"value": rng.randint(0, 255), "index": rng.randint(0, 7)}


def replace_bit(bits, index, bit):
    """index counts from the right of the 8-character string bits."""
    return bits[: 7 - index] + bit + bits[8 - index :]


def print_expected_output(value, index):
    bits = f"{value:08b}"
    is_set = bits[7 - index] == "1"
    print(bits, "value")
    print(replace_bit("00000000", index, "1"), "mask")
    print(replace_bit(bits, index, "1"), "set")
    print(replace_bit(bits, index, "0"), "cleared")
    print(replace_bit(bits, index, "0" if is_set else "1"), "flipped")
    print("Bit was set:", is_set)
