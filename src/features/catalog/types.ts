import type { CategoryRecord, LessonRecord, QuestionRecord, Tombstone } from '@/lib/api/contentApi';

export type Category = Omit<CategoryRecord, 'published' | 'deleted'>;

export type Difficulty = LessonRecord['difficulty'];

/** In rank order. */
export const DIFFICULTIES = ['easy', 'medium', 'hard'] as const satisfies readonly Difficulty[];

export type Question = QuestionRecord;

/** The fields that lists and search need. They are in memory for every lesson. */
export type LessonSummary = Pick<
  LessonRecord,
  'id' | 'categoryId' | 'title' | 'summary' | 'difficulty' | 'tags' | 'order' | 'updatedAt'
>;

/** The fields that are read from storage when a lesson opens. */
export interface LessonBody extends Omit<LessonRecord, keyof LessonSummary | keyof Tombstone> {
  questions: NonNullable<LessonRecord['questions']>;
}

export interface Catalog {
  /** True once a sync has succeeded, even if the server has no lessons. */
  isDownloaded: boolean;
  /** Sorted by `order`. */
  categories: Category[];
  categoriesById: Map<string, Category>;
  /** Lessons with a known category, sorted by category, difficulty rank and `order`. */
  lessons: LessonSummary[];
  lessonsById: Map<string, LessonSummary>;
  /** Has an entry for every category. */
  lessonsByCategoryId: Map<string, LessonSummary[]>;
}
