import { readCatalogIndex } from '@/features/catalog/catalogStorage';
import { resetCatalogStore } from '@/features/catalog/catalogStore';
import { preferencesStore } from '@/features/preferences/preferencesStore';
import { PERSONAL_STORES } from '@/features/settings/personalStores';
import { cancelSync, resetSyncStore } from '@/features/sync/syncStore';
import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';

async function loadCatalog(storage: KeyValueStorage): Promise<void> {
  const index = await readCatalogIndex(storage);
  resetCatalogStore(index);
  resetSyncStore(index?.lastSyncSuccessAt ?? null);
}

async function loadRecordStores(storage: KeyValueStorage): Promise<void> {
  const keys = await storage.getAllKeys().catch(() => null);
  const stores = [preferencesStore, ...PERSONAL_STORES];
  await Promise.all(stores.map(store => store.loadRecords(storage, keys)));
}

/** Replaces the state of every store with the contents of `storage`. Never writes or rejects. */
export async function loadStoredData(storage: KeyValueStorage): Promise<void> {
  cancelSync();
  await Promise.all([loadCatalog(storage), loadRecordStores(storage)]);
}
