import { describe, expect, test } from 'vitest';
import { withConnection } from '../src/database/connection.js';
import { importContent } from '../src/import/importContent.js';
import { readContent } from '../src/import/readContent.js';
import {
  CATEGORIES_YAML,
  LESSON_PATH,
  LESSON_YAML,
  writeContentDirectory,
  type ContentFiles,
} from './support/contentFiles.js';
import { createContentDatabase, insertLesson, selectLessons } from './support/database.js';
import { QUESTION } from './support/fixtures.js';

function readLessonValues(files: ContentFiles = {}) {
  return readContent(writeContentDirectory(files)).lessons.map(record => record.values);
}

function editLessonFile(pattern: string | RegExp, replacement: string) {
  return { [LESSON_PATH]: LESSON_YAML.replace(pattern, replacement) };
}

function importFiles(databaseUrl: string, { files = {}, overwrite = false } = {}) {
  const content = readContent(writeContentDirectory(files));
  return withConnection(databaseUrl, database => importContent(database, content, { overwrite }));
}

describe('readContent', () => {
  test.each([
    ['a byte order mark', /^/, '\ufeff'],
    ['CRLF line endings', /\n/g, '\r\n'],
    ['CR line endings', /\n/g, '\r'],
    ['no-break spaces', / /g, '\u00a0'],
    ['a capitalized difficulty', 'easy', '"Easy "'],
  ])('a file with %s reads the same as a clean one', (_name, pattern, replacement) => {
    expect(readLessonValues(editLessonFile(pattern, replacement))).toEqual(readLessonValues());
  });

  test('unquoted numbers and booleans keep their spelling', () => {
    const lessons = readLessonValues(editLessonFile('[One, Three]', '[1.0, 007, True]'));

    expect(lessons).toMatchObject([{ questions: [{ incorrectAnswers: ['1.0', '007', 'True'] }] }]);
  });

  test.each(['', 'null', '~'])('"videoId: %s" means no video', value => {
    expect(readLessonValues(editLessonFile('abc123', value))).toMatchObject([{ videoId: null }]);
  });

  test('files that are not lessons are ignored', () => {
    const lessons = readLessonValues({
      'checks/fixture.yaml': 'x',
      'lessons/README.md': 'x',
      'lessons/strings/._reverse.yaml': 'x',
    });

    expect(lessons).toMatchObject([{ id: 'reverse' }]);
  });

  test.each([
    [/reverse.yaml: title: a value is required/, editLessonFile(/title.*/, '')],
    [/reverse.yaml: order: must be an integer/, editLessonFile('order: 2', 'order: second')],
    [/reverse.yaml: difficulty: /, editLessonFile('easy', 'expert')],
    [/reverse.yaml: Unrecognized key: "videoID"/, editLessonFile('videoId', 'videoID')],
    [/reverse.yaml: questions\[0\].correctAnswer: /, editLessonFile('Two', '[2]')],
    [/reverse.yaml: Map keys must be unique at line 2/, editLessonFile('summary', 'title')],
    [/reverse.yaml: .*utf-8/, { [LESSON_PATH]: Buffer.from(LESSON_YAML, 'latin1') }],
    [/stray.yaml: the path must have the form/, { 'lessons/stray.yaml': LESSON_YAML }],
    [/reverse.yaml: id "reverse" is already used/, { 'lessons/sorting/reverse.yml': LESSON_YAML }],
    [/categories.yaml: \[1\]: id "strings"/, { 'categories.yaml': CATEGORIES_YAML.repeat(2) }],
  ])('a bad file is reported as %s', (expectedMessage, files) => {
    expect(() => readLessonValues(files)).toThrow(expectedMessage);
  });
});

describe('importContent', () => {
  test('stores every field of a lesson file', async () => {
    const { databaseUrl, editor } = await createContentDatabase();

    await importFiles(databaseUrl);

    expect(await selectLessons(editor)).toEqual([
      {
        id: 'reverse',
        category_id: 'strings',
        title: 'Reverse a string',
        summary: 'Read it backwards.',
        difficulty: 'easy',
        order: 2,
        tags: ['reverse', 'exam'],
        related_ids: ['palindrome'],
        video_id: 'abc123',
        time_complexity: 'O(n²)',
        space_complexity: 'O(n)',
        algorithm: 'text ← "ab"\nOUTPUT text\n',
        python: 'text = "ab"\nprint(text)\n',
        explanation_md: 'Start at the **end**.\n',
        questions: [QUESTION],
        published: true,
        deleted: false,
        updated_at: expect.any(Date),
      },
    ]);
  });

  test('imports "published: false" as a draft', async () => {
    const { databaseUrl, editor } = await createContentDatabase();

    await importFiles(databaseUrl, { files: editLessonFile(/^/, 'published: false\n') });

    expect(await selectLessons(editor)).toMatchObject([{ published: false }]);
  });

  test('adds missing lessons and leaves edited rows unchanged', async () => {
    const { databaseUrl, editor } = await createContentDatabase();
    const editedRow = await insertLesson(editor, { id: 'reverse', deleted: true });

    await importFiles(databaseUrl, { files: { 'lessons/strings/trim.yaml': LESSON_YAML } });

    expect(await selectLessons(editor)).toMatchObject([editedRow, { id: 'trim' }]);
  });

  test('overwrite makes an edited row equal to its file', async () => {
    const { databaseUrl, editor } = await createContentDatabase();
    await insertLesson(editor, { id: 'reverse', video_id: 'edited', deleted: true });

    await importFiles(databaseUrl, { files: editLessonFile(/videoId.*/, ''), overwrite: true });

    expect(await selectLessons(editor)).toMatchObject([
      { title: 'Reverse a string', video_id: null, deleted: false },
    ]);
  });

  test('overwrite changes neither identical rows nor rows without a file', async () => {
    const { databaseUrl, editor } = await createContentDatabase();
    await insertLesson(editor);
    await importFiles(databaseUrl);
    const expectedRows = await selectLessons(editor);

    await importFiles(databaseUrl, { overwrite: true });

    expect(await selectLessons(editor)).toEqual(expectedRows);
  });

  test.each([
    [/reverse.yaml: videoId must be a YouTube/, editLessonFile('abc123', 'https://youtu.be/abc')],
    [/trim.yaml: categoryId must be the id of/, { 'lessons/unknown/trim.yaml': LESSON_YAML }],
  ])('a database rejection is reported as %s', async (expectedMessage, files) => {
    const { databaseUrl } = await createContentDatabase();

    await expect(importFiles(databaseUrl, { files })).rejects.toThrow(expectedMessage);
  });

  test('imports nothing when the last file is rejected', async () => {
    const { databaseUrl, editor } = await createContentDatabase();
    const files = { 'lessons/unknown/trim.yaml': LESSON_YAML };

    await expect(importFiles(databaseUrl, { files })).rejects.toThrow('trim.yaml');

    expect(await selectLessons(editor)).toEqual([]);
    expect((await editor.query('SELECT id FROM categories')).rows).toEqual([{ id: 'sorting' }]);
  });
});
