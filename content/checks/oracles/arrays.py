def generate_inputs(rng):
    scores = [rng.randint(-9, 9) for _ in range(rng.randint(0, 8))]
    return {
        "scores": scores,
        "index": rng.randint(-1, len(scores) + 1),
        "new_score": rng.randint(-9, 9),
    }


def print_expected_output(scores, index, new_score):
    if index in range(len(scores) + 1):
        scores = [*scores[:index], new_score, *scores[index:]]
    else:
        print("Cannot insert at", index)
    for score_index, score in enumerate(scores):
        print("Index", score_index, "holds", score)
