import { describeStep, runProgram } from '..';

function listSentences(source) {
  const run = runProgram(`items ← [1, 5, 4]\ni ← 1\n${source}`);
  return run.steps.map((_, stepIndex) => {
    const { segments, outcome } = describeStep(run, stepIndex);
    const texts = segments.map(({ kind, text }) => (kind === 'code' ? `\`${text}\`` : text));
    return texts.join('') + (outcome === undefined ? '' : ` ${outcome}`);
  });
}

const DOUBLE = 'FUNCTION Double(n)\nRETURN 2 * n\nEND\nIF items[i] < Double(3) THEN\nEND';
const VISIT = 'PROCEDURE Visit(graph, node, visited)\nEND';
const VISIT_MAP = `${VISIT}\nroads ← {"A": ["C"], "C": []}\nVisit(roads, "C", {"A"})`;

test.each([
  ['Is `5 > 4`? true', 'IF items[i] > items[i + 1] THEN\nEND'],
  ['Is `5 MOD 2 = 0`? false', 'WHILE items[i] MOD 2 = 0\nEND'],
  ["Is `'D' NOT IN items`? true", 'x ← "D"\nIF x NOT IN items THEN\nEND'],
  ['Is `1 < 0 AND items[i] > 0`? false', 'IF i < 0 AND items[i] > 0 THEN\nEND'],
  ['Is `node ≠ NULL`? false', 'node ← NULL\nWHILE node ≠ NULL\nEND'],
  ['Is `NOT seen[0]` true? true', 'seen ← [FALSE]\nIF NOT seen[i - 1] THEN\nEND'],
  ['Is `1` one of `2, 3`? false', 'CASE OF i\nWHEN 2, 3 THEN\nEND'],
  ['Swap `items[1]` and `items[2]`', 'SWAP items[i], items[i + 1]'],
  ['Set `mid` to `2`', 'mid ← (i + 3) DIV 2'],
  ['Set `a, items[1]` to `1, 2`', 'a, items[i] ← 1, 2'],
  ['Set `a` to `[1, 5, 4]`', 'a ← items\nPOP(a)'],
  ['Set `a` to `[0, 0, 0, 0, 0, 0, 0, 0, 0, 0…`', 'a ← [0] * 999'],
  ['Set `a` to `Node(1, …)`', 'RECORD Node(value, next)\na ← NEW Node(1, NEW Node(2, NULL))'],
  ['No more values for `x`, so the loop ends', 'FOR EACH x IN items\nEND'],
  ['Call `Double(3)`', DOUBLE],
  ['Start `Double` with `n = 3`', DOUBLE],
  ["Call `Visit(roads, 'C', visited)`", VISIT_MAP],
  ["Start `Visit` with `graph, node = 'C', visited`", VISIT_MAP],
  ['Call `Visit(graph, 1, [1, 5, 4])`', `${VISIT}\nVisit([0] * 99, i, items)`],
  ['Call `Visit(graph, 1, [1, 5, 4, 1, 5, 4])`', `${VISIT}\nVisit([0] * 10, i, items * 2)`],
  ['Return `6`', DOUBLE],
  ['Is `5 < 6`? true', DOUBLE],
  ['Append `2` to `items`', 'APPEND(items, i + 1)'],
  ['Output `i is 1`', 'OUTPUT "i is", i'],
  ['Enter a value for `name`', 'INPUT name'],
  ['Open `a.txt` for `WRITE`', 'OPENFILE "a.txt" FOR WRITE'],
  ["Error: Can't divide 1 by zero.", 'OUTPUT i / 0'],
])('%s', (expectedSentence, source) => {
  expect(listSentences(source)).toContain(expectedSentence);
});
