import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { EPOCH } from './support/fixtures.js';
import { getItemIds, startServerWithDatabase } from './support/server.js';

const markdown = readFileSync(new URL('../../docs/content-editing.md', import.meta.url), 'utf8');

const sections = markdown
  .split(/^## /m)
  .map(text => ({
    heading: text.split(/\r?\n/, 1)[0],
    sql: [...text.matchAll(/```sql(.*?)```/gs)].map(match => match[1]).join(''),
  }))
  .filter(section => section.sql !== '');

async function runExamplesThrough(lastHeading: string) {
  const { api, editor } = await startServerWithDatabase();
  const lastIndex = sections.findIndex(section => section.heading === lastHeading);
  for (const section of sections.slice(0, lastIndex + 1)) await editor.query(section.sql);
  return api;
}

const EXPECTED_LESSON_BY_HEADING = {
  Add: { published: false, deleted: false },
  Publish: { published: true, title: 'Area of a rectangle' },
  Change: { timeComplexity: 'O(1)', questions: [{ correctAnswer: 'It is four times as large' }] },
  Unpublish: { published: false, deleted: false },
  Delete: { deleted: true },
};

test('every section with SQL has an expected result', () => {
  expect(sections.map(section => section.heading)).toEqual(Object.keys(EXPECTED_LESSON_BY_HEADING));
});

test('the Add example publishes its category', async () => {
  const api = await runExamplesThrough('Add');

  expect(getItemIds(await api.get('/v1/categories'))).toContain('geometry');
});

test.each(Object.entries(EXPECTED_LESSON_BY_HEADING))(
  'the %s example reaches a delta sync',
  async (heading, expectedLesson) => {
    const api = await runExamplesThrough(heading);

    const { body } = await api.get('/v1/lessons').query({ since: EPOCH });

    expect(body.items).toMatchObject([{ id: 'rectangle-area', ...expectedLesson }]);
  }
);
