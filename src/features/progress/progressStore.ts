import { useMemo } from 'react';
import * as v from 'valibot';
import { useStore } from 'zustand';

import { createRecordStore } from '@/lib/storage/recordStore';
import { reportWriteFailure } from '@/lib/storage/writeFailures';

const completionSchema = v.object({ lessonId: v.string(), completedAt: v.number() });

export const progressStore = createRecordStore({
  namespace: 'personal:progress',
  schema: completionSchema,
  onWriteFailure: reportWriteFailure,
});

/** Includes completed lessons that have left the catalog. */
export function useCompletedLessonIds(): ReadonlySet<string> {
  const completions = useStore(progressStore, state => state.records);
  return useMemo(() => new Set(completions.keys()), [completions]);
}

export function useIsLessonComplete(lessonId: string): boolean {
  return useStore(progressStore, state => state.records.has(lessonId));
}

export function completeLesson(lessonId: string): void {
  progressStore.setRecord(lessonId, { lessonId, completedAt: Date.now() });
}

export function resetLesson(lessonId: string): void {
  progressStore.deleteRecord(lessonId);
}
