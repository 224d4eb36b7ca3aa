import { formatValue, getProgramState, listCalls, runProgram } from '..';

function formatVariables(variables) {
  return variables.map(({ name, value }) => `${name}=${formatValue(value)}`).join(' ');
}

const run = runProgram(`FUNCTION Fill(items, n)
  IF n > 0 THEN
    last ← n - 1
    APPEND(items, n)
    Fill(items, last)
  ENDIF
  RETURN items
END
a ← []
OUTPUT Fill(a, 1)
POP(a)`);

function getStateAtLine(lineNumber) {
  return getProgramState(
    run,
    run.steps.findIndex(step => step.lineNumber === lineNumber)
  );
}

test('a call visits the calling line, the definition, then the calling line again', () => {
  const lines = run.steps.map(step => `${step.lineNumber}${step.isContinuation ? '+' : ''}`);
  expect(lines.join(' ')).toBe('9 10 1 2 3 4 5 1 2 7 7 10+ 11');
});

test('an object has the contents of the requested step', () => {
  const texts = [9, 4, 11].map(lineNumber => formatVariables(getStateAtLine(lineNumber).globals));
  expect(texts).toEqual(['a=[]', 'a=[1]', 'a=[]']);
});

test('an object keeps its id across steps', () => {
  expect(getStateAtLine(9).globals[0].value.id).toBe(getStateAtLine(4).globals[0].value.id);
});

test('aliases are the same object', () => {
  const { callStack, globals } = getStateAtLine(4);
  expect(callStack[0].variables[0].value).toBe(globals[0].value);
});

test('a cycle leads back to the same object', () => {
  const { value } = getProgramState(runProgram('a ← []\nAPPEND(a, a)'), 1).globals[0];
  expect(value.items[0]).toBe(value);
});

test('the call stack has the variables of each frame, outermost first', () => {
  const texts = getStateAtLine(7).callStack.map(frame => formatVariables(frame.variables));
  expect(texts).toEqual(['items=[1] n=1 last=0', 'items=[1] n=0']);
});

test('the output is what has been printed so far', () => {
  expect([getStateAtLine(7).output, getStateAtLine(11).output]).toEqual(['', '[1]\n']);
});

test('a file has the contents and mode of the requested step', () => {
  const source = 'OPENFILE "f" FOR WRITE\nWRITEFILE "f", 1\nWRITEFILE "f", 2\nCLOSEFILE "f"';
  const expectedFile = { name: 'f', mode: 'WRITE', position: 1, lines: ['1'] };
  expect(getProgramState(runProgram(source), 1).files).toEqual([expectedFile]);
});

test('a step index outside the run is a RangeError', () => {
  expect(() => getProgramState(run, 13)).toThrow('stepIndex must be in [0, 13), received 13');
});

describe('listCalls', () => {
  test('gives the depth and steps of each call', () => {
    expect(listCalls(run)).toMatchObject([
      { id: 0, name: 'Fill', depth: 0, startStepIndex: 2, endStepIndex: 10 },
      { id: 1, name: 'Fill', depth: 1, startStepIndex: 7, endStepIndex: 9 },
    ]);
  });

  test('shows the arguments as they were when passed', () => {
    expect(formatVariables(listCalls(run)[0].args)).toBe('items=[] n=1');
  });

  test('shows the return value as it was when returned', () => {
    expect(formatValue(listCalls(run)[0].returnValue)).toBe('[1]');
  });

  test('labels a large collection by its variable', () => {
    const [call] = listCalls(runProgram('PROCEDURE P(items, n)\nEND\na ← [0] * 99\nP(a, 2)'));
    expect(call.argumentsText).toBe('a, 2');
  });

  test('a call in which the run failed has no end', () => {
    const [call] = listCalls(runProgram('ALGORITHM A\nRAISE "bad"\nEND'));
    expect([call.endStepIndex, call.returnValue]).toEqual([null, undefined]);
  });
});
