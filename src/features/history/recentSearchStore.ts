import * as v from 'valibot';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { createChronologicalStore } from '@/lib/storage/chronologicalStore';

const MAX_RECENT_SEARCH_COUNT = 10;

const recentSearchSchema = v.object({ query: v.string(), at: v.number() });

export type RecentSearch = v.InferOutput<typeof recentSearchSchema>;

export const recentSearchStore = createChronologicalStore<RecentSearch>({
  namespace: 'personal:search',
  schema: recentSearchSchema,
  getTimestamp: search => search.at,
  maxRecordCount: MAX_RECENT_SEARCH_COUNT,
});

/** Newest first. */
export function useRecentSearches(): RecentSearch[] {
  return useStore(recentSearchStore, useShallow(recentSearchStore.selectNewestFirst));
}

/** Queries that differ only in case or spacing share one entry. A blank query is ignored. */
export function recordSearch(rawQuery: string): void {
  const query = rawQuery.trim().replace(/\s+/g, ' ');
  if (query !== '') recentSearchStore.setNewestRecord(query.toLowerCase(), at => ({ query, at }));
}

export function clearRecentSearches(): void {
  for (const id of recentSearchStore.getState().records.keys()) recentSearchStore.deleteRecord(id);
}
