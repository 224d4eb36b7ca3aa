import { runProgram } from '../runProgram';

/** Runs statements that are separated by semicolons, and joins the output's lines likewise. */
function runInline(source) {
  const { output, error } = runProgram(source.replaceAll('; ', '\n'));
  return { output: output.trimEnd().replaceAll('\n', '; '), message: error?.message };
}

const WRITE_FILE = 'f ← "a.txt"; OPENFILE f FOR WRITE; WRITEFILE f, 1; CLOSEFILE f';
const PRINT_FILE = 'OPENFILE f FOR READ; WHILE NOT EOF(f); READFILE f, x; OUTPUT [x]; END';

test.each([
  ['FOR includes its end', 'FOR i ← 5 TO 1 STEP -2; OUTPUT i; END', '5; 3; 1'],
  ['FOR evaluates its end once', 'n ← 2; FOR i ← 1 TO n; n ← 9; END; OUTPUT i', '2'],
  ['FOR EACH unpacks', 'FOR EACH a, b IN [(1, 2), [3, 4]]; OUTPUT a + b; END', '3; 7'],
  ['FOR EACH visits keys', 'FOR EACH key IN {"b": 1, "a": 2}; OUTPUT key; END', 'b; a'],
  [
    'FOR EACH visits appended items',
    'a ← [1]; FOR EACH x IN a; IF x < 3 THEN; APPEND(a, x + 1); END; END; OUTPUT a',
    '[1, 2, 3]',
  ],
  ['BREAK leaves one loop', 'FOR i ← 1 TO 2; WHILE TRUE; BREAK; END; OUTPUT i; END', '1; 2'],
  ['CONTINUE reaches UNTIL', 'i ← 0; REPEAT; i ← i + 1; CONTINUE; UNTIL i = 2; OUTPUT i', '2'],
  [
    'IF takes one branch',
    'IF 0 THEN; OUTPUT 1; ELSE IF 1 THEN; OUTPUT 2; ELSE; OUTPUT 3; END',
    '2',
  ],
  ['WHEN takes a list', 'CASE OF 3; WHEN 2, 3 THEN; OUTPUT "a"; OTHERWISE; OUTPUT "b"; END', 'a'],
  ['OTHERWISE is the default', 'CASE OF 9; WHEN 2 THEN; OTHERWISE; OUTPUT "b"; ENDCASE', 'b'],
  ['values are evaluated before targets', 'a, b ← 8, 6; a, b ← b, a MOD b; OUTPUT a, b', '6 2'],
  ['SWAP resolves both targets first', 'a ← [1, 0]; SWAP a[0], a[a[0]]; OUTPUT a', '[0, 1]'],
  [
    'lists pass by reference and numbers by value',
    'PROCEDURE P(a, n); a[0] ← 1; n ← 1; END; x ← [0]; y ← 0; CALL P(x, y); OUTPUT x, y',
    '[1] 0',
  ],
  ['a function reads globals', 'FUNCTION F(); RETURN n; END; n ← 4; OUTPUT F()', '4'],
  ['assignment is local', 'PROCEDURE P(); n ← 1; END; n ← 0; P(); OUTPUT n', '0'],
  ['GLOBAL assigns globally', 'PROCEDURE P(); GLOBAL n; n ← 1; END; n ← 0; P(); OUTPUT n', '1'],
  ['no RETURN gives NULL', 'PROCEDURE P(); END; OUTPUT P()', 'None'],
  ['RETURN leaves loops', 'FUNCTION F(); WHILE TRUE; RETURN 1, 2; END; END; OUTPUT F()', '(1, 2)'],
  ['a lone ALGORITHM runs', 'FUNCTION F(); RETURN 1; END; ALGORITHM Main; OUTPUT F(); END', '1'],
  [
    'records compare by identity',
    'RECORD R(x); a ← NEW R(1); OUTPUT a = a, a = NEW R(1)',
    'True False',
  ],
  ['cycles print as in Python', 'RECORD R(x); a ← [0]; a[0] ← NEW R(a); OUTPUT a', '[R(x=[...])]'],
  ['TRY catches an error', 'TRY; OUTPUT 1 / 0; EXCEPT; OUTPUT "caught"; ENDTRY', 'caught'],
  [
    'RAISE unwinds calls',
    'FUNCTION F(n); RAISE "bad"; END; n ← 1; TRY; F(2); EXCEPT error; OUTPUT error, n; END',
    'bad 1',
  ],
  [
    'APPEND keeps a file',
    `${WRITE_FILE}; OPENFILE f FOR APPEND; WRITEFILE f, "b\\nc"; CLOSEFILE f; ${PRINT_FILE}`,
    "['1']; ['b']; ['c']",
  ],
  [
    'a line of a file ends at CR or CRLF',
    `f ← "a.txt"; OPENFILE f FOR WRITE; WRITEFILE f, "a\\rb\\r\\nc\\r"; CLOSEFILE f; ${PRINT_FILE}`,
    "['a']; ['b']; ['c']",
  ],
  ['WRITE empties a file', `${WRITE_FILE}; ${WRITE_FILE}; ${PRINT_FILE}`, "['1']"],
  [
    'a random file stores copies, and NULL in its gaps',
    'a ← [1]; OPENFILE "f" FOR RANDOM; SEEK "f", 1; PUTRECORD "f", a; a[0] ← 2; SEEK "f", 0; GETRECORD "f", x; GETRECORD "f", y; OUTPUT x, y',
    'None [1]',
  ],
])('%s', (_, source, expectedOutput) => {
  expect(runInline(source)).toEqual({ output: expectedOutput });
});

test.each([
  ['PROCEDURE P(); n ← n + 1; END; n ← 0; P()', 'write GLOBAL n first'],
  ['FUNCTION F(a); END; F(1, 2)', 'F takes 1 value, but got 2.'],
  ['RECORD R(x); a ← NEW R(1); a.y ← 2', 'R has no field called y.'],
  ['a, b ← [1]', "Can't split the list [1] into 2 values."],
  ['a ← "x"; a[0] ← "y"', "Can't change an item of the string 'x'."],
  ['FOR i ← 1 TO 2 STEP 0; END', "STEP can't be 0"],
  ['FOR EACH x IN 5; END', "Can't loop over the number 5."],
  ['a ← {1}; FOR EACH x IN a; ADD(a, 2); END', 'This set changed size'],
  ['ALGORITHM A(x); END', 'There is nothing to run.'],
  ['OPENFILE "a" FOR READ', "The file 'a' doesn't exist."],
  ['WRITEFILE "a", 1', "The file 'a' is not open."],
  ['OPENFILE "a" FOR WRITE; READFILE "a", x', 'is open for WRITE, but this needs READ.'],
  [`${WRITE_FILE}; ${PRINT_FILE}; READFILE f, x`, 'has no more lines.'],
])('%s fails with: %s', (source, expectedMessage) => {
  expect(runInline(source).message).toContain(expectedMessage);
});
