import type { CodeLanguage } from '@/lib/syntax/highlightLines';
import type { LessonView } from './preferencesStore';

export const VIEW_LABELS: Record<LessonView, string> = { algorithm: 'Algorithm', python: 'Python' };

export const VIEW_LANGUAGES: Record<LessonView, CodeLanguage> = {
  algorithm: 'pseudocode',
  python: 'python',
};

export const LESSON_VIEWS: readonly LessonView[] = ['algorithm', 'python'];
