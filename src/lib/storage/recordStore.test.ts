import * as v from 'valibot';

import { createMemoryStorage } from '@test/memoryStorage';
import { createFaultyStorage, flushPromises } from '@test/storageFaults';

import { createRecordStore, selectSaveStatus } from './recordStore';
import { serializeStoredValue } from './storedValue';

const STORED_TEXT = serializeStoredValue({ count: 1 });

async function loadStore(entries = {}, { unreadableKeys = [], keys = Object.keys(entries) } = {}) {
  const storage = createFaultyStorage(createMemoryStorage(Object.entries(entries)));
  storage.faults.unreadableKeys = unreadableKeys;
  const store = createRecordStore({ namespace: 'item', schema: v.object({ count: v.number() }) });
  await store.loadRecords(storage, keys);
  return { store, storage, getStatus: id => selectSaveStatus(store.getState(), id) };
}

afterEach(() => jest.useRealTimers());

describe('loading', () => {
  test.each([
    ['truncated JSON', '{"formatVersion":1,"val'],
    ['an empty string', ''],
    ['the wrong shape', serializeStoredValue({ count: 'one' })],
    ['a later format version', '{"formatVersion":2,"value":{"count":1}}'],
  ])('%s affects only its own record', async (_description, corruptText) => {
    const { store, getStatus } = await loadStore({ 'item:a': corruptText, 'item:b': STORED_TEXT });

    expect(getStatus('a')).toBe('unreadable');
    expect([...store.getState().records]).toEqual([['b', { count: 1 }]]);
  });

  test('a failed read affects only its own record', async () => {
    const entries = { 'item:a': STORED_TEXT, 'item:b': STORED_TEXT };
    const { store, getStatus } = await loadStore(entries, { unreadableKeys: ['item:a'] });

    expect(getStatus('a')).toBe('unreadable');
    expect([...store.getState().records.keys()]).toEqual(['b']);
  });

  test('every record is unreadable when the keys could not be listed', async () => {
    const { getStatus } = await loadStore({ 'item:a': STORED_TEXT }, { keys: null });

    expect(getStatus('a')).toBe('unreadable');
  });

  test('a write from before the load does not change the new state', async () => {
    jest.useFakeTimers();
    const { store, storage, getStatus } = await loadStore();
    Object.assign(storage.faults, { isDiskFull: true, writeDelayMs: 1000 });
    store.setRecord('a', { count: 1 });

    await store.loadRecords(createMemoryStorage(), []);
    await jest.runAllTimersAsync();

    expect(getStatus('a')).toBe('saved');
  });

  test('a store refuses writes until it is loaded', () => {
    const store = createRecordStore({ namespace: 'item', schema: v.object({}) });

    expect(() => store.setRecord('a', {})).toThrow('Store "item" must be loaded');
  });
});

describe('an unreadable record', () => {
  test('is not deleted', async () => {
    const { store, storage } = await loadStore({ 'item:a': 'corrupt' });

    store.deleteRecord('a');
    await flushPromises();

    expect(storage.entries.get('item:a')).toBe('corrupt');
  });

  test('remains unreadable when its retry fails', async () => {
    const entries = { 'item:a': STORED_TEXT };
    const { store, getStatus } = await loadStore(entries, { unreadableKeys: ['item:a'] });

    store.retryRecord('a');
    await flushPromises();

    expect(getStatus('a')).toBe('unreadable');
  });

  test('is backed up when new content replaces it', async () => {
    const { store, storage } = await loadStore({ 'item:a': 'corrupt' });

    store.setRecord('a', { count: 1 });
    await flushPromises();

    expect([...storage.entries]).toEqual([
      ['item:a', STORED_TEXT],
      [expect.stringMatching(/^item-backup:a:\d+$/), 'corrupt'],
    ]);
  });

  test('is not overwritten while it cannot be backed up', async () => {
    const entries = { 'item:a': STORED_TEXT };
    const { store, storage, getStatus } = await loadStore(entries, { unreadableKeys: ['item:a'] });

    store.setRecord('a', { count: 2 });
    await flushPromises();

    expect(getStatus('a')).toBe('failed');
    expect(storage.entries.get('item:a')).toBe(STORED_TEXT);
  });
});

describe('writing', () => {
  test('coalesces the values that arrive during a write', async () => {
    jest.useFakeTimers();
    const { store, storage } = await loadStore();
    storage.faults.writeDelayMs = 1000;
    const setItem = jest.spyOn(storage, 'setItem');

    for (const count of [1, 2, 3, 4]) {
      store.setRecord('a', { count });
      await jest.advanceTimersByTimeAsync(100);
    }
    await jest.runAllTimersAsync();

    expect(setItem.mock.calls.map(([, text]) => JSON.parse(text).value.count)).toEqual([1, 4]);
  });

  test('repeats a failed write after another one succeeds', async () => {
    const { store, storage } = await loadStore();
    storage.faults.isDiskFull = true;
    store.setRecord('a', { count: 1 });
    await flushPromises();

    storage.faults.isDiskFull = false;
    store.setRecord('b', { count: 2 });
    await flushPromises();

    expect(storage.entries.get('item:a')).toBe(STORED_TEXT);
  });

  test('keeps a value set just after a clear that discarded a write to the same record', async () => {
    jest.useFakeTimers();
    const { store, storage } = await loadStore();
    storage.faults.writeDelayMs = 1000;
    const clearResult = store.clearRecords();
    store.setRecord('a', { count: 9 });
    store.setRecord('b', { count: 9 });
    await clearResult;

    store.setRecord('b', { count: 1 });
    await jest.runAllTimersAsync();

    expect([...storage.entries]).toEqual([['item:b', STORED_TEXT]]);
  });
});
