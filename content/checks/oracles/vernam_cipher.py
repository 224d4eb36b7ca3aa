def generate_inputs(rng):
    return {
        "text": "".join(rng.choices("ABab 1é", k=rng.randint(0, 6))),
        "key": "".join(rng.choices("Aq7#Zm", k=rng.randint(2, 8))),
    }


def add_bits_modulo_two(a, b):
    return sum((a // 2**bit + b // 2**bit) % 2 * 2**bit for bit in range(8))


def print_expected_output(text, key):
    if len(key) < len(text):
        print("The key is shorter than the text")
        return
    print("Encrypted:", [add_bits_modulo_two(ord(a), ord(b)) for a, b in zip(text, key)])
    print("Decrypted:", text)
