import { validateInput } from './validateInput';

test.each([
  ['[5]', '3, 1, 2', '[3, 1, 2]'],
  ['[5]', ' 3 1\n2 ', '[3, 1, 2]'],
  ['[5]', '[−3,1.5,]', '[-3, 1.5]'],
  ['[5]', '(3, 1)', '[3, 1]'],
  ['[5]', '-inf', '[-INFINITY]'],
  ['[5]', '', '[]'],
  ['[5, NULL]', 'None null 1', '[NULL, NULL, 1]'],
  ['[TRUE]', 'true True FALSE', '[TRUE, TRUE, FALSE]'],
  ['[]', '1 a [2] {b: 1}', '[1, "a", [2], {"b": 1}]'],
  ['["a"]', '3 4 + true', '["3", "4", "+", "true"]'],
  ['["a"]', "New York, don't, San Jose", `["New York", "don't", "San Jose"]`],
  ['["a"]', '[“a, b”, ‘c’]', '["a, b", "c"]'],
  ['[("A", 1)]', '(B, 2), [C 3]', '[("B", 2), ("C", 3)]'],
  ['[("A", 1)]', '(B, 2)', '[("B", 2)]'],
  ['[[1]]', '[1 2] [3 4]', '[[1, 2], [3, 4]]'],
  ['(0, 0)', '1, 2', '(1, 2)'],
  ['{1}', '{}', 'SET()'],
  ['{"A": ["B"]}', 'A: [B, C], B: [],', '{"A": ["B", "C"], "B": []}'],
  ['{0: {1: 2}}', '{1: {}}', '{1: {}}'],
  ['"a"', 'race car ', '"race car"'],
  ['"a"', '“ hi ”', '" hi "'],
  ['"a"', String.raw`"a" \n`, String.raw`"\"a\" \\n"`],
  ['"a"', "'tis", `"'tis"`],
  ['"a"', '{[(', '"{[("'],
  ['"a"', '', '""'],
  ['5', '−12,', '-12'],
  ['2.5', '3', '3'],
  ['TRUE', 'False', 'FALSE'],
])('with the default %s, %j means %s', (defaultText, typedText, literal) => {
  expect(validateInput({ name: 'x', defaultText }, typedText)).toEqual({ isValid: true, literal });
});

test.each([
  ['[5]', '[9, 7, 7, -2', 'This list needs a closing ].'],
  ['[5]', '9, 7]', 'This ] has no opening bracket.'],
  ['[5]', '1, two', 'Enter a number, like 5, in place of “two”.'],
  ['[5]', '[[1]]', 'Enter a number, like 5, in place of […].'],
  ['[5]', '1,,2', 'A value is missing. Enter a number, like 5.'],
  ['[5]', '1,000 2,000', 'Commas separate items, so write 1000 in place of 1,000.'],
  ['[5]', '1,500, 2,300', 'Commas separate items, so write 1000 in place of 1,000.'],
  ['[[1]]', '1 2', 'Enter a list, like [1], in place of “1”.'],
  ['["a"]', '"b', 'This text needs a closing quote.'],
  ['[(1, 2)]', '[(1, 2, 3)]', 'Enter a group of 2, like (1, 2), in place of (1, 2, 3).'],
  ['{"A": 1}', 'B', 'Put a colon and a value after "B".'],
  ['5', '', 'Enter a number, like 5.'],
  ['5', '2.5', 'Enter a whole number, like 5.'],
  ['2.5', '2,5', 'Enter a number, like 2.5, with nothing after it.'],
  ['TRUE', 'maybe', 'Enter true or false, in place of “maybe”.'],
  ['"a"', 'a'.repeat(501), 'This is too long. Use at most 500 characters.'],
])('with the default %s, %j is refused', (defaultText, typedText, message) => {
  expect(validateInput({ name: 'x', defaultText }, typedText)).toEqual({ isValid: false, message });
});

test.each([
  '[100,200,300]',
  '{("a", 0): "b", ("b", 1): "a"}',
  '[("put", 1, 2), ("get", 1), ("size",)]',
  '[1, [2, [3]], "x", NULL, {1}, {1: -INFINITY}]',
  String.raw`["it's", "\"\n\\", "two’s", ","]`,
])('the default %s is valid and means itself', defaultText => {
  const { literal } = validateInput({ name: 'x', defaultText }, defaultText);
  expect(literal.replaceAll(' ', '')).toBe(defaultText.replaceAll(' ', ''));
});
