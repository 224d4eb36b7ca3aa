import * as v from 'valibot';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { createChronologicalStore } from '@/lib/storage/chronologicalStore';
import { reportWriteFailure } from '@/lib/storage/writeFailures';

const bookmarkSchema = v.object({ lessonId: v.string(), createdAt: v.number() });

export type Bookmark = v.InferOutput<typeof bookmarkSchema>;

export const bookmarkStore = createChronologicalStore<Bookmark>({
  namespace: 'personal:bookmark',
  schema: bookmarkSchema,
  getTimestamp: bookmark => bookmark.createdAt,
  onWriteFailure: reportWriteFailure,
});

export function useIsBookmarked(lessonId: string): boolean {
  return useStore(bookmarkStore, state => state.records.has(lessonId));
}

/** Newest first, including the bookmarks of lessons that have left the catalog. */
export function useBookmarks(): Bookmark[] {
  return useStore(bookmarkStore, useShallow(bookmarkStore.selectNewestFirst));
}

export function toggleBookmark(lessonId: string): void {
  if (bookmarkStore.getState().records.has(lessonId)) removeBookmark(lessonId);
  else bookmarkStore.setNewestRecord(lessonId, createdAt => ({ lessonId, createdAt }));
}

export function removeBookmark(lessonId: string): void {
  bookmarkStore.deleteRecord(lessonId);
}

/** Undoes a removal. The bookmark keeps its `createdAt`, and so its position in the list. */
export function restoreBookmark({ lessonId, createdAt }: Bookmark): void {
  bookmarkStore.setRecord(lessonId, { lessonId, createdAt });
}
