import { readLessonBody } from '@/features/catalog/catalogStorage';
import { getCatalog } from '@/features/catalog/catalogStore';
import { loadStoredData } from '@/features/launch/loadStoredData';
import { syncCatalog } from '@/features/sync/syncCatalog';
import type { CategoryRecord, LessonRecord } from '@/lib/api/contentApi';
import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';

import { createFakeApi } from '../dev/fakeApi';
import { createCategory, createLesson } from './factories';
import { createMemoryStorage } from './memoryStorage';
import { createFaultyStorage } from './storageFaults';

/** Returns the services of an app that has launched and completed its first sync. */
export async function createSyncedServices(
  lessons: LessonRecord[] = [createLesson()],
  categories: CategoryRecord[] = [createCategory()]
) {
  const contentApi = createFakeApi({ categories, lessons });
  const storage = createFaultyStorage(createMemoryStorage());
  await loadStoredData(storage);
  await syncCatalog({ contentApi, storage });
  return { contentApi, storage };
}

export function getVisibleLessonIds(): string[] {
  return getCatalog().lessons.map(lesson => lesson.id);
}

/** Restarts the app on `storage`, and returns its catalog with the body of every lesson. */
export async function loadCatalogSnapshot(storage: KeyValueStorage) {
  await loadStoredData(storage);
  const { isDownloaded, categories, lessons } = getCatalog();
  const bodies = await Promise.all(lessons.map(lesson => readLessonBody(storage, lesson)));
  return { isDownloaded, categories, lessons, bodies };
}
