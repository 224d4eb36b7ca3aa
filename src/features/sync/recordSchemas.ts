import * as v from 'valibot';

import {
  categorySchema,
  lessonBodySchema,
  lessonSummarySchema,
  questionSchema,
} from '@/features/catalog/catalogSchemas';
import type { LessonBody, LessonSummary, Question } from '@/features/catalog/types';

import { logSkippedItem } from './logSkippedItem';

/** The player inserts `videoId` into a script without escaping it. */
const VIDEO_ID_PATTERN = /^[A-Za-z0-9_-]{1,64}$/;

export interface DownloadedLesson {
  summary: LessonSummary;
  body: LessonBody;
}

/** Any value that does not match `pattern`, including null, becomes undefined. */
function createOptionalTextSchema(pattern = /\S/) {
  return v.fallback(v.optional(v.pipe(v.string(), v.regex(pattern))), undefined);
}

function parseQuestions(lessonId: string, items: unknown[]): Question[] {
  return items.flatMap((item, questionIndex) => {
    const result = v.safeParse(questionSchema, item);
    if (result.success) return [result.output];
    logSkippedItem(`questions[${questionIndex}] of lesson "${lessonId}"`, result.issues);
    return [];
  });
}

export const downloadedCategorySchema = v.object({
  ...categorySchema.entries,
  description: v.fallback(categorySchema.entries.description, ''),
});

/** An invalid value in a field that the lesson can be read without does not invalidate it. */
export const downloadedLessonSchema = v.pipe(
  v.object({
    ...lessonSummarySchema.entries,
    ...lessonBodySchema.entries,
    summary: v.fallback(lessonSummarySchema.entries.summary, ''),
    difficulty: v.fallback(lessonSummarySchema.entries.difficulty, 'medium'),
    tags: v.fallback(lessonSummarySchema.entries.tags, () => []),
    relatedIds: v.fallback(lessonBodySchema.entries.relatedIds, () => []),
    explanationMd: createOptionalTextSchema(),
    videoId: createOptionalTextSchema(VIDEO_ID_PATTERN),
    timeComplexity: createOptionalTextSchema(),
    spaceComplexity: createOptionalTextSchema(),
    questions: v.fallback(v.array(v.unknown()), () => []),
  }),
  v.transform((lesson): DownloadedLesson => {
    const { id, categoryId, title, summary, difficulty, tags, order, updatedAt, ...body } = lesson;
    return {
      summary: { id, categoryId, title, summary, difficulty, tags, order, updatedAt },
      body: { ...body, questions: parseQuestions(id, body.questions) },
    };
  })
);
