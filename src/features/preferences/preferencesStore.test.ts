import { loadStoredData } from '@/features/launch/loadStoredData';
import { readHookResult } from '@test/readHookResult';
import { flushPromises } from '@test/storageFaults';
import { createSyncedServices } from '@test/storedCatalog';

import { setPreference, usePreference } from './preferencesStore';

const getPreference = name => readHookResult(usePreference, name);

let services;

beforeEach(async () => {
  services = await createSyncedServices();
});

test.each([
  ['theme', 'system'],
  ['codeFontSize', 14],
  ['preferredView', 'algorithm'],
])('%s defaults to %p', (name, expectedValue) => {
  expect(getPreference(name)).toBe(expectedValue);
});

test.each([
  ['theme', 'dark'],
  ['codeFontSize', 18],
  ['preferredView', 'python'],
])('%s is still %p after a restart', async (name, value) => {
  setPreference(name, value);
  await flushPromises();

  await loadStoredData(services.storage);

  expect(getPreference(name)).toBe(value);
});

test.each([
  [11, 12],
  [15.6, 16],
  [21, 20],
])('the code font size %d becomes %d', (fontSize, expectedFontSize) => {
  setPreference('codeFontSize', fontSize);

  expect(getPreference('codeFontSize')).toBe(expectedFontSize);
});

test('only a corrupt preference falls back to its default', async () => {
  setPreference('codeFontSize', 18);
  await flushPromises();
  services.storage.entries.set('settings:theme', '{"formatVersion":1,"value":{"theme":"sepia"}}');

  await loadStoredData(services.storage);

  expect(['theme', 'codeFontSize'].map(getPreference)).toEqual(['system', 18]);
});
