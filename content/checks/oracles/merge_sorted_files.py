WORDS = ["ant", "ant hill", "antelope", "bee", "cat", "fox", "Owl", "10", "9"]


def generate_inputs(rng):
    return {name: rng.choices(WORDS, k=rng.randint(0, 6)) for name in ("words_a", "words_b")}


def print_expected_output(words_a, words_b):
    for word in sorted(words_a + words_b):
        print(word)
