import { createMemoryStorage } from '@test/memoryStorage';
import { createFaultyStorage } from '@test/storageFaults';

import { measureStorageBytes } from './measureStorage';

test('counts the UTF-8 bytes of keys and values', async () => {
  const storage = createMemoryStorage(Object.entries({ a: '←', b: '😀' }));

  expect(await measureStorageBytes(storage)).toBe(1 + 3 + 1 + 4);
});

test('counts the other values when one is unreadable', async () => {
  const storage = createFaultyStorage(createMemoryStorage(Object.entries({ a: '123', b: '45' })));
  storage.faults.unreadableKeys = ['a'];

  expect(await measureStorageBytes(storage)).toBe(1 + 1 + 2);
});
