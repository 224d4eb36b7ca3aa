import { create } from 'zustand';
import type { DifficultyFilter } from '@/features/catalog/difficulty';

interface SearchState {
  text: string;
  difficulty: DifficultyFilter;
  /** Null selects every category. */
  categoryId: string | null;
}

const DEFAULT_FILTERS = { difficulty: 'all', categoryId: null } as const;

export const useSearchStore = create<SearchState>(() => ({ text: '', ...DEFAULT_FILTERS }));

export function updateSearch(changes: Partial<SearchState>): void {
  useSearchStore.setState(changes);
}

export function clearSearchFilters(): void {
  updateSearch(DEFAULT_FILTERS);
}

export function resetSearch(): void {
  updateSearch(useSearchStore.getInitialState());
}
