"""Reduces CPython's line events to one entry per executed statement."""

import ast
import contextlib
import sys

MAX_EVENT_COUNT = 500_000
DEFINITIONS = (ast.FunctionDef, ast.ClassDef)


class EventLimitExceeded(BaseException):
    """Not an Exception, so a lesson's `except Exception` does not catch it."""


def map_lines_to_statements(module):
    """Maps each line number to the innermost statement or clause that spans it."""
    statements = {}
    # ast.walk is breadth-first, so inner statements overwrite outer ones.
    for node in ast.walk(module):
        if isinstance(node, ast.match_case):
            statement = first_node = node.pattern
            last_node = node.guard or node.pattern
        elif isinstance(node, (ast.stmt, ast.ExceptHandler)):
            decorators = getattr(node, "decorator_list", [])
            statement = last_node = node
            first_node = decorators[0] if decorators else node
        else:
            continue
        for line_number in range(first_node.lineno, last_node.end_lineno + 1):
            statements[line_number] = statement
    return statements


def is_exit_from_with(statement, previous_line_number):
    return (
        isinstance(statement, ast.With)
        and statement.lineno < previous_line_number <= statement.end_lineno
    )


class StatementTracer:
    """Records the first line of each statement as it starts, and of each `def` as it is called."""

    def __init__(self, filename):
        self.filename = filename
        self.line_numbers = []
        self.event_count = 0
        self.statements = {}

    @contextlib.contextmanager
    def trace_module(self, module):
        self.statements = map_lines_to_statements(module)
        sys.settrace(self.trace_call)
        try:
            yield
        finally:
            sys.settrace(None)

    def trace_call(self, frame, _event, _argument):
        if frame.f_code.co_filename != self.filename:
            return None
        statement = self.statements.get(frame.f_code.co_firstlineno)
        if isinstance(statement, ast.FunctionDef) and statement.name == frame.f_code.co_name:
            self.line_numbers.append(statement.lineno)
        is_expression = frame.f_code.co_name in ("<lambda>", "<genexpr>")
        return None if is_expression else self.create_frame_tracer()

    def create_frame_tracer(self):
        previous_line_number = 0

        def trace_frame(frame, event, _argument):
            nonlocal previous_line_number
            self.event_count += 1
            if self.event_count > MAX_EVENT_COUNT:
                raise EventLimitExceeded(f"stopped after {MAX_EVENT_COUNT} trace events")
            statement = self.statements.get(frame.f_lineno) if event == "line" else None
            if (
                statement is not None
                and statement.lineno != previous_line_number
                and not isinstance(statement, DEFINITIONS)
                and not is_exit_from_with(statement, previous_line_number)
            ):
                previous_line_number = statement.lineno
                self.line_numbers.append(statement.lineno)
            return trace_frame

        return trace_frame
