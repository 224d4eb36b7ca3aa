"""Runs a lesson's Python with replaced inputs and supplied console lines."""

import ast
import contextlib
import io
import math
import tempfile

from tracing import StatementTracer

FILENAME = "<lesson>"
INPUTS_VARIABLE = "__inputs__"

# With these names defined, every pseudocode literal is a Python expression.
LITERAL_NAMES = {"TRUE": True, "FALSE": False, "NULL": None, "INFINITY": math.inf, "SET": set}


def get_top_level_statements(module):
    for statement in module.body:
        if isinstance(statement, ast.If) and "__name__" in ast.unparse(statement.test):
            yield from statement.body
        else:
            yield statement


def replace_input(module, name):
    """Makes the first top-level assignment to `name` read from INPUTS_VARIABLE."""
    for statement in get_top_level_statements(module):
        match statement:
            case ast.Assign(targets=[ast.Name(target)]) | ast.AnnAssign(ast.Name(target)):
                if target == name:
                    statement.value = ast.Subscript(ast.Name(INPUTS_VARIABLE), ast.Constant(name))
                    ast.fix_missing_locations(statement)
                    return
    raise NameError(f"input {name!r} has no top-level assignment")


def create_input_function(stdin_lines):
    """Returns an `input` that prints neither its prompt nor the line, like INPUT."""
    remaining_lines = list(stdin_lines)

    def read_line(prompt=""):
        if not remaining_lines:
            raise EOFError("input() needs more lines than stdinLines has")
        return remaining_lines.pop(0)

    return read_line


def run_program(source, inputs, stdin_lines):
    output = io.StringIO()
    tracer = StatementTracer(FILENAME)
    error = None
    try:
        module = ast.parse(source, FILENAME)
        for name in inputs:
            replace_input(module, name)
        code = compile(module, FILENAME, "exec")
        namespace = {
            "__name__": "__main__",
            "input": create_input_function(stdin_lines),
            INPUTS_VARIABLE: {name: eval(text, {**LITERAL_NAMES}) for name, text in inputs.items()},
        }
        with (
            tempfile.TemporaryDirectory() as working_directory,
            contextlib.chdir(working_directory),
            contextlib.redirect_stdout(output),
            tracer.trace_module(module),
        ):
            exec(code, namespace)
    except BaseException as exception:
        error = f"{type(exception).__name__}: {exception}"
        if tracer.line_numbers:
            error = f"line {tracer.line_numbers[-1]}: {error}"
    return {"output": output.getvalue(), "error": error, "lineNumbers": tracer.line_numbers}


def find_syntax_error(source):
    try:
        compile(source, FILENAME, "exec")
    except SyntaxError as error:
        return f"line {error.lineno}: {error.msg}"
    return None
