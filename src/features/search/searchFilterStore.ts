import { create } from 'zustand';
import type { DifficultyFilter } from '@/features/catalog/difficulty';

interface SearchFilters {
  difficulty: DifficultyFilter;
  /** Null selects every category. */
  categoryId: string | null;
}

const DEFAULT_FILTERS: SearchFilters = { difficulty: 'all', categoryId: null };

export const useSearchFilterStore = create(() => DEFAULT_FILTERS);

export function setSearchFilters(changes: Partial<SearchFilters>): void {
  useSearchFilterStore.setState(changes);
}

export function clearSearchFilters(): void {
  setSearchFilters(DEFAULT_FILTERS);
}
