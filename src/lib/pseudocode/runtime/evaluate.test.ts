import { runProgram } from '../runProgram';

// Each expected text is what Python prints for the same expression.
test.each([
  ['2 + 3 * 4, -2 ^ 2, 2 ^ 3 ^ 2, 2 ^ -1', '14 -4 512 0.5'],
  ['4 / 2, 0.1 + 0.2, -0.0, INFINITY', '2.0 0.30000000000000004 -0.0 inf'],
  ['1e15, 1e16, 0.0001, 0.00001', '1000000000000000.0 1e+16 0.0001 1e-05'],
  ['-7 DIV 2, -7 MOD 2, 7 MOD -2', '-4 1 -1'],
  ['1 DIV 0.1, -7.5 MOD 2, 4.0 MOD -2', '9.0 0.5 -0.0'],
  ['2 ^ 100', '1267650600228229401496703205376'],
  ['10 ^ -5, 1.1 ^ 2', '1e-05 1.2100000000000002'],
  ['10 ^ 400 / 10 ^ 399, (-1) ^ (10 ^ 50)', '10.0 1'],
  ['2 ^ 53 + 1 = 2.0 ^ 53', 'False'],
  ['TRUE = 1, TRUE + TRUE, 1 = 1.0, "1" = 1', 'True 2 True False'],
  ['1 < 2 < 3, 3 > 2 > 2, 2 < 1 < missing', 'True False False'],
  ['0 OR "a", [] AND missing, NOT {}, NOT 1 = 2', 'a [] True True'],
  ['(1, "b") < (2, 0), [1] < [1, 0], "Z" < "a", "😀" > "\uFFFD"', 'True True True True'],
  ['[1] = (1,), {1, 2} = {2, 1}, {1: [2]} = {1.0: [2]}', 'False True True'],
  ['"ell" IN "hello", 2 NOT IN [1], (1, 2) IN {(1, 2.0)}', 'True True True'],
  ['"ab" * 2, 2 * [0], [1] * -1, (1,) + (2,)', 'abab [0, 0] [] (1, 2)'],
  ['"a😀b"[1], LENGTH("a😀b")', '😀 3'],
  [String.raw`["it's", 'a"b', "'\"", "\n\\"]`, String.raw`["it's", 'a"b', '\'"', '\n\\']`],
  ['{"b": 1, 2: NULL, 1: 0, TRUE: 5}', "{'b': 1, 2: None, 1: 5}"],
  ['LENGTH({1, "1", (1,), ("1",), ((1,),), 2 ^ 70, 2 ^ 70 + 1})', '7'],
  ['(), (1,), SET(), {}', '() (1,) set() {}'],
])('OUTPUT %s prints %s', (expression, expectedText) => {
  expect(runProgram(`OUTPUT ${expression}`).output).toBe(`${expectedText}\n`);
});

test.each([
  ['7 DIV 0', "Can't divide 7 by zero."],
  ['[1, 2][2]', 'There is no index 2: this list has indexes 0 to 1.'],
  ['"a"[-1]', 'There is no index -1: this string has only index 0.'],
  ['[][0]', 'There is no index 0: this list is empty.'],
  ['[1][4 / 2]', 'An index must be an integer, not the number 2.0.'],
  ['{"a": 1}["b"]', "This map has no key 'b'."],
  ['{[1]: 2}', 'A map key or set member must be a number, a string or a tuple, not the list [1].'],
  ['"a" + 1', "Can't use + on the string 'a' and the number 1."],
  ['NULL < 1', "Can't tell which is larger: NULL or the number 1."],
  ['NULL.next', "Can't use .next on NULL, which is not a record."],
  ['total', 'The variable total has no value yet.'],
  ['constructor()', 'There is no function called constructor.'],
  ['2.0 ^ 5000', 'This is too large for a real number.'],
  ['(-8) ^ 0.5', "Can't raise -8.0 to the power 0.5."],
])('%s fails with: %s', (expression, message) => {
  expect(runProgram(`\nOUTPUT ${expression}`).error).toEqual({ lineNumber: 2, message });
});
