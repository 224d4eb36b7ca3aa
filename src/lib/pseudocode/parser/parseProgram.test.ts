import { runProgram } from '../runProgram';
import { parseProgram } from './parseProgram';
import { getStatementExpressions, walkExpression, walkStatements } from './walk';

describe('keyboard spellings', () => {
  test.each([
    ['x <- 1', 'x ← 1'],
    ['x[0]:=1', 'x[0] ← 1'],
    ['x<--1', 'x ← -1'],
    ['x ← a <-1', 'x ← a < -1'],
    ['x ← a <= b >= c != d <> −1', 'x ← a ≤ b ≥ c ≠ d ≠ -1'],
    ['IF a THEN\r\n\tx ← 1\r\nEND IF\r\n', 'IF a THEN\nx ← 1\nENDIF'],
    ['IF a\nTHEN\nEND', 'IF a THEN\nENDIF'],
    ['WHILE a\nEND WHILE', 'WHILE a DO\nENDWHILE'],
    ['FOR i <- 1 TO 2\nNEXT i', 'FOR i ← 1 TO 2 DO\nENDFOR'],
    ['FOR EACH x IN a\nEND FOR', 'FOR EACH x IN a DO\nENDFOR'],
    ['FUNCTION F\nENDFUNCTION', 'FUNCTION F()\nBEGIN\nEND'],
    ['CALL F', 'F()'],
    ['x ← [\n  1, // first\n  2,\n]', 'x ← [1, 2]'],
    ['\uFEFFx\u00A0← 1', 'x ← 1'],
  ])('%j means %j', (typed, canonical) => {
    expect(parseProgram(typed)).toEqual(parseProgram(canonical));
  });
});

describe('syntax errors', () => {
  test.each([
    ['x ← 1\ny = 2', 2, 'Use ← or <- to give a variable a value.'],
    ['OUTPUT 1 == 2', 1, 'Use a single = to compare two values.'],
    ['x ← [1, 2\nOUTPUT x', 1, 'This list needs a closing ].'],
    ['x ← [1 2]', 1, 'Expected a comma or ], but found “2”.'],
    ['OUTPUT "a\\"', 1, 'This text needs a closing quote.'],
    ['OUTPUT 1 +', 1, 'Expected a value, but the line ends.'],
    ['IF a\nENDIF', 1, 'Expected THEN, but the line ends.'],
    ['\nIF a THEN\nx ← 1', 2, 'This IF needs an ENDIF.'],
    ['WHILE a\nIF b THEN\nENDWHILE', 2, 'This IF needs an ENDIF before the ENDWHILE on line 3.'],
    ['FOR i ← 1 TO 2\nNEXT j', 2, 'Expected NEXT i, but found “j”.'],
    ['ENDIF', 1, "A line can't start with “ENDIF” here."],
    ['BREAK', 1, 'BREAK only works inside a loop.'],
    ['RETURN 1', 1, 'RETURN only works inside an algorithm, function or procedure.'],
    ['FUNCTION F(a, a)\nEND', 1, 'The name a is used twice.'],
    ['x ← {1: 2, 3}', 1, 'Every key in this map needs a colon and a value.'],
  ])('%j fails on line %i without running', (source, lineNumber, message) => {
    const expectedRun = { status: 'failed', steps: [], error: { lineNumber, message } };
    expect(runProgram(source)).toMatchObject(expectedRun);
  });
});

test('each clause has its own line number', () => {
  const [statement] = parseProgram('IF a THEN\n\nELSE IF b THEN\nELSE\nENDIF').statements;
  expect(statement).toMatchObject({
    branches: [{ lineNumber: 1 }, { lineNumber: 3 }],
    elseClause: { lineNumber: 4 },
  });
});

test('the walkers reach every variable in source order', () => {
  const { statements } = parseProgram(`
    FOR a ← b TO c STEP d
      TRY
        e[f] ← {g: [-h.next]}
      EXCEPT
        WRITEFILE i, F(j < k + l)
      ENDTRY
    ENDFOR`);
  const names = [];
  walkStatements(statements, statement => {
    for (const root of getStatementExpressions(statement)) {
      walkExpression(root, node => node.kind === 'variable' && names.push(node.name));
    }
  });
  expect(names.join('')).toBe('abcdefghijkl');
});
