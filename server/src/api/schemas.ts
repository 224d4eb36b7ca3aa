import { z } from 'zod';

export const DIFFICULTIES = ['easy', 'medium', 'hard'] as const;
export const CHECKSUM_HEADER = 'Catalog-Checksum';

const syncFields = {
  id: z.string(),
  published: z.boolean(),
  deleted: z.boolean(),
  updatedAt: z.iso.datetime(),
};

const tombstoneSchema = z.object(syncFields).meta({
  id: 'Tombstone',
  description: 'A deleted or unpublished record, without its content. Only deltas contain these.',
});

const categorySchema = z
  .object({
    ...syncFields,
    name: z.string(),
    icon: z.string().meta({ description: 'The name of a Feather icon.' }),
    order: z.int(),
    description: z.string(),
  })
  .meta({ id: 'Category' });

export const questionSchema = z
  .object({
    prompt: z.string(),
    correctAnswer: z.string(),
    incorrectAnswers: z.array(z.string()),
    explanation: z.string(),
  })
  .meta({ id: 'Question' });

const lessonSchema = z
  .object({
    ...syncFields,
    categoryId: z.string(),
    title: z.string(),
    summary: z.string(),
    difficulty: z.enum(DIFFICULTIES),
    algorithm: z.string(),
    python: z.string(),
    explanationMd: z.string().optional(),
    videoId: z.string().optional().meta({ description: 'A YouTube video ID.' }),
    timeComplexity: z.string().optional(),
    spaceComplexity: z.string().optional(),
    questions: z.array(questionSchema).optional(),
    tags: z.array(z.string()),
    relatedIds: z.array(z.string()),
    order: z.int(),
  })
  .meta({ id: 'Lesson' });

function createPageSchema<RecordSchema extends z.ZodType>(id: string, recordSchema: RecordSchema) {
  return z
    .object({
      items: z.array(z.union([recordSchema, tombstoneSchema])),
      maxUpdatedAt: z.iso.datetime().meta({
        description:
          'The content clock in the snapshot that items came from. After reading both collections, send the smaller value as the next since.',
      }),
    })
    .meta({ id });
}

export const categoryPageSchema = createPageSchema('CategoryPage', categorySchema);
export const lessonPageSchema = createPageSchema('LessonPage', lessonSchema);

export const errorSchema = z.object({ message: z.string() }).meta({ id: 'Error' });
export const healthSchema = z.object({ status: z.literal('ok') }).meta({ id: 'Health' });

export const pageQuerySchema = z.object({
  since: z.iso
    .datetime({
      offset: true,
      error: issue =>
        `since must be an ISO 8601 timestamp, received ${JSON.stringify(issue.input)}`,
    })
    .optional()
    .meta({
      description:
        'Return the records changed after this time, tombstones included. Without it, every live record is returned.',
      example: '2024-05-01T10:00:00Z',
    }),
});

export type Tombstone = z.infer<typeof tombstoneSchema>;
export type Category = z.infer<typeof categorySchema>;
export type Question = z.infer<typeof questionSchema>;
export type Lesson = z.infer<typeof lessonSchema>;
export type ErrorBody = z.infer<typeof errorSchema>;
