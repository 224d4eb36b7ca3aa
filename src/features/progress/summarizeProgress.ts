import type { LessonSummary } from '@/features/catalog/types';
import { formatCount } from '@/lib/format/formatCount';

export interface ProgressSummary {
  completedCount: number;
  lessonCount: number;
  /** From 0 to 1; 0 when there are no lessons. */
  fraction: number;
  /** Such as "3 of 21 lessons complete". */
  label: string;
  /** The first incomplete lesson. */
  nextLesson: LessonSummary | undefined;
}

/** Completions of lessons outside `lessons`, such as removed ones, do not count. */
export function summarizeProgress(
  lessons: readonly LessonSummary[],
  completedLessonIds: ReadonlySet<string>
): ProgressSummary {
  const lessonCount = lessons.length;
  const completedCount = lessons.filter(({ id }) => completedLessonIds.has(id)).length;
  return {
    completedCount,
    lessonCount,
    fraction: lessonCount === 0 ? 0 : completedCount / lessonCount,
    label: `${completedCount} of ${formatCount(lessonCount, 'lesson')} complete`,
    nextLesson: lessons.find(({ id }) => !completedLessonIds.has(id)),
  };
}
