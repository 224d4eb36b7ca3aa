import { readEntries, splitIntoBatches } from './bulkOperations';
import type { KeyValueStorage } from './keyValueStorage';

/** Returns the UTF-8 size of every key and every readable value. */
export async function measureStorageBytes(storage: KeyValueStorage): Promise<number> {
  const encoder = new TextEncoder();
  let byteCount = 0;
  for (const keys of splitIntoBatches(await storage.getAllKeys())) {
    for (const [key, value] of await readEntries(storage, keys)) {
      byteCount += encoder.encode(key + (value ?? '')).length;
    }
  }
  return byteCount;
}
