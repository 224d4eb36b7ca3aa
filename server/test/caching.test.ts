import { describe, expect, test } from 'vitest';
import {
  connectEditor,
  createContentDatabase,
  createDatabase,
  createTemporaryDatabase,
  dropDatabase,
  insertLesson,
} from './support/database.js';
import { EPOCH } from './support/fixtures.js';
import { getItemIds, startInstance, startServerWithDatabase } from './support/server.js';

describe('compression', () => {
  test.each([
    ['gzip', 'gzip'],
    ['gzip, deflate, br', 'br'],
    ['gzip, br;q=0', 'gzip'],
    ['identity', undefined],
  ])('Accept-Encoding "%s" selects %s', async (acceptEncoding, expectedEncoding) => {
    const { api, editor } = await startServerWithDatabase();
    const python = 'print(1)\n'.repeat(200);
    await insertLesson(editor, { python });

    const response = await api
      .get('/v1/lessons')
      .set('Accept-Encoding', acceptEncoding)
      .expect('Vary', 'Accept-Encoding');

    expect(response.get('Content-Encoding')).toBe(expectedEncoding);
    expect(response.body.items).toMatchObject([{ python }]);
  });
});

describe('revalidation', () => {
  test('is required of every cache', async () => {
    const { api } = await startServerWithDatabase();

    await api.head('/v1/lessons').expect(200).expect('Cache-Control', 'no-cache');
  });

  test('answers 304 with the checksum while the ETag is current', async () => {
    const { api } = await startServerWithDatabase();
    const { headers } = await api.get('/v1/categories');

    const response = await api.get('/v1/categories').set({ 'If-None-Match': headers.etag });

    expect(response.status).toBe(304);
    expect(response.get('Catalog-Checksum')).toBe(headers['catalog-checksum']);
  });

  test.each([{}, { since: EPOCH }])('returns an edit at once for the query %o', async query => {
    const { api, editor } = await startServerWithDatabase();
    await insertLesson(editor, { python: 'print(1)\n'.repeat(200) });
    const { etag } = (await api.get('/v1/lessons').query(query)).headers;
    await editor.query(`UPDATE lessons SET title = 'Edited'`);

    const { body } = await api.get('/v1/lessons').query(query).set({ 'If-None-Match': etag });

    expect(body.items).toMatchObject([{ title: 'Edited' }]);
  });
});

test('an edit keeps the unchanged rows in the next full page', async () => {
  const { api, editor } = await startServerWithDatabase();
  await insertLesson(editor, { id: 'unchanged' });
  await insertLesson(editor, { id: 'unpublished' });
  const [expectedItem] = (await api.get('/v1/lessons')).body.items;

  await editor.query(`UPDATE lessons SET published = false WHERE id = 'unpublished'`);

  expect((await api.get('/v1/lessons')).body.items).toEqual([expectedItem]);
});

test('collections of equal size have different ETags', async () => {
  const { api, editor } = await startServerWithDatabase();
  await insertLesson(editor);

  const categories = await api.get('/v1/categories');
  const lessons = await api.get('/v1/lessons');

  expect(lessons.get('ETag')).not.toBe(categories.get('ETag'));
});

test('an instance with a warm cache and a new instance give the same answer', async () => {
  const { api: warmApi, editor, databaseUrl } = await startServerWithDatabase();
  await warmApi.get('/v1/lessons');
  await insertLesson(editor);
  const { api: coldApi } = await startInstance(databaseUrl);

  const warmResponse = await warmApi.get('/v1/lessons');
  const coldResponse = await coldApi.get('/v1/lessons');

  expect(warmResponse.text).toBe(coldResponse.text);
  expect(warmResponse.get('ETag')).toBe(coldResponse.get('ETag'));
  expect(warmResponse.get('Catalog-Checksum')).toBe(coldResponse.get('Catalog-Checksum'));
});

describe('restore from backup', () => {
  async function restoreUnderWarmCache() {
    const { databaseUrl, editor } = await createContentDatabase();
    // Ahead of the wall clock, each edit adds exactly 1 ms, so clock values recur after a restore.
    await editor.query(`UPDATE content_clock SET updated_at = '2999-01-01T00:00:00Z'`);
    await insertLesson(editor, { id: 'before-backup' });
    await editor.end();
    const backupUrl = await createTemporaryDatabase(databaseUrl);

    const laterEditor = await connectEditor(databaseUrl);
    await insertLesson(laterEditor, { id: 'after-backup' });
    await laterEditor.end();
    const { api } = await startInstance(databaseUrl);
    const cachedResponse = await api.get('/v1/lessons').expect(200);

    await dropDatabase(databaseUrl);
    await createDatabase(databaseUrl, backupUrl);
    return { api, cachedResponse, editor: await connectEditor(databaseUrl) };
  }

  test('serves the older content', async () => {
    const { api } = await restoreUnderWarmCache();

    expect(getItemIds(await api.get('/v1/lessons'))).toEqual(['before-backup']);
  });

  test('changes the checksum of an empty delta', async () => {
    const { api, cachedResponse } = await restoreUnderWarmCache();

    await api
      .get('/v1/lessons')
      .query({ since: cachedResponse.body.maxUpdatedAt })
      .expect('Catalog-Checksum', /^1-/);
  });

  test('serves new content whose clock value equals the cached one', async () => {
    const { api, cachedResponse, editor } = await restoreUnderWarmCache();
    await insertLesson(editor, { id: 'after-backup', title: 'Written again' });

    const response = await api.get('/v1/lessons');

    expect(response.body.maxUpdatedAt).toBe(cachedResponse.body.maxUpdatedAt);
    expect(response.body.items[1].title).toBe('Written again');
  });

  test('answers 503 while rows are loaded without triggers', async () => {
    const { api, editor } = await startServerWithDatabase();
    await api.get('/v1/lessons').expect(200);

    await editor.query('ALTER TABLE lessons DISABLE TRIGGER USER');

    await api.get('/v1/lessons').expect(503);
  });

  test('serves rows that were loaded without advancing the clock', async () => {
    const { api, editor } = await startServerWithDatabase();
    await api.get('/v1/lessons').expect(200);

    await editor.query('ALTER TABLE lessons DISABLE TRIGGER USER');
    await insertLesson(editor, { id: 'restored' });
    await editor.query('ALTER TABLE lessons ENABLE TRIGGER USER');

    expect(getItemIds(await api.get('/v1/lessons'))).toEqual(['restored']);
  });
});
