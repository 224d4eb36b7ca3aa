import { readFileSync } from 'node:fs';

import { runProgram } from '../runProgram';
import { BUILTINS } from './builtins';

// Each expected text is what the Python counterpart prints.
test.each([
  ['SLICE([1, 2, 3], 1, 9), SLICE("a😀b", 1), SLICE("abc", 2, 1) = ""', '[2, 3] 😀b True'],
  ['SORTED([2, 1.0, 1]), SORTED("ba"), REVERSED((1, 2))', "[1.0, 1, 2] ['a', 'b'] [2, 1]"],
  ['KEYS({1: 2}), VALUES({1: 2}), ITEMS({1: 2})', '[1] [2] [(1, 2)]'],
  ['GET({1: NULL}, 1, 5), GET({}, 1, 5), GET({}, 1)', 'None 5 None'],
  ['SET([1, 1, 2]), LENGTH({1: 2})', '{1, 2} 1'],
  ['MIN(1, 1.0), MAX([1, 3, 2]), MIN("ba"), ABS(-2), ABS(-2.0)', '1 3 a 2 2.0'],
  ['SUM([]), SUM([1, TRUE]), SUM([0.1] * 10)', '0 2 1.0'],
  ['ROUND(0.5), ROUND(1.5), ROUND(-2.5), ROUND(2.6)', '0 2 -2 3'],
  ['ROUND(2.675, 2), ROUND(0.125, 2), ROUND(250, -2), ROUND(-0.01, 1)', '2.67 0.12 200 -0.0'],
  ['FLOOR(-1.5), CEILING(-1.5), INT(-1.5), SQRT(9)', '-2 -1 -1 3.0'],
  ['INT(" -1_000 "), REAL("1e3"), REAL("-inf"), STRING(["a"]) + "!"', "-1000 1000.0 -inf ['a']!"],
  ['ORD("😀"), CHR(97), UPPER("aß"), LOWER("A"), [STRIP(" a ")]', "128512 a ASS a ['a']"],
  ['SPLIT(" a  b "), SPLIT("a,,b", ","), JOIN(["a", "b"], "-")', "['a', 'b'] ['a', '', 'b'] a-b"],
  ['INT("٤٢"), REAL("１.５")', '42 1.5'],
  ['IS_INTEGER(-3), IS_INTEGER(3.0), IS_INTEGER("3"), IS_INTEGER(TRUE)', 'True False False True'],
  ['IS_DIGIT("12"), IS_DIGIT(""), IS_ALPHA("é字"), IS_ALNUM("a_")', 'True False True False'],
  ['BIT_AND(-1, 6), BIT_OR(4, 1), BIT_XOR(6, 3), BIT_NOT(5)', '6 5 5 -6'],
  ['SHIFT_LEFT(1, 40), SHIFT_RIGHT(-5, 1), SHIFT_RIGHT(-5, 10 ^ 30)', '1099511627776 -3 -1'],
])('OUTPUT %s prints %s', (expression, expectedText) => {
  expect(runProgram(`OUTPUT ${expression}`).output).toBe(`${expectedText}\n`);
});

test.each([
  ['APPEND(a, 2)', '[1]', '[1, 2]'],
  ['EXTEND(a, a)', '[1, 2]', '[1, 2, 1, 2]'],
  ['INSERT(a, 0, 2)', '[1]', '[2, 1]'],
  ['INSERT(a, 9, 2)', '[1]', '[1, 2]'],
  ['POP(a)', '[1, 2, 3]', '[1, 2]'],
  ['POP(a, 1)', '[1, 2, 3]', '[1, 3]'],
  ['POP_FIRST(a)', '[1, 2, 3]', '[2, 3]'],
  ['REMOVE(a, 1)', '[1, 2, 1]', '[2, 1]'],
  ['REMOVE(a, 1)\na[3] ← 5', '{1: 2, 3: 4}', '{3: 5}'],
  ['ADD(a, 1)\nADD(a, 2)', '{1}', '{1, 2}'],
  ['POP(COPY(a))', '[1]', '[1]'],
  ['HEAP_PUSH(a, 0)', '[1, 3, 2]', '[0, 1, 2, 3]'],
  ['HEAP_POP(a)', '[0, 1, 1.0, 5, 6, 7]', '[1.0, 1, 7, 5, 6]'],
])('%j turns %s into %s', (statements, literal, expectedText) => {
  expect(runProgram(`a ← ${literal}\n${statements}\nOUTPUT a`).output).toBe(`${expectedText}\n`);
});

test.each([
  ['POP([])', "POP can't take an item from an empty list."],
  ['POP()', 'POP takes at least 1 value, but got 0.'],
  ['LENGTH(5)', 'LENGTH needs a collection or a string, but got the number 5.'],
  ['MIN([])', 'MIN needs at least one item, but got the list [].'],
  ['REMOVE([1], 2)', "Can't remove 2: it is not in the list [1]."],
  ['INT("1.5")', "'1.5' is not a whole number."],
  ['REAL("")', "'' is not a number."],
  ['FLOOR(INFINITY)', 'FLOOR needs a finite number, but got the number inf.'],
  ['SQRT(-1)', 'SQRT needs 0 or more, but got the number -1.'],
  ['JOIN([1], "")', 'JOIN needs only strings, but got the list [1].'],
  ['ORD("")', "ORD needs one character, but got the string ''."],
])('%s fails with: %s', (call, expectedMessage) => {
  expect(runProgram(call).error.message).toBe(expectedMessage);
});

test('the reference lists every built-in', () => {
  const reference = readFileSync('docs/pseudocode.md', 'utf8');
  expect([...BUILTINS.keys()].filter(name => !reference.includes(`\`${name}(`))).toEqual([]);
});
