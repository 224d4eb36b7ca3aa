import { highlightLines } from './highlightLines';

function getLineTexts(source) {
  return highlightLines(source, 'python').map(tokens => tokens.map(({ text }) => text).join(''));
}

it.each([
  ['blank lines', 'a\n\nb', ['a', '', 'b']],
  ['CRLF', 'a\r\nb', ['a', 'b']],
  ['a final line break', 'a\n', ['a']],
  ['a tab', '\ta', ['    a']],
  ['an empty source', '', ['']],
])('splits %s into display lines', (_, source, expectedTexts) => {
  expect(getLineTexts(source)).toEqual(expectedTexts);
});

it('highlights every line of a multi-line string', () => {
  expect(highlightLines('"""# one\nfor"""', 'python')).toEqual([
    [{ kind: 'string', text: '"""# one' }],
    [{ kind: 'string', text: 'for"""' }],
  ]);
});
