import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';

export interface MemoryStorage extends KeyValueStorage {
  /** The stored data, for a test to inspect or corrupt. */
  entries: Map<string, string>;
}

export function createMemoryStorage(
  initialEntries: Iterable<readonly [string, string]> = []
): MemoryStorage {
  const entries = new Map(initialEntries);
  return {
    entries,
    getAllKeys: async () => [...entries.keys()],
    getItem: async key => entries.get(key) ?? null,
    setItem: async (key, value) => void entries.set(key, value),
    removeItem: async key => void entries.delete(key),
    multiGet: async keys => keys.map(key => [key, entries.get(key) ?? null]),
    multiSet: async pairs => pairs.forEach(([key, value]) => entries.set(key, value)),
    multiRemove: async keys => keys.forEach(key => entries.delete(key)),
  };
}
