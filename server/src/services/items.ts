import type { Category, Lesson, Tombstone } from '../api/schemas.js';
import type { ContentRow, LessonRow } from '../database/schema.js';

export function isLive(row: ContentRow): boolean {
  return row.published && !row.deleted;
}

function getLessonFields(row: LessonRow): Omit<Lesson, keyof Tombstone> {
  return {
    // The validation trigger allows a NULL category_id only on rows that are not live.
    categoryId: row.categoryId ?? '',
    title: row.title,
    summary: row.summary,
    difficulty: row.difficulty,
    algorithm: row.algorithm,
    python: row.python,
    explanationMd: row.explanationMd ?? undefined,
    videoId: row.videoId ?? undefined,
    timeComplexity: row.timeComplexity ?? undefined,
    spaceComplexity: row.spaceComplexity ?? undefined,
    questions: row.questions.length > 0 ? row.questions : undefined,
    tags: row.tags,
    relatedIds: row.relatedIds,
    order: row.order,
  };
}

/** Maps a row to its public form. Fields are listed so that a new column is private by default. */
export function mapRowToItem(row: ContentRow): Category | Lesson | Tombstone {
  const { id, published, deleted } = row;
  const syncFields = { id, published, deleted, updatedAt: row.updatedAt.toISOString() };
  if (!isLive(row)) return syncFields;
  if ('title' in row) return { ...syncFields, ...getLessonFields(row) };

  const { name, icon, order, description } = row;
  return { ...syncFields, name, icon, order, description };
}
