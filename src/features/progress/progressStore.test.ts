import { loadStoredData } from '@/features/launch/loadStoredData';
import { syncCatalog } from '@/features/sync/syncCatalog';
import { readHookResult } from '@test/readHookResult';
import { flushPromises } from '@test/storageFaults';
import { createSyncedServices } from '@test/storedCatalog';

import {
  completeLesson,
  resetLesson,
  useCompletedLessonIds,
  useIsLessonComplete,
} from './progressStore';

let services;

beforeEach(async () => {
  services = await createSyncedServices();
});

test('a completed lesson is complete after a restart', async () => {
  completeLesson('stack');
  await flushPromises();

  await loadStoredData(services.storage);

  expect(readHookResult(useIsLessonComplete, 'stack')).toBe(true);
});

test('resetting a lesson affects only that lesson', () => {
  ['stack', 'queue'].forEach(completeLesson);

  resetLesson('stack');

  expect([...readHookResult(useCompletedLessonIds)]).toEqual(['queue']);
});

test('a completion remains stored when its lesson is deleted', async () => {
  completeLesson('bubble-sort');
  services.contentApi.updateLesson('bubble-sort', { deleted: true });

  await syncCatalog(services);

  await loadStoredData(services.storage);
  expect([...readHookResult(useCompletedLessonIds)]).toEqual(['bubble-sort']);
});
