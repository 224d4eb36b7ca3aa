import { listInputs, parseProgram, runProgram } from '..';

test.each([
  ['a ← 1\nb ← -2.5\nOUTPUT a\nc ← 3', ['a', 'b']],
  ['a ← 1\r\n \r\nb ← 2', ['a']],
  ['a ← 1\n// note\nb ← SET()', ['a', 'b']],
  ['a ← [\n1,\n\n2]\nb ← 2', ['a', 'b']],
  ['a ← 1\nb ← [a]\nc ← 3', ['a']],
  ['a ← 1\na ← 2\nb ← 3', ['a']],
  ['a ← [0] * 3', []],
])('%j has the inputs %j', (source, expectedNames) => {
  expect(listInputs(parseProgram(source)).map(input => input.name)).toEqual(expectedNames);
});

test('a default is one line without comments', () => {
  const [input] = listInputs(parseProgram('graph ← {\n  "A": [(1, -2)], // start\n}'));
  expect(input.defaultText).toBe('{"A": [(1, -2)]}');
});

test('an input replaces its default and keeps the line numbers', () => {
  const { output, steps } = runProgram('a ← [\n1]\nOUTPUT a', { inputs: { a: '[]' } });
  expect([output, steps[1].lineNumber]).toEqual(['[]\n', 3]);
});

test.each([
  [{ b: '1' }, 'There is no input called b.'],
  [{ a: '[1' }, 'Check the input a. This list needs a closing ].'],
  [{ a: '1\nOUTPUT 2' }, 'Write out one value'],
  [{ a: 'LENGTH("a")' }, 'Write out one value'],
])('the inputs %j are refused', (inputs, expectedMessage) => {
  expect(runProgram('a ← 1', { inputs }).error.message).toContain(expectedMessage);
});
