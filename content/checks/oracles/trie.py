def generate_words(rng, word_count):
    return ["".join(rng.choices("ab", k=rng.randint(1, 4))) for _ in range(word_count)]


def generate_inputs(rng):
    return {"words": generate_words(rng, rng.randint(0, 7)), "queries": generate_words(rng, 5)}


def print_expected_output(words, queries):
    for query in queries:
        if query in words:
            print(query, "is a word")
        elif any(word.startswith(query) for word in words):
            print(query, "is only a prefix")
        else:
            print(query, "is absent")
