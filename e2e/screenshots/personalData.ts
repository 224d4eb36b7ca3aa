import type { Page } from '@playwright/test';
import { serializeStoredValue } from '@/lib/storage/storedValue';

const VIEWED_IDS = ['binary-search', 'merge-sort', 'factorial', 'dijkstra', 'stack'];
const BOOKMARKED_IDS = [
  ...VIEWED_IDS,
  'bubble-sort',
  'longest-common-subsequence',
  'read-text-file',
  'while-loop',
];
const COMPLETED_IDS = [
  'variables-and-assignment',
  'input-and-output',
  'if-else',
  'for-loop',
  'linear-search',
  'selection-sort',
  'stack',
];
const SEARCH_QUERIES = ['binary', 'linked list', 'bfs', 'recursion'];

/** Stores the history, bookmarks, progress and searches of a returning learner before launch. */
export async function seedPersonalData(page: Page): Promise<void> {
  const entries: Record<string, string> = {};

  function addRecords(kind: string, keyField: string, timeField: string, keys: string[]): void {
    const currentTime = Date.now();
    for (const [index, key] of keys.entries()) {
      const record = { [keyField]: key, [timeField]: currentTime - index };
      entries[`personal:${kind}:${key}`] = serializeStoredValue(record);
    }
  }

  addRecords('history', 'lessonId', 'viewedAt', VIEWED_IDS);
  addRecords('bookmark', 'lessonId', 'createdAt', BOOKMARKED_IDS);
  addRecords('progress', 'lessonId', 'completedAt', COMPLETED_IDS);
  addRecords('search', 'query', 'at', SEARCH_QUERIES);
  await page.addInitScript(storedEntries => Object.assign(localStorage, storedEntries), entries);
}
