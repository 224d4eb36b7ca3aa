import { readFileSync } from 'node:fs';
import path from 'node:path';

import * as fc from 'fast-check';
import { parse } from 'yaml';

import { alignLines, hasLinksForAllOutput } from './alignLines';

function readFixtures(fileName) {
  return parse(readFileSync(path.join(__dirname, 'fixtures', fileName), 'utf8'));
}

/** Lines that must be linked end in the same label: `// a` in pseudocode and `# a` in Python. */
function getExpectedLinks({ algorithm, python }) {
  const pythonLabels = python.split('\n').map(line => line.match(/# (\w)$/)?.[1]);
  return algorithm.split('\n').flatMap((line, index) => {
    const label = line.match(/\/\/ (\w)$/)?.[1];
    if (!label) return [];
    return { algorithmLineNumber: index + 1, pythonLineNumber: pythonLabels.indexOf(label) + 1 };
  });
}

const fixtures = ['statements.yaml', 'scopes.yaml', 'doubtful.yaml'].flatMap(readFixtures);

describe('alignLines', () => {
  test.each(fixtures)('$name', fixture => {
    expect(alignLines(fixture.algorithm, fixture.python)).toEqual(getExpectedLinks(fixture));
  });

  test('CRLF and tabs give the same links', () => {
    const reformatSource = source => source.replace(/\n/g, '\r\n').replace(/ {4}/g, '\t');
    for (const fixture of fixtures) {
      const links = alignLines(reformatSource(fixture.algorithm), reformatSource(fixture.python));
      expect(links).toEqual(getExpectedLinks(fixture));
    }
  });

  test('pseudocode that does not parse has no links', () => {
    expect(alignLines('x ← 1\nsort the list somehow', 'x = 1')).toEqual([]);
  });

  test('a program past the statement limit has no links', () => {
    expect(alignLines('x ← 1\n'.repeat(401), 'x = 1\n'.repeat(401))).toEqual([]);
  });

  test('damaged Python yields links to existing lines only', () => {
    const insertion = fc.string({ unit: fc.constantFrom(...'()[]:;="\'\\\n #f{', 'else', 'def ') });
    fc.assert(
      fc.property(fc.constantFrom(...fixtures), fc.nat(), insertion, (fixture, offset, text) => {
        const index = offset % fixture.python.length;
        const python = fixture.python.slice(0, index) + text + fixture.python.slice(index + 3);
        const links = alignLines(fixture.algorithm, python);
        const lineCount = python.split('\n').length;
        expect(links.filter(link => link.pythonLineNumber > lineCount)).toEqual([]);
      }),
      { seed: 1, numRuns: 1000 }
    );
  });
});

describe('hasLinksForAllOutput', () => {
  const algorithm = 'x ← 1\nIF x > 0 THEN\n  OUTPUT "positive"\nENDIF\nOUTPUT x';

  test('is true when every OUTPUT has a print', () => {
    const links = alignLines(algorithm, 'x = 1\nif x > 0:\n  print("positive")\nprint(x)');
    expect(hasLinksForAllOutput(algorithm, links)).toBe(true);
  });

  test('is false when Python prints different text', () => {
    const links = alignLines(algorithm, 'x = 1\nif x > 0:\n  print("yes")\nprint(x)');
    expect(hasLinksForAllOutput(algorithm, links)).toBe(false);
  });

  test('is false when the pseudocode does not parse', () => {
    expect(hasLinksForAllOutput('print the answer', [])).toBe(false);
  });
});
