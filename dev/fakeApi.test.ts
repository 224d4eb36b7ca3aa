import { readFileSync } from 'node:fs';
import { parse as parseYaml } from 'yaml';

import { createFakeApi } from './fakeApi';

afterEach(() => jest.useRealTimers());

test('the default categories equal content/categories.yaml', async () => {
  const yamlText = readFileSync(require.resolve('../content/categories.yaml'), 'utf8');

  expect((await createFakeApi().fetchCategories()).items).toMatchObject(parseYaml(yamlText));
});

test('a full response omits an unpublished lesson', async () => {
  const api = createFakeApi();
  api.updateLesson('bubble-sort', { published: false });

  const { items } = await api.fetchLessons();

  expect(items.map(lesson => lesson.id)).toEqual(['for-loop', 'binary-search', 'factorial']);
});

test('a delta holds a tombstone for an unpublished lesson', async () => {
  const api = createFakeApi();
  const { maxUpdatedAt: since } = await api.fetchLessons();
  api.updateLesson('bubble-sort', { published: false });

  const { items, maxUpdatedAt } = await api.fetchLessons({ since });

  expect(items).toEqual([
    { id: 'bubble-sort', published: false, deleted: false, updatedAt: maxUpdatedAt },
  ]);
});

test('a response arrives after the configured delay', async () => {
  jest.useFakeTimers();
  const api = createFakeApi();
  const onResponse = jest.fn();
  api.setDelay(1000);
  api.fetchLessons().then(onResponse);

  await jest.advanceTimersByTimeAsync(999);
  expect(onResponse).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onResponse).toHaveBeenCalled();
});

test('updating an unknown lesson throws', () => {
  expect(() => createFakeApi().updateLesson('absent', {})).toThrow('received "absent"');
});
