import { expect } from '@playwright/test';
import { bookmarkStore, toggleBookmark } from '@/features/bookmarks/bookmarkStore';
import { loadStoredData } from '@/features/launch/loadStoredData';
import { noteStore, setNoteText } from '@/features/notes/noteStore';
import { syncCatalog, type SyncOptions } from '@/features/sync/syncCatalog';
import { createHttpContentApi } from '@/lib/api/httpContentApi';
import { createLesson } from '@test/factories';
import { createMemoryStorage } from '@test/memoryStorage';
import { test as baseTest } from '../support/fixtures';
import { seedCatalog } from '../support/seedCatalog';
import { readDatabaseRecords, readStoredRecords } from './catalogRecords';

const test = baseTest.extend<{ device: SyncOptions }>({
  device: ({ server }, provide) =>
    provide({ contentApi: createHttpContentApi(server.url), storage: createMemoryStorage() }),
});

// The device syncs an insert, an edit and a deletion, all of which the restore then reverts.
test.beforeEach(async ({ database, device }) => {
  await seedCatalog(database);
  const backup = await database.createBackup();
  await database.insertLessons([createLesson({ id: 'shell-sort' })]);
  await database.query(`
    UPDATE categories SET name = 'Sorting' WHERE id = 'sorting';
    UPDATE lessons SET python = 'print(1)' WHERE id = 'bubble-sort';
    UPDATE lessons SET deleted = true WHERE id = 'heap-sort'`);

  await loadStoredData(device.storage);
  await syncCatalog(device);
  for (const lessonId of ['bubble-sort', 'shell-sort']) {
    toggleBookmark(lessonId);
    setNoteText(lessonId, `Note on ${lessonId}`);
  }
  await database.restoreBackup(backup);
});

test('one sync converges on the restored database', async ({ database, device }) => {
  await syncCatalog(device);

  expect(await readStoredRecords(device.storage)).toEqual(await readDatabaseRecords(database));
});

test('one sync converges when a later edit has moved the clock past the cursor', async ({
  database,
  device,
}) => {
  await database.query("UPDATE lessons SET title = 'Heapsort' WHERE id = 'heap-sort'");

  await syncCatalog(device);

  expect(await readStoredRecords(device.storage)).toEqual(await readDatabaseRecords(database));
});

test('only the first sync after the restore is a full sync', async ({ device }) => {
  expect(await syncCatalog(device)).toMatchObject({ isFullSync: true });
  expect(await syncCatalog(device)).toMatchObject({ isFullSync: false });
  expect(await syncCatalog(device)).toMatchObject({ isFullSync: false });
});

test('bookmarks and notes stay, including those of a lesson that the restore removed', async ({
  device,
}) => {
  await syncCatalog(device);
  await loadStoredData(device.storage);

  expect([...bookmarkStore.getState().records.keys()]).toEqual(['bubble-sort', 'shell-sort']);
  expect([...noteStore.getState().records.values()]).toMatchObject([
    { lessonId: 'bubble-sort', text: 'Note on bubble-sort' },
    { lessonId: 'shell-sort', text: 'Note on shell-sort' },
  ]);
});
