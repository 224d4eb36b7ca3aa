OPERATORS = ["+", "-", "*", "/"]


def generate_postfix(rng, depth):
    if depth == 0:
        return str(rng.randint(-5, 12))
    operands = [generate_postfix(rng, rng.randrange(depth)) for _ in range(2)]
    return " ".join([*operands, rng.choice(OPERATORS)])


def generate_inputs(rng):
    return {"expression": generate_postfix(rng, rng.randint(1, 5))}


def pop_infix(tokens):
    """Removes the last postfix subexpression from tokens and returns it as Python source."""
    token = tokens.pop()
    if token not in OPERATORS:
        return f"float({token})"
    right = pop_infix(tokens)
    return f"({pop_infix(tokens)} {token} {right})"


def print_expected_output(expression):
    try:
        print(eval(pop_infix(expression.split())))
    except ZeroDivisionError:
        print("Invalid RPN or division by 0")
