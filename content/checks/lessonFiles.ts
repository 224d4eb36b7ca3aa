import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import * as v from 'valibot';
import { parse as parseYaml } from 'yaml';

export const DIFFICULTIES = ['easy', 'medium', 'hard'] as const;

const text = v.pipe(v.string(), v.nonEmpty());

const questionSchema = v.strictObject({
  prompt: text,
  correctAnswer: text,
  incorrectAnswers: v.pipe(v.array(text), v.minLength(1)),
  explanation: text,
});

const testCaseSchema = v.strictObject({
  inputs: v.optional(v.record(v.string(), text)),
  stdinLines: v.optional(v.array(v.string())),
  expectedOutput: v.string(),
});

const lessonSchema = v.strictObject({
  title: text,
  summary: text,
  difficulty: v.picklist(DIFFICULTIES),
  order: v.pipe(v.string(), v.digits(), v.transform(Number)),
  tags: v.pipe(v.array(text), v.minLength(1)),
  relatedIds: v.array(text),
  videoId: v.optional(v.pipe(text, v.regex(/^[\w-]{11}$/))),
  timeComplexity: v.optional(text),
  spaceComplexity: v.optional(text),
  algorithm: text,
  python: text,
  explanationMd: text,
  questions: v.array(questionSchema),
  testCases: v.array(testCaseSchema),
});

export interface LessonFile {
  id: string;
  categoryId: string;
  filePath: string;
}

export type Lesson = LessonFile & v.InferOutput<typeof lessonSchema>;
export type LessonSources = Pick<Lesson, 'algorithm' | 'python'>;

/** Every scalar stays the text that was typed, as in the server's import: `2.0` is not `2`. */
function readYaml(filePath: string): unknown {
  return parseYaml(readFileSync(filePath, 'utf8'), { schema: 'failsafe' });
}

export function listLessonFiles(contentDirectory: string): LessonFile[] {
  const lessonsDirectory = path.join(contentDirectory, 'lessons');
  return readdirSync(lessonsDirectory, { recursive: true, encoding: 'utf8' })
    .filter(relativePath => relativePath.endsWith('.yaml'))
    .sort()
    .map(relativePath => ({
      id: path.basename(relativePath, '.yaml'),
      categoryId: path.dirname(relativePath),
      filePath: path.join(lessonsDirectory, relativePath),
    }));
}

/** Throws if the file is not YAML or does not match the lesson schema. */
export function readLesson(file: LessonFile): Lesson {
  const result = v.safeParse(lessonSchema, readYaml(file.filePath));
  if (!result.success) throw new Error(v.summarize(result.issues));
  return { ...file, ...result.output };
}

export function readCategoryIds(contentDirectory: string): string[] {
  const document = readYaml(path.join(contentDirectory, 'categories.yaml'));
  return v.parse(v.array(v.object({ id: text })), document).map(category => category.id);
}
