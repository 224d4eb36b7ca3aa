import * as v from 'valibot';

import { timestampSchema } from '@/lib/api/timestampSchema';

import {
  DIFFICULTIES,
  type Category,
  type LessonBody,
  type LessonSummary,
  type Question,
} from './types';

export const categorySchema = v.object({
  id: v.string(),
  name: v.string(),
  icon: v.string(),
  order: v.number(),
  description: v.string(),
  updatedAt: v.string(),
}) satisfies v.GenericSchema<Category>;

export const lessonSummarySchema = v.object({
  id: v.string(),
  categoryId: v.string(),
  title: v.string(),
  summary: v.string(),
  difficulty: v.picklist(DIFFICULTIES),
  tags: v.array(v.string()),
  order: v.number(),
  updatedAt: v.string(),
}) satisfies v.GenericSchema<LessonSummary>;

const nonEmptyStringSchema = v.pipe(v.string(), v.nonEmpty());

export const questionSchema = v.object({
  prompt: nonEmptyStringSchema,
  correctAnswer: nonEmptyStringSchema,
  incorrectAnswers: v.pipe(v.array(nonEmptyStringSchema), v.nonEmpty()),
  explanation: v.string(),
}) satisfies v.GenericSchema<Question>;

export const lessonBodySchema = v.object({
  algorithm: v.string(),
  python: v.string(),
  explanationMd: v.optional(v.string()),
  videoId: v.optional(v.string()),
  relatedIds: v.array(v.string()),
  timeComplexity: v.optional(v.string()),
  spaceComplexity: v.optional(v.string()),
  questions: v.array(questionSchema),
}) satisfies v.GenericSchema<LessonBody>;

function createCollectionSchema<Item>(recordSchema: v.GenericSchema<Item>) {
  return v.object({
    /** Sorted by sync, so that launch does not sort. */
    records: v.array(recordSchema),
    /** Live records that failed validation. The server's checksum counts them. */
    skippedRecords: v.array(v.object({ id: v.string(), updatedAt: v.string() })),
    /** The server's checksum minus the local one at the last full sync. Normally zero. */
    checksumOffset: v.object({ recordCount: v.number(), timestampSum: v.number() }),
  });
}

export type Collection<Item> = v.InferOutput<ReturnType<typeof createCollectionSchema<Item>>>;

export const catalogIndexSchema = v.object({
  /** The content cursor, in server time. Null makes the next sync a full one. */
  lastSyncAt: v.nullable(timestampSchema),
  /** In device time, as epoch milliseconds. */
  lastSyncSuccessAt: v.number(),
  categories: createCollectionSchema<Category>(categorySchema),
  lessons: createCollectionSchema<LessonSummary>(lessonSummarySchema),
});

export type CatalogIndex = v.InferOutput<typeof catalogIndexSchema>;
