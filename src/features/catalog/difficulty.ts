import { DIFFICULTIES, type Difficulty, type LessonSummary } from './types';

export type DifficultyFilter = Difficulty | 'all';

export const DIFFICULTY_LABELS: Record<DifficultyFilter, string> = {
  all: 'All',
  easy: 'Easy',
  medium: 'Medium',
  hard: 'Hard',
};

/** From easy to hard, keeping the order of `lessons` within each difficulty. */
export function sortByDifficulty(lessons: readonly LessonSummary[]): LessonSummary[] {
  return DIFFICULTIES.flatMap(difficulty =>
    lessons.filter(lesson => lesson.difficulty === difficulty)
  );
}

export function matchesDifficulty(lesson: LessonSummary, filter: DifficultyFilter): boolean {
  return filter === 'all' || lesson.difficulty === filter;
}
