import { bookmarkStore, toggleBookmark } from '@/features/bookmarks/bookmarkStore';
import { CATALOG_INDEX_KEY } from '@/features/catalog/catalogStorage';
import { getCatalog } from '@/features/catalog/catalogStore';
import { loadStoredData } from '@/features/launch/loadStoredData';
import { noteStore, setNoteText } from '@/features/notes/noteStore';
import { createLesson } from '@test/factories';
import { createMemoryStorage } from '@test/memoryStorage';
import {
  createSyncedServices,
  getVisibleLessonIds,
  loadCatalogSnapshot,
} from '@test/storedCatalog';

import { syncCatalog } from './syncCatalog';

function transformLessonPages(contentApi, transformPage) {
  return {
    ...contentApi,
    fetchLessons: async request => transformPage(await contentApi.fetchLessons(request)),
  };
}

/** Syncs an edit, then returns the same storage with a server that has lost the edit. */
async function restoreServerAfter(editContent) {
  const backup = await createSyncedServices();
  const expectedCatalog = await loadCatalogSnapshot(backup.storage);
  const { contentApi, storage } = await createSyncedServices();
  editContent(contentApi);
  await syncCatalog({ contentApi, storage });
  return { services: { contentApi: backup.contentApi, storage }, expectedCatalog };
}

const insertLesson = api => api.saveLesson(createLesson({ id: 'heap-sort' }));

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});
afterEach(() => jest.restoreAllMocks());

describe('after the server is restored from a backup', () => {
  test.each([
    ['an inserted lesson', insertLesson],
    ['an edited lesson', api => api.updateLesson('bubble-sort', { python: 'pass' })],
    ['a deleted lesson', api => api.updateLesson('bubble-sort', { deleted: true })],
    ['an edited category', api => api.updateCategory('sorting', { name: 'Ordering' })],
  ])('one sync reverts %s', async (_description, editContent) => {
    const { services, expectedCatalog } = await restoreServerAfter(editContent);

    await syncCatalog(services);

    expect(await loadCatalogSnapshot(services.storage)).toEqual(expectedCatalog);
  });

  test('only the first sync is a full one', async () => {
    const { services } = await restoreServerAfter(insertLesson);

    expect(await syncCatalog(services)).toMatchObject({ isFullSync: true });
    expect(await syncCatalog(services)).toMatchObject({ isFullSync: false });
  });

  test('bookmarks and notes remain', async () => {
    const { services } = await restoreServerAfter(insertLesson);
    toggleBookmark('heap-sort');
    setNoteText('heap-sort', 'Build the heap first');

    await syncCatalog(services);
    await loadStoredData(services.storage);

    expect(bookmarkStore.getState().records.has('heap-sort')).toBe(true);
    expect(noteStore.getState().records.get('heap-sort').text).toBe('Build the heap first');
  });

  test('a failed full sync leaves storage unchanged', async () => {
    const { contentApi, storage } = (await restoreServerAfter(insertLesson)).services;
    const expectedEntries = new Map(storage.entries);
    const failingApi = transformLessonPages(contentApi, deltaPage => {
      contentApi.setUnreachable(true);
      return deltaPage;
    });

    await expect(syncCatalog({ contentApi: failingApi, storage })).rejects.toThrow('Network Error');

    expect(storage.entries).toEqual(expectedEntries);
  });
});

describe('no full sync is repeated', () => {
  test.each([
    ['has no checksum', page => ({ ...page, checksum: undefined })],
    ['has a checksum that never matches', page => ({ ...page, checksum: '7-7' })],
  ])('when the response %s', async (_description, transformPage) => {
    const { contentApi } = await createSyncedServices();
    const services = {
      contentApi: transformLessonPages(contentApi, transformPage),
      storage: createMemoryStorage(),
    };
    await syncCatalog(services);

    expect(await syncCatalog(services)).toMatchObject({ isFullSync: false });
  });

  test('when a skipped lesson is edited', async () => {
    const services = await createSyncedServices([createLesson({ python: null })]);
    services.contentApi.updateLesson('bubble-sort', { title: 'Exchange sort' });

    expect(await syncCatalog(services)).toMatchObject({ isFullSync: false });
  });

  test('when the checksum counts a record that has no usable id', async () => {
    const services = await createSyncedServices([createLesson({ id: '' }), createLesson()]);
    services.contentApi.updateLesson('bubble-sort', { title: 'Exchange sort' });

    expect(await syncCatalog(services)).toMatchObject({ isFullSync: false });
  });
});

describe('a corrupt index', () => {
  test.each([
    ['truncated JSON', text => text.slice(0, -10)],
    ['a field of the wrong type', text => text.replace('"tags":[]', '"tags":null')],
    ['an invalid cursor', text => text.replace('"lastSyncAt":"', '"lastSyncAt":"x')],
  ])('with %s is downloaded again', async (_description, corruptText) => {
    const services = await createSyncedServices();
    const { entries } = services.storage;
    entries.set(CATALOG_INDEX_KEY, corruptText(entries.get(CATALOG_INDEX_KEY)));
    await loadStoredData(services.storage);
    expect(getCatalog().isDownloaded).toBe(false);

    await syncCatalog(services);

    expect(getVisibleLessonIds()).toEqual(['bubble-sort']);
  });
});
