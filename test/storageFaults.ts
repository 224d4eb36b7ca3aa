import type { MemoryStorage } from './memoryStorage';

/** Resolves once every storage operation that is not blocked has finished. */
export function flushPromises(): Promise<void> {
  return new Promise(resolve => setImmediate(resolve));
}

/** Awaits `beforeWrite` before each key changes. As on iOS, batch writes are not atomic. */
export function interceptWrites(
  storage: MemoryStorage,
  beforeWrite: (key: string) => void | Promise<void>
): MemoryStorage {
  async function setItem(key: string, value: string): Promise<void> {
    await beforeWrite(key);
    await storage.setItem(key, value);
  }

  async function removeItem(key: string): Promise<void> {
    await beforeWrite(key);
    await storage.removeItem(key);
  }

  return {
    ...storage,
    setItem,
    removeItem,
    async multiSet(entries) {
      for (const [key, value] of entries) await setItem(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) await removeItem(key);
    },
  };
}

/** Awaits `beforeRead` before each key is read. As on Android, one failure fails its batch. */
function interceptReads(
  storage: MemoryStorage,
  beforeRead: (key: string) => void | Promise<void>
): MemoryStorage {
  async function getItem(key: string): Promise<string | null> {
    await beforeRead(key);
    return storage.getItem(key);
  }

  return {
    ...storage,
    getItem,
    multiGet: keys => Promise.all(keys.map(async key => [key, await getItem(key)] as const)),
  };
}

interface StorageFaults {
  isDiskFull: boolean;
  unreadableKeys: string[];
  readDelayMs: number;
  writeDelayMs: number;
}

async function waitForDelay(delayMs: number): Promise<void> {
  if (delayMs > 0) await new Promise(resolve => setTimeout(resolve, delayMs));
}

/** Wraps `storage` with `faults`, which a test may change at any time. */
export function createFaultyStorage(
  storage: MemoryStorage
): MemoryStorage & { faults: StorageFaults } {
  const faults: StorageFaults = {
    isDiskFull: false,
    unreadableKeys: [],
    readDelayMs: 0,
    writeDelayMs: 0,
  };

  async function beforeWrite(): Promise<void> {
    await waitForDelay(faults.writeDelayMs);
    if (faults.isDiskFull) throw new Error('Disk is full');
  }

  async function beforeRead(key: string): Promise<void> {
    await waitForDelay(faults.readDelayMs);
    if (faults.unreadableKeys.includes(key)) throw new Error(`Failed to read key "${key}"`);
  }

  return { ...interceptReads(interceptWrites(storage, beforeWrite), beforeRead), faults };
}
