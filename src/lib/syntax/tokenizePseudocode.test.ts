import * as fc from 'fast-check';

import { tokenizePseudocode } from './tokenizePseudocode';

function listTexts(source, kind) {
  return tokenizePseudocode(source)
    .filter(token => token.kind === kind)
    .map(token => token.text);
}

test('token texts concatenate to the source', () => {
  const fragment = fc.oneof(
    fc.constantFrom(
      'IF',
      '"',
      "'",
      '“',
      '’',
      '\\',
      '//',
      '\r\n',
      '\n',
      '\t',
      '<-',
      '1.',
      '(',
      '😀'
    ),
    fc.string({ unit: 'binary', maxLength: 3 })
  );
  const property = fc.property(fc.string({ unit: fragment, maxLength: 40 }), source => {
    expect(
      tokenizePseudocode(source)
        .map(token => token.text)
        .join('')
    ).toBe(source);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test.each([
  ['half ← size DIV 2 // lower', 'comment', ['// lower']],
  ['a ← 1 // one\r\n\r\n\tb ← 2\r\n', 'comment', ['// one']],
  ['OUTPUT "a // b"', 'comment', []],
  ["// don't swap\nx ← 1", 'string', []],
  ["visit the node's parent", 'string', []],
  [String.raw`OUTPUT "a\"b", 'two’s', “c”`, 'string', [String.raw`"a\"b"`, "'two’s'", '“c”']],
  ['OUTPUT "open\nx ← 1', 'string', ['"open']],
  ['FOR end ← 1 TO next STEP step DO', 'keyword', ['FOR', 'TO', 'STEP', 'DO']],
  ['OPENFILE name FOR APPEND', 'keyword', ['OPENFILE', 'FOR', 'APPEND']],
  ['APPEND(items, Square(x))', 'function', ['APPEND', 'Square']],
  ['ALGORITHM Main\nCALL Greet\nx ← NEW Node', 'function', ['Main', 'Greet', 'Node']],
  ['IF NOT (a) THEN', 'function', []],
  ['a <- b <= c != d ≥ e', 'operator', ['<-', '<=', '!=', '≥']],
  ['x1 ← 12 + 2.5 + 1e-3', 'number', ['12', '2.5', '1e-3']],
  ['größe ← 1', 'identifier', ['größe']],
])('%j has the %s tokens %j', (source, kind, expectedTexts) => {
  expect(listTexts(source, kind)).toEqual(expectedTexts);
});

test('a very long unclosed string is one token', () => {
  expect(tokenizePseudocode(`"${'a\\"'.repeat(100_000)}`)).toHaveLength(1);
});
