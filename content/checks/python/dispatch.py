"""The functions that PythonRuntime can call, with JSON arguments and results."""

import json

from execution import find_syntax_error, run_program
from oracle_runner import generate_case, is_valid_output

FUNCTIONS = {
    function.__name__: function
    for function in (run_program, find_syntax_error, generate_case, is_valid_output)
}


def handle_request(request_json):
    request = json.loads(request_json)
    try:
        return json.dumps({"result": FUNCTIONS[request["functionName"]](*request["args"])})
    except Exception as error:
        return json.dumps({"error": f"{type(error).__name__}: {error}"})
