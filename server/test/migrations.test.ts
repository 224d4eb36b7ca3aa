import { expect, test } from 'vitest';
import { migrateDatabase } from '../src/database/migrate.js';
import {
  connectEditor,
  createContentDatabase,
  createTemporaryDatabase,
  insertLesson,
  selectLessons,
} from './support/database.js';

test('migrating again keeps the content', async () => {
  const { databaseUrl, editor } = await createContentDatabase();
  const row = await insertLesson(editor);

  await migrateDatabase(databaseUrl);

  expect(await selectLessons(editor)).toEqual([row]);
});

test('concurrent migrations of a new database both succeed', async () => {
  const databaseUrl = await createTemporaryDatabase();

  await Promise.all([migrateDatabase(databaseUrl), migrateDatabase(databaseUrl)]);

  expect(await selectLessons(await connectEditor(databaseUrl))).toEqual([]);
});
