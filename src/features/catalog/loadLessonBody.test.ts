import { loadStoredData } from '@/features/launch/loadStoredData';
import { syncCatalog } from '@/features/sync/syncCatalog';
import { createLesson } from '@test/factories';
import { createSyncedServices } from '@test/storedCatalog';

import { getLessonBodyKey } from './catalogStorage';
import { loadLessonBody } from './loadLessonBody';

const LESSON = createLesson();
const BODY_KEY = getLessonBodyKey(LESSON);

let services;

function expectLoadToFail() {
  return expect(loadLessonBody(services.storage, LESSON)).rejects.toThrow('"bubble-sort"');
}

beforeEach(async () => {
  services = await createSyncedServices([LESSON]);
});

afterEach(() => jest.useRealTimers());

test.each([
  ['absent', entries => entries.delete(BODY_KEY)],
  ['corrupt', entries => entries.set(BODY_KEY, '{"formatVersion":1,"value":{}}')],
])('a body that is %s is replaced by the sync after a restart', async (_name, corruptBody) => {
  corruptBody(services.storage.entries);
  await expectLoadToFail();

  await loadStoredData(services.storage);
  await syncCatalog(services);

  expect(await loadLessonBody(services.storage, LESSON)).toMatchObject({ python: LESSON.python });
});

test('an unreadable body is replaced by a sync that is already in flight', async () => {
  jest.useFakeTimers();
  services.storage.entries.delete(BODY_KEY);
  services.contentApi.setDelay(1000);
  const result = syncCatalog(services);
  await jest.advanceTimersByTimeAsync(500);

  await expectLoadToFail();
  await Promise.all([result, jest.runAllTimersAsync()]);

  expect(await loadLessonBody(services.storage, LESSON)).toMatchObject({ python: LESSON.python });
});

test('an unreadable body causes exactly one full sync', async () => {
  services.storage.faults.unreadableKeys = [BODY_KEY];
  await expectLoadToFail();

  expect(await syncCatalog(services)).toMatchObject({ isFullSync: true });
  expect(await syncCatalog(services)).toMatchObject({ isFullSync: false });
});

test('a read of a superseded revision does not cause a full sync', async () => {
  services.contentApi.updateLesson(LESSON.id, { python: 'pass' });
  await syncCatalog(services);

  await expectLoadToFail();

  expect(await syncCatalog(services)).toMatchObject({ isFullSync: false });
});
