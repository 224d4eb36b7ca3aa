import calendar

COMMON_YEAR = 2023
LEAP_YEAR = 2024


def generate_inputs(rng):
    return {"month": rng.randint(0, 13)}


def print_expected_output(month):
    try:
        day_counts = {calendar.monthrange(year, month)[1] for year in (COMMON_YEAR, LEAP_YEAR)}
    except ValueError:
        print("No such month")
    else:
        print(" or ".join(map(str, sorted(day_counts))), "days")
