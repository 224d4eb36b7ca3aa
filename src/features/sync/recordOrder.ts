import { DIFFICULTIES, type Category, type LessonSummary } from '@/features/catalog/types';

type OrderedRecord = Pick<Category | LessonSummary, 'id' | 'order'>;

/** `id` breaks ties, so that the result does not depend on the order in which records arrived. */
export function compareByOrder(left: OrderedRecord, right: OrderedRecord): number {
  if (left.order !== right.order) return left.order - right.order;
  if (left.id === right.id) return 0;
  return left.id < right.id ? -1 : 1;
}

export function compareLessons(left: LessonSummary, right: LessonSummary): number {
  const rankDifference =
    DIFFICULTIES.indexOf(left.difficulty) - DIFFICULTIES.indexOf(right.difficulty);
  return rankDifference || compareByOrder(left, right);
}
