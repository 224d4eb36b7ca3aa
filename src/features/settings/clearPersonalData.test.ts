import { toggleBookmark, useIsBookmarked } from '@/features/bookmarks/bookmarkStore';
import { recordLessonView } from '@/features/history/historyStore';
import { recordSearch } from '@/features/history/recentSearchStore';
import { loadStoredData } from '@/features/launch/loadStoredData';
import { retryNoteSave, setNoteText, useNote } from '@/features/notes/noteStore';
import { setPreference } from '@/features/preferences/preferencesStore';
import { completeLesson } from '@/features/progress/progressStore';
import { readHookResult } from '@test/readHookResult';
import { createSyncedServices } from '@test/storedCatalog';

import { clearPersonalData } from './clearPersonalData';
import { PERSONAL_STORES } from './personalStores';

let storage;
let nonPersonalEntries;

beforeEach(async () => {
  jest.useFakeTimers();
  ({ storage } = await createSyncedServices());
  setPreference('theme', 'dark');
  await jest.runAllTimersAsync();
  nonPersonalEntries = new Map(storage.entries);

  toggleBookmark('stack');
  setNoteText('stack', 'LIFO');
  recordLessonView('stack');
  recordSearch('stack');
  completeLesson('stack');
  await jest.runAllTimersAsync();
});

afterEach(() => jest.useRealTimers());

test('leaves only the catalog and the settings in storage', async () => {
  await clearPersonalData();

  expect(storage.entries).toEqual(nonPersonalEntries);
});

test('empties every personal store', async () => {
  await clearPersonalData();

  expect(PERSONAL_STORES.map(store => store.getState().records.size)).toEqual([0, 0, 0, 0, 0]);
});

test('deletes corrupt records and their backups', async () => {
  storage.entries.set('personal:bookmark:queue', 'corrupt');
  storage.entries.set('personal:note:queue', 'corrupt');
  await loadStoredData(storage);
  setNoteText('queue', 'FIFO');
  await jest.runAllTimersAsync();

  await clearPersonalData();

  expect(storage.entries).toEqual(nonPersonalEntries);
});

test('a pending note save does not restore the note', async () => {
  storage.faults.writeDelayMs = 1000;
  setNoteText('queue', 'in flight');
  await jest.advanceTimersByTimeAsync(500);
  setNoteText('queue', 'queued');

  await Promise.all([clearPersonalData(), jest.runAllTimersAsync()]);

  expect(storage.entries).toEqual(nonPersonalEntries);
  expect(readHookResult(useNote, 'queue')).toEqual({ text: '', saveStatus: 'saved' });
});

test('retrying an earlier failed save does not restore the note', async () => {
  storage.faults.isDiskFull = true;
  setNoteText('queue', 'FIFO');
  await jest.runAllTimersAsync();
  storage.faults.isDiskFull = false;

  await clearPersonalData();
  retryNoteSave('queue');
  await jest.runAllTimersAsync();

  expect(storage.entries).toEqual(nonPersonalEntries);
});

test('rejects and keeps showing the data when storage fails', async () => {
  jest.spyOn(storage, 'multiRemove').mockRejectedValue(new Error('I/O error'));

  await expect(clearPersonalData()).rejects.toThrow('I/O error');

  expect(readHookResult(useIsBookmarked, 'stack')).toBe(true);
});
