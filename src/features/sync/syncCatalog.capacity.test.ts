import { createLesson, createQuestion } from '@test/factories';
import { createSyncedServices, getVisibleLessonIds } from '@test/storedCatalog';

import { ANDROID_DATABASE_SIZE_MB } from '../../../plugins/withAsyncStorageSize';
import { syncCatalog } from './syncCatalog';

const LESSON_COUNT = 1200;
const BYTES_PER_MB = 1024 * 1024;
const ANDROID_MAX_ROW_BYTES = 2 * BYTES_PER_MB;
const SQLITE_PAGE_BYTES = 4096;

/** A lesson of about 10 kB, with 50 lines in each view and a 600-word explanation. */
function createLargeLesson(index) {
  return createLesson({
    id: `cycle-detection-with-fast-and-slow-pointers-${index}`,
    title: `Cycle detection with fast and slow pointers ${index}`,
    summary: 'word '.repeat(40),
    tags: Array(15).fill('two-word search tag'),
    algorithm: '  distances[neighbor] ← distances[node] + weight\n'.repeat(50),
    python: '    distances[neighbor] = distances[node] + weight\n'.repeat(50),
    explanationMd: 'words '.repeat(600),
    questions: Array(3).fill(createQuestion({ explanation: 'words '.repeat(60) })),
  });
}

function getRowSizes(storage) {
  return [...storage.entries].map(([key, value]) => Buffer.byteLength(key + value));
}

/** An overestimate: each row is rounded up to whole pages, plus one page of overhead. */
function estimateDatabaseBytes(storage) {
  const pageCounts = getRowSizes(storage).map(size => Math.ceil(size / SQLITE_PAGE_BYTES) + 1);
  return pageCounts.reduce((sum, pageCount) => sum + pageCount) * SQLITE_PAGE_BYTES;
}

/** A lesson whose index entry has every field at the database's size limit. */
function createLessonAtLimits(index) {
  return createLesson({
    id: String(index).padStart(100, 'x'),
    categoryId: 'x'.repeat(100),
    title: 'x'.repeat(200),
    summary: 'x'.repeat(500),
    tags: Array(20).fill('x'.repeat(15)),
  });
}

function syncLessons(createRecord) {
  return createSyncedServices(
    Array.from({ length: LESSON_COUNT }, (_, index) => createRecord(index))
  );
}

test("the index of 1,200 lessons at the size limits is within Android's row limit", async () => {
  const { storage } = await syncLessons(createLessonAtLimits);
  const indexBytes = Math.max(...getRowSizes(storage));

  expect(indexBytes).toBeGreaterThan(LESSON_COUNT * 1200);
  expect(indexBytes).toBeLessThan(ANDROID_MAX_ROW_BYTES);
});

test("every row of 1,200 lessons is within Android's row limit", async () => {
  const services = await syncLessons(createLargeLesson);

  expect(getVisibleLessonIds()).toHaveLength(LESSON_COUNT);
  expect(Math.max(...getRowSizes(services.storage))).toBeLessThan(ANDROID_MAX_ROW_BYTES);
});

test('the database holds both revisions while a sync replaces all 1,200 lessons', async () => {
  const services = await syncLessons(createLargeLesson);
  getVisibleLessonIds().forEach(id => services.contentApi.updateLesson(id, { order: 2 }));
  let peakBytes;

  await syncCatalog({
    ...services,
    onProgress({ storedCount }) {
      if (storedCount === LESSON_COUNT) peakBytes = estimateDatabaseBytes(services.storage);
    },
  });

  expect(peakBytes).toBeLessThan(ANDROID_DATABASE_SIZE_MB * BYTES_PER_MB);
});
