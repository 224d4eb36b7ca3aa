import { useBookmarks } from '@/features/bookmarks/bookmarkStore';
import { useCatalog } from '@/features/catalog/catalogStore';
import { recordLessonView, useHistory } from '@/features/history/historyStore';
import { useRecentSearches } from '@/features/history/recentSearchStore';
import { useNote } from '@/features/notes/noteStore';
import { usePreference } from '@/features/preferences/preferencesStore';
import { useCompletedLessonIds } from '@/features/progress/progressStore';
import storedDataV1 from '@test/fixtures/storedDataV1.json';
import { createMemoryStorage } from '@test/memoryStorage';
import { readHookResult } from '@test/readHookResult';
import { createFaultyStorage, flushPromises } from '@test/storageFaults';
import { loadCatalogSnapshot } from '@test/storedCatalog';

import { loadStoredData } from './loadStoredData';

const SAVED_AT = Date.UTC(2026, 0, 1);

let storage;

beforeEach(async () => {
  storage = createFaultyStorage(createMemoryStorage(Object.entries(storedDataV1)));
  await loadStoredData(storage);
});

afterEach(() => jest.useRealTimers());

describe('data in format version 1', () => {
  test('has its complete catalog', async () => {
    const updatedAt = '2024-05-01T10:00:00.000Z';

    expect(await loadCatalogSnapshot(storage)).toEqual({
      isDownloaded: true,
      categories: [
        {
          id: 'data-structures',
          name: 'Data structures',
          icon: 'layers',
          order: 2,
          description: 'Keep data.',
          updatedAt,
        },
      ],
      lessons: [
        {
          id: 'stack',
          categoryId: 'data-structures',
          title: 'Stack',
          summary: 'Last in, first out.',
          difficulty: 'easy',
          tags: ['lifo'],
          order: 5,
          updatedAt,
        },
      ],
      bodies: [
        {
          algorithm: 'stack ← [1]\nOUTPUT POP(stack)\n',
          python: 'stack = [1]\nprint(stack.pop())\n',
          explanationMd: '## The idea',
          videoId: 'abc123',
          relatedIds: ['queue'],
          timeComplexity: 'O(1)',
          spaceComplexity: 'O(n)',
          questions: [
            {
              prompt: 'Which value leaves first?',
              correctAnswer: 'The newest',
              incorrectAnswers: ['The oldest'],
              explanation: 'It is on top.',
            },
          ],
        },
      ],
    });
  });

  test.each([
    ['bookmarks', [useBookmarks], [{ lessonId: 'stack', createdAt: SAVED_AT }]],
    ['notes', [useNote, 'stack'], { text: 'Like "plates" 🍽\npush, pop', saveStatus: 'saved' }],
    ['history', [useHistory], [{ lessonId: 'stack', viewedAt: SAVED_AT }]],
    ['recent searches', [useRecentSearches], [{ query: 'Two’s complement', at: SAVED_AT }]],
    ['progress', [useCompletedLessonIds], new Set(['stack'])],
    ['theme', [usePreference, 'theme'], 'dark'],
    ['code font size', [usePreference, 'codeFontSize'], 18],
    ['preferred view', [usePreference, 'preferredView'], 'python'],
  ])('has its %s', (_name, hookCall, expectedResult) => {
    expect(readHookResult(...hookCall)).toEqual(expectedResult);
  });
});

test('replaces the state of an earlier load', async () => {
  await loadStoredData(createMemoryStorage());

  expect(readHookResult(useCatalog).isDownloaded).toBe(false);
  expect(readHookResult(useBookmarks)).toEqual([]);
  expect(readHookResult(usePreference, 'theme')).toBe('system');
});

test('reads no lesson body', async () => {
  const readSpies = [jest.spyOn(storage, 'getItem'), jest.spyOn(storage, 'multiGet')];

  await loadStoredData(storage);

  const readKeys = readSpies.flatMap(spy => spy.mock.calls.flat(2));
  expect(readKeys.filter(key => key.startsWith('catalog:'))).toEqual(['catalog:index']);
});

test('resolves and changes nothing when every read fails', async () => {
  storage.faults.unreadableKeys = Object.keys(storedDataV1);
  jest.spyOn(storage, 'getAllKeys').mockRejectedValue(new Error('I/O error'));

  await loadStoredData(storage);
  await flushPromises();

  expect(Object.fromEntries(storage.entries)).toEqual(storedDataV1);
});

test('keeps earlier personal data when a lesson opens directly after slow reads', async () => {
  jest.useFakeTimers();
  storage.faults.readDelayMs = 1000;

  const launchResult = loadStoredData(storage).then(() => recordLessonView('queue'));
  await Promise.all([launchResult, jest.runAllTimersAsync()]);

  expect(Object.fromEntries(storage.entries)).toEqual({
    ...storedDataV1,
    'personal:history:queue': expect.any(String),
  });
});
