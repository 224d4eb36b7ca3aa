import { toggleBookmark } from '@/features/bookmarks/bookmarkStore';
import { recordLessonView } from '@/features/history/historyStore';
import { recordSearch } from '@/features/history/recentSearchStore';
import { setNoteText } from '@/features/notes/noteStore';
import { setPreference } from '@/features/preferences/preferencesStore';
import { completeLesson } from '@/features/progress/progressStore';
import { flushPromises } from '@test/storageFaults';
import { createSyncedServices } from '@test/storedCatalog';

import { subscribeToWriteFailures } from './writeFailures';

let listener;
let unsubscribe;

beforeEach(async () => {
  const { storage } = await createSyncedServices();
  storage.faults.isDiskFull = true;
  listener = jest.fn();
  unsubscribe = subscribeToWriteFailures(listener);
});

afterEach(() => unsubscribe());

test.each([
  ['bookmark', 1, () => toggleBookmark('stack')],
  ['completion', 1, () => completeLesson('stack')],
  ['setting', 1, () => setPreference('theme', 'dark')],
  ['history entry', 0, () => recordLessonView('stack')],
  ['recent search', 0, () => recordSearch('stack')],
  ['note', 0, () => setNoteText('stack', 'Last in, first out')],
])('a failure to save a %s is reported %i time(s)', async (_name, expectedCount, saveRecord) => {
  saveRecord();
  await flushPromises();

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

test('an unsubscribed listener is not called', async () => {
  unsubscribe();

  toggleBookmark('stack');
  await flushPromises();

  expect(listener).not.toHaveBeenCalled();
});
