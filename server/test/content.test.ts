import { describe, expect, test } from 'vitest';
import { categoryPageSchema, lessonPageSchema } from '../src/api/schemas.js';
import { insertCategory, insertLesson } from './support/database.js';
import { EPOCH, QUESTION } from './support/fixtures.js';
import { getItemIds, startServerWithDatabase } from './support/server.js';

describe('full sync', () => {
  test('returns every field of a category', async () => {
    const { api, editor } = await startServerWithDatabase();
    const fields = { id: 'strings', name: 'Strings', icon: 'type', order: 3, description: 'Text.' };
    const row = await insertCategory(editor, fields);

    const { body } = await api.get('/v1/categories').expect(200).expect('Content-Type', /json/);

    expect(categoryPageSchema.parse(body).items).toContainEqual({
      ...fields,
      published: true,
      deleted: false,
      updatedAt: row.updated_at.toISOString(),
    });
  });

  test('returns every field of a lesson', async () => {
    const { api, editor } = await startServerWithDatabase();
    const row = await insertLesson(editor, {
      summary: 'Swap neighbours.',
      difficulty: 'easy',
      explanation_md: '# Idea',
      video_id: 'abc123',
      time_complexity: 'O(n²)',
      space_complexity: 'O(1)',
      questions: JSON.stringify([QUESTION]),
      tags: ['sort'],
      related_ids: ['merge-sort'],
      order: 4,
    });

    const { body } = await api.get('/v1/lessons').expect(200);

    expect(lessonPageSchema.parse(body).items).toEqual([
      {
        id: 'bubble-sort',
        categoryId: 'sorting',
        title: 'Bubble sort',
        summary: 'Swap neighbours.',
        difficulty: 'easy',
        algorithm: 'total ← 1',
        python: 'total = 1',
        explanationMd: '# Idea',
        videoId: 'abc123',
        timeComplexity: 'O(n²)',
        spaceComplexity: 'O(1)',
        questions: [QUESTION],
        tags: ['sort'],
        relatedIds: ['merge-sort'],
        order: 4,
        published: true,
        deleted: false,
        updatedAt: row.updated_at.toISOString(),
      },
    ]);
  });

  test('omits absent optional fields', async () => {
    const { api, editor } = await startServerWithDatabase();
    await insertLesson(editor);
    const fields = ['explanationMd', 'videoId', 'timeComplexity', 'spaceComplexity', 'questions'];

    const { body } = await api.get('/v1/lessons');

    expect(fields.filter(field => field in body.items[0])).toEqual([]);
  });

  test('returns code byte for byte', async () => {
    const { api, editor } = await startServerWithDatabase();
    const python = '\n\tprint("π \\ 🙂")  \r\n\r\n';
    await insertLesson(editor, { python });

    expect((await api.get('/v1/lessons')).body.items[0].python).toBe(python);
  });

  test('excludes unpublished and deleted records', async () => {
    const { api, editor } = await startServerWithDatabase();
    await insertLesson(editor, { id: 'draft', published: false });
    await insertLesson(editor, { id: 'live' });
    await insertLesson(editor, { id: 'deleted', deleted: true });

    expect(getItemIds(await api.get('/v1/lessons'))).toEqual(['live']);
  });

  test('returns the content clock as maxUpdatedAt of an empty collection', async () => {
    const { api, editor } = await startServerWithDatabase();
    const category = await insertCategory(editor, { id: 'strings' });

    const { body } = await api.get('/v1/lessons');

    expect(body).toEqual({ items: [], maxUpdatedAt: category.updated_at.toISOString() });
  });
});

describe('delta sync', () => {
  test('returns only records changed strictly after since', async () => {
    const { api, editor } = await startServerWithDatabase();
    await insertLesson(editor, { id: 'first' });
    const second = await insertLesson(editor, { id: 'second' });
    await insertLesson(editor, { id: 'third' });
    await editor.query(`UPDATE lessons SET title = 'Edited' WHERE id = 'first'`);

    const response = await api.get('/v1/lessons').query({ since: second.updated_at });

    expect(getItemIds(response)).toEqual(['third', 'first']);
  });

  test('keeps maxUpdatedAt when nothing changed', async () => {
    const { api, editor } = await startServerWithDatabase();
    await insertLesson(editor);
    const { maxUpdatedAt } = (await api.get('/v1/lessons')).body;

    const { body } = await api.get('/v1/lessons').query({ since: maxUpdatedAt });

    expect(body).toEqual({ items: [], maxUpdatedAt });
  });

  test.each([
    ['lessons', { published: false, deleted: false }],
    ['lessons', { published: true, deleted: true }],
    ['categories', { published: false, deleted: false }],
    ['categories', { published: true, deleted: true }],
  ])('reduces %s with %o to tombstones', async (table, flags) => {
    const { api, editor } = await startServerWithDatabase();
    await insertLesson(editor);
    const { rows } = await editor.query(
      `UPDATE ${table} SET published = $1, deleted = $2 RETURNING id`,
      [flags.published, flags.deleted]
    );

    const { body } = await api.get(`/v1/${table}`).query({ since: EPOCH });

    expect(body.items).toEqual([{ id: rows[0].id, ...flags, updatedAt: body.maxUpdatedAt }]);
  });

  test('reads every notation of one instant alike', async () => {
    const { api, editor } = await startServerWithDatabase();
    await editor.query(`UPDATE content_clock SET updated_at = '2999-05-01T09:59:59.999Z'`);
    await insertLesson(editor, { id: 'at-since' });
    await insertLesson(editor, { id: 'after-since' });

    for (const since of [
      '2999-05-01T10:00:00Z',
      '2999-05-01T10:00:00.000999Z',
      '2999-05-01T05:00:00-05:00',
      '2999-05-01T12:00:00%2B02:00',
      '2999-05-01T12:00:00+02:00',
    ]) {
      expect(getItemIds(await api.get(`/v1/lessons?since=${since}`))).toEqual(['after-since']);
    }
  });
});

describe('Catalog-Checksum', () => {
  test('is the count and timestamp sum of live records, whatever since is', async () => {
    const { api, editor } = await startServerWithDatabase();
    await insertLesson(editor, { id: 'draft', published: false });
    await insertLesson(editor, { id: 'deleted', deleted: true });
    const first = await insertLesson(editor, { id: 'first' });
    const second = await insertLesson(editor, { id: 'second' });
    const expectedSum = (first.updated_at.getTime() + second.updated_at.getTime()) % 2 ** 32;

    for (const query of [{}, { since: EPOCH }, { since: second.updated_at }]) {
      await api.get('/v1/lessons').query(query).expect('Catalog-Checksum', `2-${expectedSum}`);
    }
  });

  test('is 0-0 for an empty collection', async () => {
    const { api } = await startServerWithDatabase();

    await api.get('/v1/lessons').expect('Catalog-Checksum', '0-0');
  });

  test('is readable from any origin', async () => {
    const { api } = await startServerWithDatabase();

    await api
      .get('/v1/lessons')
      .set('Origin', 'http://localhost:8081')
      .expect('Access-Control-Allow-Origin', '*')
      .expect('Access-Control-Expose-Headers', 'Catalog-Checksum');
  });
});
