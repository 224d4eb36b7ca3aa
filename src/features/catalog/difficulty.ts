import type { Difficulty, LessonSummary } from './types';

export type DifficultyFilter = Difficulty | 'all';

export const DIFFICULTY_LABELS: Record<DifficultyFilter, string> = {
  all: 'All',
  easy: 'Easy',
  medium: 'Medium',
  hard: 'Hard',
};

export function matchesDifficulty(lesson: LessonSummary, filter: DifficultyFilter): boolean {
  return filter === 'all' || lesson.difficulty === filter;
}
