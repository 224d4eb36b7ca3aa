import { PERSONAL_STORES } from './personalStores';

/** Deletes bookmarks, notes, history, recent searches and progress. Rejects if storage fails. */
export async function clearPersonalData(): Promise<void> {
  await Promise.all(PERSONAL_STORES.map(store => store.clearRecords()));
}
