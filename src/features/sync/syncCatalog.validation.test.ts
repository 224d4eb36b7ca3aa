import { getCatalog } from '@/features/catalog/catalogStore';
import { createCategory, createLesson, createQuestion } from '@test/factories';
import {
  createSyncedServices,
  getVisibleLessonIds,
  loadCatalogSnapshot,
} from '@test/storedCatalog';

import { syncCatalog } from './syncCatalog';

async function syncLesson(overrides) {
  const { storage } = await createSyncedServices([createLesson(overrides)]);
  const { lessons, bodies } = await loadCatalogSnapshot(storage);
  return { ...lessons[0], ...bodies[0] };
}

async function syncRawLessonItems(items) {
  const services = await createSyncedServices([]);
  services.contentApi.fetchLessons = async () => ({ items, maxUpdatedAt: '2024-05-01T10:00:00Z' });
  await syncCatalog(services);
}

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});
afterEach(() => jest.restoreAllMocks());

test.each([
  ['algorithm', undefined],
  ['algorithm', null],
  ['python', undefined],
  ['python', null],
  ['title', 42],
  ['order', 'first'],
])('skips and logs a lesson whose %s is %p', async (field, value) => {
  await createSyncedServices([createLesson({ id: 'invalid', [field]: value }), createLesson()]);

  expect(getVisibleLessonIds()).toEqual(['bubble-sort']);
  expect(console.warn).toHaveBeenCalledWith(expect.stringContaining(`"invalid". ${field}:`));
});

test.each([[null], ['text'], [{}], [{ id: 'invalid', updatedAt: 'yesterday' }]])(
  'skips the item %j among valid lessons',
  async item => {
    await syncRawLessonItems([createLesson({ id: 'a' }), item, createLesson({ id: 'b' })]);

    expect(getVisibleLessonIds()).toEqual(['a', 'b']);
  }
);

test('does not store a complete record that is marked as unpublished', async () => {
  await syncRawLessonItems([createLesson({ published: false })]);

  expect(getVisibleLessonIds()).toEqual([]);
});

test('skips a malformed category among valid ones', async () => {
  await createSyncedServices([], [createCategory({ id: 'invalid', name: null }), createCategory()]);

  expect([...getCatalog().categoriesById.keys()]).toEqual(['sorting']);
});

test('removes a lesson whose new revision is malformed, as a fresh install would', async () => {
  const services = await createSyncedServices();
  services.contentApi.updateLesson('bubble-sort', { python: null });

  await syncCatalog(services);

  expect(getVisibleLessonIds()).toEqual([]);
});

test('keeps a lesson with an empty view', async () => {
  expect(await syncLesson({ python: '' })).toMatchObject({ python: '' });
});

test.each(['expert', null, undefined])('treats the difficulty %p as medium', async difficulty => {
  expect(await syncLesson({ difficulty })).toMatchObject({ difficulty: 'medium' });
});

test('stores the optional fields', async () => {
  const optionalFields = {
    explanationMd: '## The idea',
    videoId: 'xli_FI7CuzA',
    timeComplexity: 'O(n²)',
    spaceComplexity: 'O(1)',
    questions: [createQuestion()],
  };

  expect(await syncLesson(optionalFields)).toMatchObject(optionalFields);
});

test.each([
  ['explanationMd', null],
  ['timeComplexity', ' '],
  ['videoId', "');alert(1);//"],
])('omits the %s %p and keeps its lesson', async (field, value) => {
  const lesson = await syncLesson({ [field]: value });

  expect(lesson.python).toBe(createLesson().python);
  expect(lesson).not.toHaveProperty(field);
});

test.each(['tags', 'relatedIds', 'questions'])('treats absent %s as empty', async field => {
  expect(await syncLesson({ [field]: undefined })).toHaveProperty(field, []);
});

test.each([
  ['is null', null],
  ['has no prompt', createQuestion({ prompt: undefined })],
  ['has no incorrect answers', createQuestion({ incorrectAnswers: [] })],
])('skips a question that %s and keeps the others', async (_description, question) => {
  const lesson = await syncLesson({ questions: [question, createQuestion()] });

  expect(lesson.questions).toEqual([createQuestion()]);
});

test('ignores a field added by a later server version', async () => {
  expect(await syncLesson({ javascript: 'let x;' })).toEqual(await syncLesson({}));
});
