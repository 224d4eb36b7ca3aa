import { runProgram } from './runProgram';

const SHARED_TUPLES = 'a, b ← 0, 0\nFOR i ← 1 TO 80\na, b ← (a, a), (b, b)\nEND';
const CYCLIC_LISTS = 'a, b ← [0], [0]\na[0], b[0] ← a, b';
const COUNTDOWN = 'FUNCTION F(n)\nIF n > 1 THEN\nF(n - 1)\nEND\nEND';

test.each([
  ['an endless loop', 'WHILE TRUE\nEND', '20,000 steps'],
  ['endless recursion', 'FUNCTION F()\nF()\nEND\nF()', '200 calls'],
  ['201 nested calls', `${COUNTDOWN}\nF(201)`, '200 calls'],
  ['a doubling string', 's ← "a"\nWHILE TRUE\ns ← s + s\nEND', '10,000 characters'],
  ['repeated squaring', 'n ← 2\nWHILE TRUE\nn ← n * n\nEND', '1,000 digits'],
  ['1,001 digits', 'n ← 10 ^ 1000', '1,000 digits'],
  ['a huge power', 'n ← 9 ^ 9 ^ 99', '1,000 digits'],
  ['a huge shift', 'n ← SHIFT_LEFT(1, 10 ^ 400)', '1,000 digits'],
  ['a huge conversion', 'n ← INT("9" * 1001)', '1,000 digits'],
  ['a huge repetition', 'a ← [0] * 10 ^ 400', '10,000 items'],
  ['one item too many', 'APPEND([0] * 10000, 0)', '10,000 items'],
  ['a huge join', 's ← "a" * 10000\ns ← JOIN([s] * 10000, s)', '10,000 characters'],
  ['a distant record', 'OPENFILE "f" FOR RANDOM\nSEEK "f", 10 ^ 9', '10,000 items'],
  ['repeated allocation', 'WHILE TRUE\na ← [0] * 10000\nEND', '1,000,000 items'],
  ['repeated scans', 'a ← [0] * 10000\nWHILE MAX(a) = 0\nEND', '5,000,000 values'],
  ['endless output', 'WHILE TRUE\nOUTPUT "0123456789" * 9\nEND', '100,000 characters'],
  ['printing shared structure', `${SHARED_TUPLES}\nOUTPUT a`, '100,000 characters'],
  ['comparing shared structure', `${SHARED_TUPLES}\nOUTPUT a = b`, '5,000,000 values'],
  ['hashing shared structure', `${SHARED_TUPLES}\nOUTPUT a IN {}`, '5,000,000 values'],
  ['comparing cycles', `${CYCLIC_LISTS}\nOUTPUT a < b`, 'contains itself'],
  ['nested brackets', `x ← ${'('.repeat(101)}1${')'.repeat(101)}`, 'nested at most 100'],
  ['repeated signs', `x ← ${'-'.repeat(50_000)}1`, 'nested at most 100'],
  ['nested blocks', 'IF TRUE THEN\n'.repeat(5000), 'Blocks can be nested'],
  ['a long chain', `x ← 1${' + 1'.repeat(50_000)}`, '500 operators'],
  ['a limit inside TRY', 'TRY\nn ← 10 ^ 1000\nEXCEPT\nEND', '1,000 digits'],
  ['a full stack', `FUNCTION F()\nRETURN F()${' + 1'.repeat(499)}\nEND\nF()`, 'nested too deeply'],
])('stops %s', (_, source, expectedMessage) => {
  expect(runProgram(source).error?.message).toContain(expectedMessage);
});

test.each([
  ['20,000 steps', 'FOR i ← 1 TO 19999\nEND'],
  ['200 nested calls', `${COUNTDOWN}\nF(200)`],
  ['1,000 digits', 'n ← 10 ^ 999 * 9'],
  ['10,000 characters', 's ← "😀" * 10000'],
  ['100 nested brackets', `x ← ${'('.repeat(100)}1${')'.repeat(100)}`],
])('allows exactly %s', (_, source) => {
  expect(runProgram(source).status).toBe('completed');
});

test('keeps the steps before the step limit', () => {
  expect(runProgram('WHILE TRUE\nEND').steps.length).toBe(20_000);
});
