import type { RecordVersion } from '@/lib/api/contentApi';
import { removeMatchingKeys } from '@/lib/storage/bulkOperations';
import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';
import { parseStoredValue, serializeStoredValue } from '@/lib/storage/storedValue';

import { catalogIndexSchema, lessonBodySchema, type CatalogIndex } from './catalogSchemas';
import type { LessonBody } from './types';

export const CATALOG_INDEX_KEY = 'catalog:index';
const BODY_KEY_PREFIX = 'catalog:body:';

/** Each revision has its own key, so an interrupted sync leaves the stored index's bodies intact. */
export function getLessonBodyKey({ id, updatedAt }: RecordVersion): string {
  return `${BODY_KEY_PREFIX}${id}:${updatedAt}`;
}

/** Returns null if the index is absent, corrupt or unreadable. */
export async function readCatalogIndex(storage: KeyValueStorage): Promise<CatalogIndex | null> {
  const text = await storage.getItem(CATALOG_INDEX_KEY).catch(() => null);
  return parseStoredValue(catalogIndexSchema, text);
}

export function writeCatalogIndex(storage: KeyValueStorage, index: CatalogIndex): Promise<void> {
  return storage.setItem(CATALOG_INDEX_KEY, serializeStoredValue(index));
}

/** Returns null if the body is absent, corrupt or unreadable. */
export async function readLessonBody(
  storage: KeyValueStorage,
  lesson: RecordVersion
): Promise<LessonBody | null> {
  const text = await storage.getItem(getLessonBodyKey(lesson)).catch(() => null);
  return parseStoredValue(lessonBodySchema, text);
}

export function writeLessonBodies(
  storage: KeyValueStorage,
  lessons: { summary: RecordVersion; body: LessonBody }[]
): Promise<void> {
  return storage.multiSet(
    lessons.map(({ summary, body }) => [getLessonBodyKey(summary), serializeStoredValue(body)])
  );
}

export function removeUnreferencedBodies(
  storage: KeyValueStorage,
  index: CatalogIndex
): Promise<void> {
  const referencedKeys = new Set(index.lessons.records.map(getLessonBodyKey));
  return removeMatchingKeys(
    storage,
    key => key.startsWith(BODY_KEY_PREFIX) && !referencedKeys.has(key)
  );
}
