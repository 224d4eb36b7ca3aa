import * as fc from 'fast-check';
import { getPlainText, parseInline } from './parseInline';
import { parseMarkdown } from './parseMarkdown';

const createText = text => ({ kind: 'text', text });
const createParagraph = text => ({ kind: 'paragraph', content: [createText(text)] });

describe('parseInline', () => {
  it.each([
    ['**bold**', { kind: 'strong', children: [createText('bold')] }],
    ['*italic*', { kind: 'emphasis', children: [createText('italic')] }],
    ['_italic_', { kind: 'emphasis', children: [createText('italic')] }],
    ['`a * b * c`', { kind: 'code', text: 'a * b * c' }],
    ['**`low`**', { kind: 'strong', children: [{ kind: 'code', text: 'low' }] }],
    [
      '[Heap](https://example.com/Heap_(tree))',
      { kind: 'link', url: 'https://example.com/Heap_(tree)', children: [createText('Heap')] },
    ],
  ])('parses %j', (source, expectedNode) => {
    expect(parseInline(source)).toEqual([expectedNode]);
  });

  it.each([
    'The volume is w*h*d and 2**k < 3**k.',
    'Set max_heap_size first.',
    'a * b * c',
    '(a+b)*c*(d+e)',
    'Define __init__ with *args and **kwargs.',
    '<b>x</b>',
    '[x](http://example.com)',
    '[x](javascript:alert(1))',
    'An `unclosed span and **unclosed emphasis',
  ])('keeps %j as text', source => {
    expect(parseInline(source)).toEqual([createText(source)]);
  });

  it('shows an escaped delimiter without its backslash', () => {
    expect(getPlainText(parseInline('\\*star\\*'))).toBe('*star*');
  });
});

describe('parseMarkdown', () => {
  it('parses a heading with its level', () => {
    expect(parseMarkdown('### Cost')).toEqual([
      { kind: 'heading', level: 3, content: [createText('Cost')] },
    ]);
  });

  it('joins wrapped lines and splits paragraphs at blank lines', () => {
    expect(parseMarkdown('one\r\ntwo\r\n\r\nthree')).toEqual([
      createParagraph('one two'),
      createParagraph('three'),
    ]);
  });

  it('keeps a wrapped line that starts with a number in its paragraph', () => {
    expect(parseMarkdown('It passes\n8. Then it stops.')).toEqual([
      createParagraph('It passes 8. Then it stops.'),
    ]);
  });

  it('keeps the contents of a fence unparsed', () => {
    expect(parseMarkdown('```Python\n# a\n\n- b\n```')).toEqual([
      { kind: 'fence', language: 'python', source: '# a\n\n- b' },
    ]);
  });

  it('extends an unclosed fence to the end', () => {
    expect(parseMarkdown('```\nx')).toEqual([{ kind: 'fence', language: '', source: 'x' }]);
  });

  it('parses a quote of several lines', () => {
    expect(parseMarkdown('> one\n> two')).toEqual([
      { kind: 'quote', blocks: [createParagraph('one two')] },
    ]);
  });

  it('ends a list with wrapped items at an unindented paragraph', () => {
    expect(parseMarkdown('- one\n  two\n\n- three\n\nAfter')).toEqual([
      {
        kind: 'list',
        startNumber: null,
        items: [[createParagraph('one two')], [createParagraph('three')]],
      },
      createParagraph('After'),
    ]);
  });

  it('nests an indented list in a numbered item', () => {
    const nestedList = { kind: 'list', startNumber: null, items: [[createParagraph('inner')]] };
    expect(parseMarkdown('2. outer\n   - inner\n3. last')).toEqual([
      {
        kind: 'list',
        startNumber: 2,
        items: [[createParagraph('outer'), nestedList], [createParagraph('last')]],
      },
    ]);
  });

  it('does not overflow the stack on deeply nested quotes', () => {
    expect(parseMarkdown('>'.repeat(20_000))).toHaveLength(1);
  });

  it('returns blocks for any text that is not blank', () => {
    const fragment = fc.oneof(
      fc.constantFrom(
        '*',
        '**',
        '_',
        '`',
        '```',
        '> ',
        '- ',
        '1. ',
        '# ',
        '[',
        '](https://a)',
        '\\',
        '\n',
        '\r',
        '\u2028',
        '  '
      ),
      fc.string({ unit: 'binary', maxLength: 3 })
    );
    fc.assert(
      fc.property(fc.array(fragment, { maxLength: 60, size: 'max' }), fragments => {
        const source = fragments.join('');
        expect(parseMarkdown(source).length > 0).toBe(source.trim() !== '');
      }),
      { seed: 1, numRuns: 3000 }
    );
  });
});
