import { bookmarkStore } from '@/features/bookmarks/bookmarkStore';
import { historyStore } from '@/features/history/historyStore';
import { recentSearchStore } from '@/features/history/recentSearchStore';
import { noteStore } from '@/features/notes/noteStore';
import { progressStore } from '@/features/progress/progressStore';

/** Launch and "Clear personal data" share this list, so a store that is loaded is also cleared. */
export const PERSONAL_STORES = [
  bookmarkStore,
  noteStore,
  historyStore,
  recentSearchStore,
  progressStore,
];
