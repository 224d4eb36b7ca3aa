import { loadStoredData } from '@/features/launch/loadStoredData';
import { syncCatalog } from '@/features/sync/syncCatalog';
import { readHookResult } from '@test/readHookResult';
import { flushPromises } from '@test/storageFaults';
import { createSyncedServices } from '@test/storedCatalog';

import {
  removeBookmark,
  restoreBookmark,
  toggleBookmark,
  useBookmarks,
  useIsBookmarked,
} from './bookmarkStore';

const getBookmarkedIds = () => readHookResult(useBookmarks).map(bookmark => bookmark.lessonId);

let services;

beforeEach(async () => {
  services = await createSyncedServices();
});

afterEach(() => jest.restoreAllMocks());

test('toggling takes effect synchronously', () => {
  toggleBookmark('stack');
  expect(readHookResult(useIsBookmarked, 'stack')).toBe(true);

  toggleBookmark('stack');
  expect(readHookResult(useIsBookmarked, 'stack')).toBe(false);
});

test('bookmarks are newest first after a restart', async () => {
  ['queue', 'trie', 'stack'].forEach(toggleBookmark);
  await flushPromises();

  await loadStoredData(services.storage);

  expect(getBookmarkedIds()).toEqual(['stack', 'trie', 'queue']);
});

test('a new bookmark is first after the device clock is set back', () => {
  toggleBookmark('queue');
  jest.spyOn(Date, 'now').mockReturnValue(0);

  toggleBookmark('stack');

  expect(getBookmarkedIds()).toEqual(['stack', 'queue']);
});

test('removing the first of 30 bookmarks removes exactly one', async () => {
  Array.from({ length: 30 }, (_, index) => `lesson-${index}`).forEach(toggleBookmark);
  const [firstId, ...remainingIds] = getBookmarkedIds();
  await flushPromises();

  removeBookmark(firstId);
  await flushPromises();

  await loadStoredData(services.storage);
  expect(getBookmarkedIds()).toEqual(remainingIds);
});

test('a restored bookmark returns to its position', () => {
  ['queue', 'trie', 'stack'].forEach(toggleBookmark);
  const bookmark = readHookResult(useBookmarks)[1];
  removeBookmark(bookmark.lessonId);

  restoreBookmark(bookmark);

  expect(getBookmarkedIds()).toEqual(['stack', 'trie', 'queue']);
});

test('a bookmark remains stored when its lesson is unpublished', async () => {
  toggleBookmark('bubble-sort');
  services.contentApi.updateLesson('bubble-sort', { published: false });

  await syncCatalog(services);

  await loadStoredData(services.storage);
  expect(getBookmarkedIds()).toEqual(['bubble-sort']);
});
