import { useMemo } from 'react';
import { useCatalog } from '@/features/catalog/catalogStore';
import { matchesDifficulty, sortByDifficulty } from '@/features/catalog/difficulty';
import type { LessonSummary } from '@/features/catalog/types';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { formatCount } from '@/lib/format/formatCount';
import { buildSearchIndex, searchLessons } from '../searchIndex';
import { useSearchFilters } from './useSearchFilters';

/** The filtered results of `query`. Their count is announced to screen readers. */
export function useSearchResults(query: string | null): LessonSummary[] {
  const { lessons } = useCatalog();
  const { difficulty, category } = useSearchFilters();
  const index = useMemo(() => buildSearchIndex(sortByDifficulty(lessons)), [lessons]);

  const results = searchLessons(index, query ?? '')
    .filter(lesson => matchesDifficulty(lesson, difficulty))
    .filter(lesson => !category || lesson.categoryId === category.id);

  useAnnouncement(
    query ? `${formatCount(results.length, 'lesson')} found for ${query}` : undefined
  );

  return results;
}
