import decimal

ROUNDING_MODES = {
    "Floor": decimal.ROUND_FLOOR,
    "Ceiling": decimal.ROUND_CEILING,
    "Truncated": decimal.ROUND_DOWN,
    "Half even": decimal.ROUND_HALF_EVEN,
    "Half up": decimal.ROUND_HALF_UP,
}


def generate_inputs(rng):
    return {"x": rng.randint(-99, 99) / rng.choice([2, 10, 100])}


def print_expected_output(x):
    for label, mode in ROUNDING_MODES.items():
        print(f"{label}:", int(decimal.Decimal(x).to_integral_value(mode)))
