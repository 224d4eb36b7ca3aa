import {
  readCatalogIndex,
  removeUnreferencedBodies,
  writeCatalogIndex,
  writeLessonBodies,
} from '@/features/catalog/catalogStorage';
import { catalogStore, publishCatalogIndex } from '@/features/catalog/catalogStore';
import type { ContentApi } from '@/lib/api/contentApi';
import { splitIntoBatches } from '@/lib/storage/bulkOperations';
import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';

import { downloadUpdate, type CatalogUpdate } from './downloadUpdate';
import { runWithTimeout } from './runWithTimeout';
import { StorageWriteError } from './syncFailure';

/** Covers all requests of one sync, including retries and checksum recovery. */
const SYNC_TIMEOUT_MS = 20_000;

export interface SyncProgress {
  storedCount: number;
  totalCount: number;
}

export interface SyncOptions {
  contentApi: ContentApi;
  storage: KeyValueStorage;
  /** Counts downloaded lessons as they are stored. It is not called for an empty delta. */
  onProgress?(progress: SyncProgress): void;
  /** When `signal` aborts, the sync cancels its requests, starts no further write and rejects. */
  signal?: AbortSignal;
}

export interface SyncResult {
  isFullSync: boolean;
  lastSyncSuccessAt: number;
}

/** React Native's AbortSignal has no `throwIfAborted` method. */
function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new Error('Sync was aborted');
}

/** Writing the index commits the update, so an interruption leaves the old or the new catalog. */
async function storeUpdate(update: CatalogUpdate, options: SyncOptions): Promise<void> {
  const { storage, onProgress, signal } = options;
  throwIfAborted(signal);

  let storedCount = 0;
  for (const lessons of splitIntoBatches(update.downloadedLessons)) {
    await writeLessonBodies(storage, lessons);
    throwIfAborted(signal);
    storedCount += lessons.length;
    onProgress?.({ storedCount, totalCount: update.downloadedLessons.length });
  }

  await writeCatalogIndex(storage, update.index);
  throwIfAborted(signal);
  publishCatalogIndex(update.index);
  if (update.isFullSync) catalogStore.setState({ needsFullSync: false });

  // The catalog is complete without this step, and the next sync repeats it.
  await removeUnreferencedBodies(storage, update.index).catch((error: unknown) =>
    console.warn('Failed to remove unreferenced lesson bodies', error)
  );
}

/**
 * Brings the catalog in `storage` up to date and publishes it to the catalog store. On failure it
 * rejects, and the previous catalog stays usable. Calls on one `storage` must not overlap.
 */
export async function syncCatalog(options: SyncOptions): Promise<SyncResult> {
  const { contentApi, storage, signal } = options;
  const update = await runWithTimeout({ timeoutMs: SYNC_TIMEOUT_MS, signal }, async requestSignal =>
    downloadUpdate(contentApi, await readCatalogIndex(storage), requestSignal)
  );
  await storeUpdate(update, options).catch((cause: unknown) => {
    throw new StorageWriteError(`Failed to store the catalog: ${String(cause)}`, { cause });
  });
  return { isFullSync: update.isFullSync, lastSyncSuccessAt: update.index.lastSyncSuccessAt };
}
