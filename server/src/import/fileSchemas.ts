// These schemas check a file's structure. Formats and size limits belong to the database triggers.
import { z } from 'zod';
import { DIFFICULTIES, questionSchema } from '../api/schemas.js';

/** Applies `defaultValue` to an absent key and to a key with no value, which YAML reads as null. */
function withDefault<Output>(schema: z.ZodType<Output>, defaultValue: Output) {
  return schema.nullish().transform(value => value ?? defaultValue);
}

const integerSchema = z
  .string()
  .trim()
  .regex(/^[+-]?\d{1,9}$/, {
    error: issue => `must be an integer of at most 9 digits, received "${issue.input}"`,
  })
  .transform(Number);

const optionalTextSchema = z.string().nullable().default(null);
const textListSchema = withDefault(z.array(z.string()), []);

const commonFields = {
  order: withDefault(integerSchema, 0),
  published: z.stringbool().default(true),
};

export const categoriesFileSchema = z.array(
  z.strictObject({
    ...commonFields,
    id: z.string().trim(),
    name: z.string(),
    icon: z.string(),
    description: withDefault(z.string(), ''),
  })
);

export const lessonFileSchema = z.strictObject({
  ...commonFields,
  title: z.string(),
  summary: z.string(),
  difficulty: z.string().trim().toLowerCase().pipe(z.enum(DIFFICULTIES)),
  tags: textListSchema,
  relatedIds: textListSchema,
  videoId: optionalTextSchema,
  timeComplexity: optionalTextSchema,
  spaceComplexity: optionalTextSchema,
  algorithm: z.string(),
  python: z.string(),
  explanationMd: optionalTextSchema,
  questions: withDefault(z.array(questionSchema.strict()), []),
  // Read by the content checks only; the lessons table has no such column.
  testCases: z.unknown().optional(),
});
