import { expect, test } from 'vitest';
import {
  connectEditor,
  createContentDatabase,
  insertLesson,
  selectLessons,
  waitUntilBlocking,
} from './support/database.js';
import { EPOCH } from './support/fixtures.js';
import { getItemIds, startServerWithDatabase } from './support/server.js';

test('the clock advances by 1 ms when the wall clock is behind it', async () => {
  const { editor } = await createContentDatabase();
  await editor.query(`UPDATE content_clock SET updated_at = '2999-01-01T00:00:00Z'`);

  const row = await insertLesson(editor);

  expect(row.updated_at).toEqual(new Date('2999-01-01T00:00:00.001Z'));
});

test.each(['title = title', `difficulty = ' MEDIUM'`, `updated_at = '2001-01-01'`])(
  'SET %s leaves updated_at unchanged',
  async assignment => {
    const { editor } = await createContentDatabase();
    const row = await insertLesson(editor);

    await editor.query(`UPDATE lessons SET ${assignment}`);

    expect(await selectLessons(editor)).toEqual([row]);
  }
);

test('an inserted updated_at is replaced by the clock', async () => {
  const { editor } = await createContentDatabase();

  const row = await insertLesson(editor, { updated_at: EPOCH });

  const { rows } = await editor.query('SELECT updated_at FROM content_clock');
  expect(rows).toEqual([{ updated_at: row.updated_at }]);
});

test.each([
  ['0', '5min'],
  ['1h', '1h'],
])('with an idle timeout of %s, a writing transaction gets %s', async (timeout, expected) => {
  const { editor } = await createContentDatabase();
  await editor.query(`SET idle_in_transaction_session_timeout = '${timeout}'; BEGIN`);
  await insertLesson(editor);

  const { rows } = await editor.query('SHOW idle_in_transaction_session_timeout');

  expect(rows).toEqual([{ idle_in_transaction_session_timeout: expected }]);
});

test('a cursor taken during a long transaction skips no edit', async () => {
  const { api, editor, databaseUrl } = await startServerWithDatabase();
  await editor.query('BEGIN');
  await insertLesson(editor, { id: 'long-transaction' });
  const queuedInsert = insertLesson(await connectEditor(databaseUrl), { id: 'queued' });
  await waitUntilBlocking(editor);

  const { body } = await api.get('/v1/lessons').expect(200);
  await editor.query('COMMIT');
  await queuedInsert;
  const delta = await api.get('/v1/lessons').query({ since: body.maxUpdatedAt });

  expect(body.items).toEqual([]);
  expect(getItemIds(delta)).toEqual(['long-transaction', 'queued']);
});

test('during concurrent edits, every delta brings a replica to its checksum', async () => {
  const { api, databaseUrl } = await startServerWithDatabase();
  let activeEditorCount = 4;
  const editorRuns = Array.from({ length: activeEditorCount }, async (_value, editorIndex) => {
    try {
      const editor = await connectEditor(databaseUrl);
      for (let editIndex = 0; editIndex < 50; editIndex++) {
        await insertLesson(editor, { id: `lesson-${editorIndex}-${editIndex}`, order: editIndex });
        await editor.query('UPDATE lessons SET published = NOT published WHERE "order" = $1', [
          editIndex % 7,
        ]);
      }
    } finally {
      activeEditorCount--;
    }
  });

  const replica = new Map<string, number>();
  let since = EPOCH;
  while (activeEditorCount > 0) {
    const response = await api.get('/v1/lessons').query({ since });
    for (const item of response.body.items) {
      if (item.published) replica.set(item.id, Date.parse(item.updatedAt));
      else replica.delete(item.id);
    }
    since = response.body.maxUpdatedAt;

    const sum = [...replica.values()].reduce((total, timestamp) => total + timestamp, 0);
    expect(response.get('Catalog-Checksum')).toBe(`${replica.size}-${sum % 2 ** 32}`);
  }
  await Promise.all(editorRuns);
});
