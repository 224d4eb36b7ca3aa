import { createLesson } from '@test/factories';
import { createMemoryStorage } from '@test/memoryStorage';
import { interceptWrites } from '@test/storageFaults';
import {
  createSyncedServices,
  getVisibleLessonIds,
  loadCatalogSnapshot,
} from '@test/storedCatalog';

import { syncCatalog } from './syncCatalog';

// More than one batch of bodies.
const LESSONS = Array.from({ length: 30 }, (_, index) => createLesson({ id: `lesson-${index}` }));

async function prepareFirstSync() {
  const { contentApi } = await createSyncedServices(LESSONS);
  return { contentApi, storage: createMemoryStorage() };
}

async function prepareDeltaSync() {
  const services = await createSyncedServices(LESSONS);
  services.contentApi.updateCategory('sorting', { name: 'Ordering' });
  services.contentApi.updateLesson('lesson-1', { title: 'Edited', python: 'pass' });
  services.contentApi.updateLesson('lesson-2', { deleted: true });
  services.contentApi.saveLesson(createLesson({ id: 'inserted' }));
  return services;
}

/** Syncs a copy of `storage`, and returns the state that a crash before each write would leave. */
async function recordCrashStates({ contentApi, storage }) {
  const finalStorage = createMemoryStorage(storage.entries);
  const crashStates = [];
  const recordingStorage = interceptWrites(finalStorage, () => {
    crashStates.push(createMemoryStorage(finalStorage.entries));
  });
  await syncCatalog({ contentApi, storage: recordingStorage });
  return { crashStates, finalStorage };
}

afterEach(() => jest.restoreAllMocks());

describe.each([
  ['first', prepareFirstSync, 31],
  ['delta', prepareDeltaSync, 5],
])('a %s sync that is interrupted at any write', (_name, prepareSync, expectedWriteCount) => {
  test('leaves exactly the old or the new catalog', async () => {
    const services = await prepareSync();
    const { crashStates, finalStorage } = await recordCrashStates(services);
    const oldCatalog = await loadCatalogSnapshot(services.storage);
    const newCatalog = await loadCatalogSnapshot(finalStorage);

    expect(crashStates).toHaveLength(expectedWriteCount);
    for (const storage of crashStates) {
      expect([oldCatalog, newCatalog]).toContainEqual(await loadCatalogSnapshot(storage));
    }
  });

  test('is completed by the next sync', async () => {
    const services = await prepareSync();
    const { crashStates, finalStorage } = await recordCrashStates(services);
    const expectedCatalog = await loadCatalogSnapshot(finalStorage);

    expect(expectedCatalog.bodies).not.toContain(null);
    for (const storage of crashStates) {
      await syncCatalog({ contentApi: services.contentApi, storage });
      expect(await loadCatalogSnapshot(storage)).toEqual(expectedCatalog);
      expect(new Set(storage.entries.keys())).toEqual(new Set(finalStorage.entries.keys()));
    }
  });
});

test('a full disk fails the sync and keeps the published catalog', async () => {
  const services = await createSyncedServices();
  services.contentApi.updateLesson('bubble-sort', { deleted: true });
  services.storage.faults.isDiskFull = true;

  await expect(syncCatalog(services)).rejects.toThrow('Disk is full');

  expect(getVisibleLessonIds()).toEqual(['bubble-sort']);
});

test('a failure to remove unreferenced bodies does not fail the sync', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const services = await createSyncedServices();
  services.contentApi.updateLesson('bubble-sort', { deleted: true });
  jest.spyOn(services.storage, 'multiRemove').mockRejectedValue(new Error('I/O error'));

  await syncCatalog(services);

  expect(getVisibleLessonIds()).toEqual([]);
});
