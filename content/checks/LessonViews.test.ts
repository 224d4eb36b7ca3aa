import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'yaml';

import { LessonViews } from './LessonViews';
import { measureLinkCoverage } from './linkCoverage';
import { PythonRuntime } from './python/PythonRuntime';

const fixtures = parse(readFileSync(path.join(__dirname, 'fixtures/equivalentViews.yaml'), 'utf8'));

const python = new PythonRuntime();
afterAll(() => python.close());

test.each(fixtures)('links follow the CPython trace for $name', async fixture => {
  const views = new LessonViews(fixture, python);

  const { failure } = await views.runCase(fixture);

  expect(failure).toBeUndefined();
  expect(measureLinkCoverage(views).unlinkedLines).toEqual([]);
});

test('files written by one Python run are absent from the next', async () => {
  await python.runProgram('open("notes.txt", "w").close()');

  const { output } = await python.runProgram('import os\nprint(os.listdir())');

  expect(output).toBe('[]\n');
});

test('an endless Python loop fails its case', async () => {
  const views = new LessonViews({ algorithm: 'x ← 1', python: 'while True:\n  x = 1' }, python);

  expect((await views.runCase({})).failure).toContain('EventLimitExceeded');
});

test('a call that hangs outside traced code times out', async () => {
  const runtime = new PythonRuntime(100);

  await expect(runtime.runProgram('sum(iter(int, 1))')).rejects.toThrow('within 100 ms');
});
