import { loadStoredData } from '@/features/launch/loadStoredData';
import { readHookResult } from '@test/readHookResult';
import { flushPromises } from '@test/storageFaults';
import { createSyncedServices } from '@test/storedCatalog';

import { recordLessonView, useHistory } from './historyStore';

const getViewedIds = () => readHookResult(useHistory).map(entry => entry.lessonId);

let services;

beforeEach(async () => {
  services = await createSyncedServices();
});

test('viewing a lesson again moves its entry to the front', () => {
  ['stack', 'queue', 'stack'].forEach(recordLessonView);

  expect(getViewedIds()).toEqual(['stack', 'queue']);
});

test('only the 50 newest entries are stored', async () => {
  const lessonIds = Array.from({ length: 53 }, (_, index) => `lesson-${index}`);
  for (const lessonId of lessonIds) {
    recordLessonView(lessonId);
    await flushPromises();
  }

  await loadStoredData(services.storage);

  expect(getViewedIds()).toEqual(lessonIds.slice(3).reverse());
  expect(services.storage.entries.has('personal:history:lesson-2')).toBe(false);
});
