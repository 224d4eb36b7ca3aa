import * as v from 'valibot';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { createChronologicalStore } from '@/lib/storage/chronologicalStore';

const MAX_HISTORY_ENTRY_COUNT = 50;

const historyEntrySchema = v.object({ lessonId: v.string(), viewedAt: v.number() });

export type HistoryEntry = v.InferOutput<typeof historyEntrySchema>;

export const historyStore = createChronologicalStore<HistoryEntry>({
  namespace: 'personal:history',
  schema: historyEntrySchema,
  getTimestamp: entry => entry.viewedAt,
  maxRecordCount: MAX_HISTORY_ENTRY_COUNT,
});

/** Newest first, one entry per lesson, including lessons that have left the catalog. */
export function useHistory(): HistoryEntry[] {
  return useStore(historyStore, useShallow(historyStore.selectNewestFirst));
}

export function recordLessonView(lessonId: string): void {
  historyStore.setNewestRecord(lessonId, viewedAt => ({ lessonId, viewedAt }));
}
