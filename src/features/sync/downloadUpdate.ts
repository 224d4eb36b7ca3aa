import type { CatalogIndex } from '@/features/catalog/catalogSchemas';
import { catalogStore } from '@/features/catalog/catalogStore';
import type { ContentApi, ContentPage } from '@/lib/api/contentApi';

import { applyDelta, hasDiverged } from './applyDelta';
import { parsePage } from './parsePage';
import { compareByOrder, compareLessons } from './recordOrder';
import {
  downloadedCategorySchema,
  downloadedLessonSchema,
  type DownloadedLesson,
} from './recordSchemas';

export interface CatalogUpdate {
  isFullSync: boolean;
  index: CatalogIndex;
  /** The lessons whose bodies must be stored before `index`. */
  downloadedLessons: DownloadedLesson[];
}

async function fetchWithRetry(
  fetchPage: () => Promise<ContentPage>,
  signal: AbortSignal
): Promise<ContentPage> {
  try {
    return await fetchPage();
  } catch (error) {
    if (signal.aborted) throw error;
    return fetchPage();
  }
}

function getEarlierTimestamp(left: string, right: string): string {
  return Date.parse(left) <= Date.parse(right) ? left : right;
}

/** Fetches the changes since `baseIndex`, or the full catalog without one. */
async function fetchUpdate(
  contentApi: ContentApi,
  signal: AbortSignal,
  baseIndex?: CatalogIndex
): Promise<CatalogUpdate> {
  const request = { since: baseIndex?.lastSyncAt ?? undefined, signal };
  const [categoryPage, lessonPage] = await Promise.all([
    fetchWithRetry(() => contentApi.fetchCategories(request), signal),
    fetchWithRetry(() => contentApi.fetchLessons(request), signal),
  ]);
  const categoryDelta = parsePage(categoryPage, 'category', downloadedCategorySchema);
  const lessonDelta = parsePage(lessonPage, 'lesson', downloadedLessonSchema);
  const summaryDelta = {
    ...lessonDelta,
    records: lessonDelta.records.map(({ summary }) => summary),
  };

  return {
    isFullSync: !baseIndex,
    index: {
      // The later timestamp would skip an edit made between the two responses.
      lastSyncAt: getEarlierTimestamp(categoryPage.maxUpdatedAt, lessonPage.maxUpdatedAt),
      lastSyncSuccessAt: Date.now(),
      categories: applyDelta(categoryDelta, compareByOrder, baseIndex?.categories),
      lessons: applyDelta(summaryDelta, compareLessons, baseIndex?.lessons),
    },
    downloadedLessons: lessonDelta.records,
  };
}

/** Downloads a delta if one can bring `storedIndex` up to date, and otherwise the full catalog. */
export async function downloadUpdate(
  contentApi: ContentApi,
  storedIndex: CatalogIndex | null,
  signal: AbortSignal
): Promise<CatalogUpdate> {
  if (!storedIndex?.lastSyncAt) return fetchUpdate(contentApi, signal);

  const update = await fetchUpdate(contentApi, signal, storedIndex);
  const needsFullSync =
    catalogStore.getState().needsFullSync ||
    hasDiverged(storedIndex.categories, update.index.categories) ||
    hasDiverged(storedIndex.lessons, update.index.lessons);
  return needsFullSync ? fetchUpdate(contentApi, signal) : update;
}
