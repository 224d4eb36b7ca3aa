from itertools import combinations_with_replacement


def generate_inputs(rng):
    coins = [rng.randint(0, 7) for _ in range(rng.randint(0, 4))]
    return {"coins": coins, "amount": rng.randint(0, 15)}


def print_expected_output(coins, amount):
    for count in range(amount + 1):
        if amount in map(sum, combinations_with_replacement(coins, count)):
            print("Coins:", count)
            return
    print("No exact change")
