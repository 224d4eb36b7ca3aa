import type pg from 'pg';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { migrateDatabase } from '../src/database/migrate.js';
import {
  connectEditor,
  createDatabase,
  dropDatabase,
  generateDatabaseUrl,
  insertCategory,
  insertLesson,
  insertRow,
} from './support/database.js';
import { QUESTION } from './support/fixtures.js';

const databaseUrl = generateDatabaseUrl();
let editor: pg.Client;

beforeAll(async () => {
  await createDatabase(databaseUrl);
  await migrateDatabase(databaseUrl);
});
afterAll(() => dropDatabase(databaseUrl));

// Each test runs in a transaction that is never committed.
beforeEach(async () => {
  editor = await connectEditor(databaseUrl);
  await editor.query('BEGIN');
  await insertCategory(editor);
});

test.each([
  ['difficulty', 'Easy ', 'easy'],
  ['difficulty', 'HARD', 'hard'],
  ['difficulty', '\u00a0Medium\r\n', 'medium'],
  ['id', ' merge-sort ', 'merge-sort'],
  ['category_id', 'sorting ', 'sorting'],
  ['title', '\ufeffMerge sort\n', 'Merge sort'],
  ['video_id', ' xli_FI7CuzA ', 'xli_FI7CuzA'],
  ['video_id', '', null],
  ['time_complexity', ' ', null],
  ['explanation_md', '\n', null],
  ['summary', null, ''],
  ['tags', [' sort ', '', null], ['sort']],
  ['tags', [['a'], ['b']], ['a', 'b']],
  ['related_ids', null, []],
  ['questions', null, []],
])('%s = %j is stored as %j', async (column, value, expected) => {
  const row = await insertLesson(editor, { [column]: value });

  expect(row[column]).toEqual(expected);
});

test.each([
  ['id', 'Bubble Sort', /^id must consist of lowercase .* received "Bubble Sort"/],
  ['difficulty', 'expert', /^difficulty must be easy, medium or hard, received "expert"/],
  ['video_id', 'https://www.youtube.com/watch?v=xli_FI7CuzA', /^video_id .* not a URL/],
  ['video_id', 'youtu.be/xli_FI7CuzA', /^video_id .* not a URL/],
  ['category_id', 'sortng', /^category_id .* existing category, received "sortng"/],
  ['category_id', null, /^category_id must not be empty/],
  ['title', '', /^title must not be empty/],
  ['algorithm', ' \n', /^algorithm must not be empty/],
  ['python', null, /^python must not be empty/],
  ['related_ids', ['merge-sort, heap-sort'], /^related_ids element must consist of/],
])('%s = %j is refused', async (column, value, expectedMessage) => {
  await expect(insertLesson(editor, { [column]: value })).rejects.toThrow(expectedMessage);
});

test('a published category needs a name', async () => {
  await expect(insertRow(editor, 'categories', { id: 'strings' })).rejects.toThrow(
    'name must not be empty'
  );
});

describe('size limits', () => {
  test.each([
    ['id', 100, insertLesson],
    ['title', 200, insertLesson],
    ['summary', 500, insertLesson],
    ['algorithm', 20_000, insertLesson],
    ['python', 20_000, insertLesson],
    ['explanation_md', 20_000, insertLesson],
    ['time_complexity', 100, insertLesson],
    ['space_complexity', 100, insertLesson],
    ['name', 200, insertCategory],
    ['icon', 50, insertCategory],
    ['description', 500, insertCategory],
  ])('%s holds at most %d characters', async (column, limit, insertRecord) => {
    await insertRecord(editor, { id: 'at-limit', [column]: 'x'.repeat(limit) });

    await expect(
      insertRecord(editor, { id: 'over-limit', [column]: 'x'.repeat(limit + 1) })
    ).rejects.toThrow(`${column} must have at most ${limit} characters, received ${limit + 1}`);
  });

  test.each([
    ['tags', 20],
    ['related_ids', 20],
  ])('%s holds at most %d elements', async (column, limit) => {
    await expect(insertLesson(editor, { [column]: Array(limit + 1).fill('x') })).rejects.toThrow(
      `${column} must have at most ${limit} elements`
    );
  });

  test('tags hold at most 300 characters in total', async () => {
    const tags = Array<string>(5).fill('x'.repeat(60));
    await insertLesson(editor, { id: 'at-limit', tags });

    await expect(insertLesson(editor, { id: 'over-limit', tags: [...tags, 'x'] })).rejects.toThrow(
      'tags in total must have at most 300 characters, received 301'
    );
  });
});

describe('drafts', () => {
  test('a lesson with only an id is a valid draft', async () => {
    expect(await insertRow(editor, 'lessons', { id: 'draft' })).toMatchObject({ published: false });
  });

  test('an incomplete draft cannot be published', async () => {
    await insertLesson(editor, { python: '', published: false });

    await expect(editor.query('UPDATE lessons SET published = true')).rejects.toThrow(
      'python must not be empty while published is true'
    );
  });
});

describe('questions', () => {
  test.each([
    ['questions must be a JSON array, received object', QUESTION],
    ['questions must have 0 to 10 elements, received 11', Array(11).fill(QUESTION)],
    ['questions[0] must be a JSON object, received string', ['Why?']],
  ])('%s', async (expectedMessage, questions) => {
    await expect(insertLesson(editor, { questions: JSON.stringify(questions) })).rejects.toThrow(
      expectedMessage
    );
  });

  test.each([
    ['prompt is required', { prompt: undefined }],
    ['prompt must have at most 2000 characters', { prompt: 'x'.repeat(2001) }],
    ['explanation must not be empty', { explanation: ' ' }],
    ['correctAnswer must be a JSON string, received number', { correctAnswer: 2 }],
    ['incorrectAnswers must be a JSON array, received string', { incorrectAnswers: 'One' }],
    ['incorrectAnswers must have 1 to 5 elements, received 0', { incorrectAnswers: [] }],
    ['incorrectAnswers[1] must be a JSON string', { incorrectAnswers: ['One', null] }],
    ['incorrectAnswers[0] duplicates the answer "Two"', { incorrectAnswers: ['Two '] }],
    ['correct_answer is not one of prompt, correctAnswer', { correct_answer: 'Two' }],
  ])('questions[1].%s', async (expectedMessage, overrides) => {
    const questions = JSON.stringify([QUESTION, { ...QUESTION, ...overrides }]);

    await expect(insertLesson(editor, { questions })).rejects.toThrow(
      `questions[1].${expectedMessage}`
    );
  });
});

describe('removal', () => {
  test.each([
    'DELETE FROM lessons',
    'DELETE FROM categories',
    'TRUNCATE lessons',
    'TRUNCATE categories CASCADE',
    `UPDATE lessons SET id = 'renamed'`,
    `UPDATE categories SET id = 'renamed'`,
  ])('%s is refused with the alternative', async statement => {
    await insertLesson(editor);

    await expect(editor.query(statement)).rejects.toThrow('set deleted = true');
  });

  test('the clock row cannot be deleted', async () => {
    await expect(editor.query('DELETE FROM content_clock')).rejects.toThrow(
      'DELETE on content_clock is not allowed'
    );
  });
});
