import csv

NAMES = ["Lake", "Old mill", "Wood, east", "Côte", "A,B,C", "7"]


def generate_inputs(rng):
    rows = [(rng.choice(NAMES), rng.randint(0, 150) / 10) for _ in range(rng.randint(0, 6))]
    return {"rows": rows, "max_km": rng.randint(0, 30) / 2}


def print_expected_output(rows, max_km):
    for fields in csv.reader(f"{name},{km}" for name, km in rows if "," in name):
        print("Bad row:", fields)
    print(f"Walks up to {max_km} km:")
    for name, km in rows:
        if "," not in name and km <= max_km:
            print(name, km)
