import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { stringify } from 'yaml';

import { checkContent } from './checkContent';
import { PythonRuntime } from './python/PythonRuntime';

const question = { prompt: 'Q', correctAnswer: 'A', incorrectAnswers: ['B'], explanation: 'E' };
const testCases = [
  { expectedOutput: '6' },
  ...[0, 1, -4].map(n => ({ inputs: { n: `${n}` }, expectedOutput: `${2 * n}` })),
];
const validLesson = {
  title: 'Double',
  summary: 'Double a number.',
  difficulty: 'easy',
  order: 1,
  tags: ['beginner'],
  relatedIds: [],
  algorithm: 'n ← 3\nOUTPUT n * 2\n',
  python: 'n = 3\nprint(n * 2)\n',
  explanationMd: 'word '.repeat(150),
  questions: [question, question, question],
  testCases,
};

const python = new PythonRuntime();
let contentDirectory;

function writeContentFile(relativePath, text) {
  const filePath = path.join(contentDirectory, relativePath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, text);
}

function writeLesson(overrides, location = 'maths/double') {
  writeContentFile(`lessons/${location}.yaml`, stringify({ ...validLesson, ...overrides }));
}

function writeOracle(source) {
  const generator = 'def generate_inputs(rng): return {"n": rng.randint(-99, 99)}';
  writeContentFile('checks/oracles/double.py', `${generator}\n${source}`);
}

function appendToViews(algorithmLines, pythonLines) {
  return {
    algorithm: validLesson.algorithm + algorithmLines,
    python: validLesson.python + pythonLines,
  };
}

async function getFailures(...lessonIds) {
  return (await checkContent(contentDirectory, lessonIds, python)).failures;
}

beforeEach(() => {
  contentDirectory = mkdtempSync(path.join(tmpdir(), 'lockstep-content-'));
  writeContentFile('categories.yaml', '- id: maths');
  writeLesson({});
  writeLesson({ difficulty: 'medium', order: 2 }, 'maths/second');
  writeLesson({ difficulty: 'hard', order: 3 }, 'maths/third');
});
afterEach(() => rmSync(contentDirectory, { recursive: true }));
afterAll(() => python.close());

test('a valid catalog passes', async () => {
  expect(await getFailures()).toEqual([]);
});

test.each([
  ['Invalid key', { titel: 'Double' }],
  ['the pseudocode failed: line 3', appendToViews('sort it somehow', '')],
  ['the Python failed: line 3: ZeroDivisionError', appendToViews('', '1 / 0')],
  ['INPUT needs more lines', appendToViews('INPUT x', 'x = input()')],
  ["input 'n' has no top-level assignment", { python: 'print(6)' }],
  ['not the expected one', { testCases: [...testCases, { expectedOutput: '6.0' }] }],
  [
    'reached in a different order',
    appendToViews('FOR i ← 0 TO 3 DO\nn ← i\nENDFOR', 'for i in range(0, 3):\n  n = i'),
  ],
  ['an OUTPUT statement has no link', { python: 'n = 3\nresult = n * 2\nprint(result)' }],
  ['fewer than 95% of executed statements', appendToViews('unused ← 0', '')],
  ['takes 401 steps', appendToViews('FOR i ← 1 TO 398 DO\nENDFOR', '')],
  ['no test case runs the default input', { testCases: testCases.slice(1) }],
  ['has 3 distinct test cases', { testCases: [...testCases.slice(0, 3), testCases[0]] }],
  ['has 2 questions', { questions: [question, question] }],
  ['question 1 has duplicate answers', { questions: [{ ...question, incorrectAnswers: ['A'] }] }],
  ['has 149 words', { explanationMd: 'word '.repeat(149) }],
  ['has 351 words', { explanationMd: 'word '.repeat(351) }],
  ['fence does not compile', { explanationMd: '```python\nif x\n```' }],
  ['algorithm line 3 has 73 characters', appendToViews('/'.repeat(73), '')],
  ['python line 3 has 73 characters', appendToViews('', '#'.repeat(73))],
  ['unknown related ID absent', { relatedIds: ['second', 'absent'] }],
  ['related to itself', { relatedIds: ['double'] }],
  ['duplicate order 2', { order: 2 }],
  ['category maths has no easy lesson', { difficulty: 'hard' }],
])('reports "%s"', async (message, overrides) => {
  writeLesson(overrides);

  expect(await getFailures()).toContainEqual(expect.stringContaining(message));
});

test.each(['duplicate lesson ID', 'unknown category other'])('reports "%s"', async message => {
  writeLesson({}, 'other/double');

  expect(await getFailures()).toContain(`double: ${message}`);
});

test('a failure names the lesson, the input and both outputs', async () => {
  writeLesson({ python: 'n = 3\nprint(abs(n) * 2)' });

  expect(await getFailures()).toEqual([
    [
      'double: test case 4: the views print different output',
      'input:      n ← -4',
      'expected:   "-8"',
      'pseudocode: "-8\\n"',
      'Python:     "8\\n"',
    ].join('\n'),
  ]);
});

describe('with lesson IDs', () => {
  test('other files are not read', async () => {
    writeContentFile('lessons/maths/second.yaml', 'title: [');

    expect(await getFailures('double')).toEqual([]);
  });

  test('catalog rules are skipped', async () => {
    writeLesson({ relatedIds: ['absent'], order: 2 });

    expect(await getFailures('double')).toEqual([]);
  });

  test('an unknown ID fails', async () => {
    expect(await getFailures('absent')).toEqual(['absent: no lesson file has this ID']);
  });

  test('the report has the default step count and the unlinked lines', async () => {
    writeLesson(appendToViews('unused ← 0', ''));

    const { lessonReports } = await checkContent(contentDirectory, ['double'], python);

    expect(lessonReports).toMatchObject([
      { defaultStepCount: 3, unlinkedLines: ['line 3: unused ← 0'] },
    ]);
  });
});

describe('oracles', () => {
  test.each([
    'def print_expected_output(n): print(n + n)',
    'def is_valid_output(output, n): return int(output) == n + n',
  ])('a lesson passes with %s', async source => {
    writeOracle(source);

    expect(await getFailures('double')).toEqual([]);
  });

  test.each([
    ['def print_expected_output(n): print(abs(n + n))', 'not the expected one'],
    ['def is_valid_output(output, n): return int(output) > 0', 'did not return True'],
    ['def misnamed_function(n): pass', "KeyError: 'print_expected_output'"],
  ])('a lesson fails with %s', async (source, message) => {
    writeOracle(source);

    expect(await getFailures('double')).toEqual([expect.stringContaining(message)]);
  });
});
