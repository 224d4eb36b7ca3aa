import heapq


def generate_inputs(rng):
    return {"values": [rng.randint(-9, 9) for _ in range(rng.randint(0, 14))]}


def print_expected_output(values):
    heap = []
    for value in values:
        heapq.heappush(heap, value)
    print("Heap:", heap)
    for value in sorted(values):
        print(value)
