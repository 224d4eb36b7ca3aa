import { loadStoredData } from '@/features/launch/loadStoredData';
import { createLesson } from '@test/factories';
import { createSyncedServices, getVisibleLessonIds } from '@test/storedCatalog';

import { syncCatalog } from './syncCatalog';
import { runExclusiveSync, useSyncStore } from './syncStore';

const FIRST_SYNC_TIME = Date.UTC(2026, 0, 1);

let services;

function startSync() {
  return runExclusiveSync(options => syncCatalog({ ...services, ...options }));
}

beforeEach(async () => {
  jest.useFakeTimers({ now: FIRST_SYNC_TIME });
  services = await createSyncedServices();
  jest.advanceTimersByTime(60_000);
  await loadStoredData(services.storage);
});

afterEach(() => jest.useRealTimers());

test('launch restores the device time of the last successful sync', () => {
  expect(useSyncStore.getState().lastSyncSuccessAt).toBe(FIRST_SYNC_TIME);
});

test('a successful sync goes through syncing to idle', async () => {
  services.contentApi.saveLesson(createLesson({ id: 'heap-sort' }));
  const states = [];
  const unsubscribe = useSyncStore.subscribe(state => states.push(state));

  expect(await startSync()).toBe(true);
  unsubscribe();

  expect(states).toMatchObject([
    { status: 'syncing', progress: null },
    { status: 'syncing', progress: { storedCount: 1, totalCount: 1 } },
    { status: 'idle', progress: null, lastSyncSuccessAt: FIRST_SYNC_TIME + 60_000 },
  ]);
});

test('a failed sync resolves with false and sets the error', async () => {
  services.contentApi.setErrorStatus(500);

  expect(await startSync()).toBe(false);
  expect(useSyncStore.getState()).toMatchObject({
    status: 'error',
    lastError: expect.stringContaining('500'),
    lastSyncSuccessAt: FIRST_SYNC_TIME,
  });
});

test('lastError remains until a sync succeeds', async () => {
  services.contentApi.setUnreachable(true);
  await startSync();
  services.contentApi.setUnreachable(false);

  const result = startSync();
  expect(useSyncStore.getState().lastError).toContain('Network Error');
  await result;

  expect(useSyncStore.getState().lastError).toBeNull();
});

test('a call during a sync joins it', async () => {
  const fetchLessons = jest.spyOn(services.contentApi, 'fetchLessons');

  expect(await Promise.all([startSync(), startSync()])).toEqual([true, true]);
  expect(fetchLessons).toHaveBeenCalledTimes(1);
});

test.each([
  ['downloading', ({ contentApi }) => contentApi.setDelay(1000)],
  ['storing', ({ storage }) => Object.assign(storage.faults, { writeDelayMs: 1000 })],
])('a restart cancels a sync that is %s', async (_phase, delayPhase) => {
  services.contentApi.saveLesson(createLesson({ id: 'heap-sort' }));
  delayPhase(services);
  const result = startSync();
  await jest.advanceTimersByTimeAsync(500);

  await loadStoredData(services.storage);
  await jest.runAllTimersAsync();

  expect(await result).toBe(false);
  expect(useSyncStore.getState()).toMatchObject({ status: 'idle', progress: null });
  expect(getVisibleLessonIds()).toEqual(['bubble-sort']);
});
