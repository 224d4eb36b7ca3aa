import { useCatalog } from '@/features/catalog/catalogStore';
import type { DifficultyFilter } from '@/features/catalog/difficulty';
import type { Category } from '@/features/catalog/types';
import { useSearchStore } from '../searchStore';

/** The filters in effect. A selected category that has left the catalog no longer filters. */
export function useSearchFilters(): { difficulty: DifficultyFilter; category?: Category } {
  const { categories } = useCatalog();
  const { difficulty, categoryId } = useSearchStore();
  return { difficulty, category: categories.find(({ id }) => id === categoryId) };
}
