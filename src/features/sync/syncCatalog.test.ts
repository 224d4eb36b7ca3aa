import { readCatalogIndex } from '@/features/catalog/catalogStorage';
import { getCatalog } from '@/features/catalog/catalogStore';
import { createCategory, createLesson } from '@test/factories';
import { createMemoryStorage } from '@test/memoryStorage';
import {
  createSyncedServices,
  getVisibleLessonIds,
  loadCatalogSnapshot,
} from '@test/storedCatalog';

import { syncCatalog } from './syncCatalog';

describe('a full sync', () => {
  test('omits since', async () => {
    const { contentApi } = await createSyncedServices();
    const fetchLessons = jest.spyOn(contentApi, 'fetchLessons');

    await syncCatalog({ contentApi, storage: createMemoryStorage() });

    expect(fetchLessons.mock.calls.map(([request]) => request.since)).toEqual([undefined]);
  });

  test('stores both views byte for byte', async () => {
    const views = { algorithm: '\tx ← "😀"\r\n\r\n', python: 'x = "\\n"  \n\n' };
    const { storage } = await createSyncedServices([createLesson(views)]);

    expect((await loadCatalogSnapshot(storage)).bodies).toMatchObject([views]);
  });

  test('sorts lessons by category order, difficulty rank and order', async () => {
    await createSyncedServices(
      [
        createLesson({ id: 'hard', difficulty: 'hard', order: 1 }),
        createLesson({ id: 'medium', difficulty: 'medium', order: 2 }),
        createLesson({ id: 'easy-10', order: 10 }),
        createLesson({ id: 'easy-9', order: 9 }),
        createLesson({ id: 'palindrome', categoryId: 'strings', difficulty: 'hard' }),
      ],
      [createCategory({ order: 2 }), createCategory({ id: 'strings', order: 1 })]
    );

    expect(getVisibleLessonIds()).toEqual(['palindrome', 'easy-9', 'easy-10', 'medium', 'hard']);
  });

  test('of a server with no content counts as downloaded', async () => {
    const { storage } = await createSyncedServices([], []);

    expect(await loadCatalogSnapshot(storage)).toMatchObject({ isDownloaded: true, lessons: [] });
  });

  test('reports the number of lessons stored so far', async () => {
    const lessons = Array.from({ length: 60 }, (_, index) => createLesson({ id: `id-${index}` }));
    const { contentApi } = await createSyncedServices(lessons);
    const onProgress = jest.fn();

    await syncCatalog({ contentApi, storage: createMemoryStorage(), onProgress });

    expect(onProgress.mock.calls.flat()).toEqual(
      [25, 50, 60].map(storedCount => ({ storedCount, totalCount: 60 }))
    );
  });
});

describe('the cursor', () => {
  test('is the maxUpdatedAt of the previous response, not device time', async () => {
    const updatedAt = '2024-06-02T08:30:00.123Z';
    const services = await createSyncedServices([createLesson({ updatedAt })]);
    const fetchLessons = jest.spyOn(services.contentApi, 'fetchLessons');

    await syncCatalog(services);

    expect(fetchLessons.mock.calls.map(([request]) => request.since)).toEqual([updatedAt]);
  });

  test.each([
    ['2024-05-01T10:00:00Z', '2024-05-01T10:00:00.500Z'],
    ['2024-05-01T10:00:00.500Z', '2024-05-01T10:00:00Z'],
  ])('is the earlier of %s and %s', async (categoryTimestamp, lessonTimestamp) => {
    const storage = createMemoryStorage();
    const contentApi = {
      fetchCategories: async () => ({ items: [], maxUpdatedAt: categoryTimestamp }),
      fetchLessons: async () => ({ items: [], maxUpdatedAt: lessonTimestamp }),
    };

    await syncCatalog({ contentApi, storage });

    expect((await readCatalogIndex(storage)).lastSyncAt).toBe('2024-05-01T10:00:00Z');
  });
});

describe('a delta sync', () => {
  test('adds a lesson at its sorted position', async () => {
    const services = await createSyncedServices([createLesson({ order: 2 })]);
    services.contentApi.saveLesson(createLesson({ id: 'linear-search', order: 1 }));

    expect(await syncCatalog(services)).toMatchObject({ isFullSync: false });
    expect(getVisibleLessonIds()).toEqual(['linear-search', 'bubble-sort']);
  });

  test('does not move an edited lesson among lessons with the same order', async () => {
    const services = await createSyncedServices(['a', 'b', 'c'].map(id => createLesson({ id })));
    services.contentApi.updateLesson('b', { title: 'Edited' });

    await syncCatalog(services);

    expect(getVisibleLessonIds()).toEqual(['a', 'b', 'c']);
  });

  test('replaces an edited lesson', async () => {
    const services = await createSyncedServices();
    services.contentApi.updateLesson('bubble-sort', { title: 'Exchange sort', python: 'pass' });

    await syncCatalog(services);

    expect(await loadCatalogSnapshot(services.storage)).toMatchObject({
      lessons: [{ title: 'Exchange sort' }],
      bodies: [{ python: 'pass' }],
    });
  });

  test('publishes an edited category', async () => {
    const services = await createSyncedServices();
    services.contentApi.updateCategory('sorting', { name: 'Ordering' });

    await syncCatalog(services);

    expect(getCatalog().categoriesById.get('sorting').name).toBe('Ordering');
  });

  test.each([{ deleted: true }, { published: false }])(
    'removes a lesson with %j',
    async changes => {
      const services = await createSyncedServices();
      services.contentApi.updateLesson('bubble-sort', changes);

      expect(await syncCatalog(services)).toMatchObject({ isFullSync: false });
      expect(getVisibleLessonIds()).toEqual([]);
      expect(await services.storage.getAllKeys()).toEqual(['catalog:index']);
    }
  );

  test('hides the lessons of a removed category', async () => {
    const services = await createSyncedServices();
    services.contentApi.updateCategory('sorting', { deleted: true });

    await syncCatalog(services);

    expect(getCatalog()).toMatchObject({ categories: [], lessons: [] });
    expect(getCatalog().lessonsById.size).toBe(0);
  });

  test('reveals a stored lesson when its category arrives', async () => {
    const services = await createSyncedServices([createLesson()], []);
    expect(getVisibleLessonIds()).toEqual([]);
    services.contentApi.saveCategory(createCategory());

    expect(await syncCatalog(services)).toMatchObject({ isFullSync: false });
    expect(getVisibleLessonIds()).toEqual(['bubble-sort']);
  });

  test('keeps the identity of the catalog when it is empty', async () => {
    const services = await createSyncedServices();
    const previousCatalog = getCatalog();

    await syncCatalog(services);

    expect(getCatalog()).toBe(previousCatalog);
  });
});
