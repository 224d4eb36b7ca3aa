import { create } from 'zustand';
import type { DifficultyFilter } from '@/features/catalog/difficulty';

/** Each category keeps its filter until the app closes. */
export const useCategoryFilterStore = create(() => ({
  filtersByCategoryId: new Map<string, DifficultyFilter>(),
}));

export function useCategoryFilter(categoryId: string): DifficultyFilter {
  return useCategoryFilterStore(state => state.filtersByCategoryId.get(categoryId) ?? 'all');
}

export function setCategoryFilter(categoryId: string, filter: DifficultyFilter): void {
  useCategoryFilterStore.setState(({ filtersByCategoryId }) => ({
    filtersByCategoryId: new Map(filtersByCategoryId).set(categoryId, filter),
  }));
}
