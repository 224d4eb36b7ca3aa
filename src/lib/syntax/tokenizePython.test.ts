import * as fc from 'fast-check';

import { tokenizePython } from './tokenizePython';

function getTexts(source, kind) {
  return tokenizePython(source)
    .filter(token => token.kind === kind)
    .map(token => token.text);
}

function joinTokens(source) {
  return tokenizePython(source)
    .map(token => token.text)
    .join('');
}

describe('comments', () => {
  test('floor division does not start a comment', () => {
    expect(getTexts('half = size // 2  # upper', 'comment')).toEqual(['# upper']);
  });

  test('an apostrophe in a comment does not start a string', () => {
    expect(getTexts("# don't swap\r\nx = 'a'", 'comment')).toEqual(["# don't swap"]);
  });
});

describe('strings', () => {
  test.each([
    '"""first # line\nfor second"""',
    "f'Ada\\'s {total}'",
    'f"{row["name"]:>{width}}"',
    't"{"#".join(parts)}"',
    'f"{{ {value:#x} }}"',
    `f"{value:'>9}"`,
    'rf"\\{names["a"]}"',
    "rb'\\''",
    "'first \\\r\nsecond'",
    "''",
  ])('%j is one token', literal => {
    expect(getTexts(`x = ${literal} + y`, 'string')).toEqual([literal]);
  });

  test('a keyword that ends in a prefix letter is not a prefix', () => {
    expect(getTexts('if"{"in text: pass', 'string')).toEqual(['"{"']);
  });

  test.each(['"open', 'f"open {x}'])('unclosed %j ends with its line', literal => {
    expect(getTexts(`${literal}\nx = 1`, 'string')).toEqual([literal]);
  });

  test('deeply nested f-strings do not overflow the stack', () => {
    expect(tokenizePython('f"{'.repeat(100_000))).toHaveLength(1);
  });
});

describe('names', () => {
  test('called and defined names are functions', () => {
    const source = 'class Node:\n  def visit (self): return (len(self.items.copy()))';
    expect(getTexts(source, 'function')).toEqual(['Node', 'visit', 'len', 'copy']);
  });

  test('match and case are keywords in a match statement', () => {
    expect(getTexts('match grade:\n  case "A": x = 1', 'keyword')).toEqual(['match', 'case']);
  });

  test('match and case are otherwise identifiers', () => {
    expect(getTexts('match = case[1:]\ncase: int = 1', 'keyword')).toEqual([]);
  });

  test('a name can contain accented letters and digits', () => {
    expect(getTexts('café2 = 1', 'identifier')).toEqual(['café2']);
  });
});

test.each(['0', '1_000', '0xFF', '0b10', '0o17', '1.', '.5', '2.5e-3', '3j'])(
  '%s is one number',
  literal => {
    expect(getTexts(`x = ${literal}+y`, 'number')).toEqual([literal]);
  }
);

test('comparison operators keep both characters', () => {
  expect(getTexts('if low <= high and key != 0:', 'operator')).toEqual(['<=', '!=']);
});

test('blank lines, tabs, CRLF and long lines are preserved', () => {
  const source = `if x:\r\n\r\n\ty = ${'1 + '.repeat(75)}1\r\n`;
  expect(joinTokens(source)).toBe(source);
});

test('no character of arbitrary text is lost', () => {
  const fragment = fc.oneof(
    fc.constantFrom(...'\'"{}()[]:#\\\n\r\t .=!*0efrt', '"""', "'''", 'f"', 'def ', 'match '),
    fc.string({ unit: 'binary', maxLength: 2 })
  );
  fc.assert(
    fc.property(fc.string({ unit: fragment, maxLength: 60, size: 'max' }), source => {
      expect(joinTokens(source)).toBe(source);
    }),
    { seed: 1, numRuns: 5000 }
  );
});
