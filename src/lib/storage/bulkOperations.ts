import type { KeyValueStorage } from './keyValueStorage';

const BATCH_SIZE = 25;

/** Bounds the size of a native call, and the time for which it blocks the JavaScript thread. */
export function splitIntoBatches<Item>(items: readonly Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, batchIndex) =>
    items.slice(batchIndex * BATCH_SIZE, (batchIndex + 1) * BATCH_SIZE)
  );
}

/** Never rejects: the value of an absent or unreadable key is null. */
export async function readEntries(
  storage: KeyValueStorage,
  keys: readonly string[]
): ReturnType<KeyValueStorage['multiGet']> {
  if (keys.length === 0) return [];
  try {
    return await storage.multiGet(keys);
  } catch {
    // One unreadable row fails the entire multiGet.
    return Promise.all(
      keys.map(async key => [key, await storage.getItem(key).catch(() => null)] as const)
    );
  }
}

export async function removeMatchingKeys(
  storage: KeyValueStorage,
  predicate: (key: string) => boolean
): Promise<void> {
  const keys = (await storage.getAllKeys()).filter(predicate);
  if (keys.length > 0) await storage.multiRemove(keys);
}
