import type { RecordVersion } from '@/lib/api/contentApi';
import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';

import { readLessonBody, writeCatalogIndex } from './catalogStorage';
import { catalogStore } from './catalogStore';
import type { LessonBody } from './types';

/** Rejects if the body is unreadable, and clears the cursor so that the next sync replaces it. */
export async function loadLessonBody(
  storage: KeyValueStorage,
  lesson: RecordVersion
): Promise<LessonBody> {
  const body = await readLessonBody(storage, lesson);
  if (body) return body;

  const { index, catalog } = catalogStore.getState();
  // A sync deletes superseded revisions, so the absence of one does not indicate corruption.
  const isCurrentRevision = catalog.lessonsById.get(lesson.id)?.updatedAt === lesson.updatedAt;
  if (index && isCurrentRevision) {
    catalogStore.setState({ needsFullSync: true });
    await writeCatalogIndex(storage, { ...index, lastSyncAt: null });
  }
  throw new Error(`The stored body of lesson "${lesson.id}" is absent or unreadable`);
}
