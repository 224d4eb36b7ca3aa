import * as fc from 'fast-check';

import { runProgram } from '@/lib/pseudocode';

import { expressionArbitraries } from './fixtures/expressionArbitraries';
import { PythonRuntime } from './python/PythonRuntime';

const SAMPLE_COUNT = 2000;
const ERROR = 'error';

const PRINT_RESULTS = `
import json, math, warnings

def evaluate_expression(expression):
    try:
        return f"{eval(expression)}\\n"
    except (ArithmeticError, LookupError, TypeError, ValueError):
        return "${ERROR}"

with warnings.catch_warnings(action="ignore"):
    print(json.dumps([evaluate_expression(expression) for expression in json.loads(input())]))
`;

const python = new PythonRuntime();
afterAll(() => python.close());

test.each(Object.entries(expressionArbitraries))(
  'generated %s expressions print the same as in CPython, or fail in both',
  async (_type, arbitrary) => {
    const expressions = fc.sample(arbitrary, { seed: 1, numRuns: SAMPLE_COUNT });
    const stdinLines = [JSON.stringify(expressions.map(expression => expression.python))];
    const pythonRun = await python.runProgram(PRINT_RESULTS, { stdinLines });
    expect(pythonRun.error).toBeNull();
    const expectedResults = JSON.parse(pythonRun.output);

    const mismatches = expressions.flatMap(({ pseudocode }, index) => {
      const { output, error } = runProgram(`OUTPUT ${pseudocode}`);
      const expected = expectedResults[index];
      return (error ? ERROR : output) === expected ? [] : { pseudocode, expected, output, error };
    });

    expect(mismatches).toEqual([]);
    expect(expectedResults.filter(result => result === ERROR).length).toBeLessThan(
      SAMPLE_COUNT / 2
    );
  }
);
