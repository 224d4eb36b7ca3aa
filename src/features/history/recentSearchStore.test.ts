import { loadStoredData } from '@/features/launch/loadStoredData';
import { readHookResult } from '@test/readHookResult';
import { flushPromises } from '@test/storageFaults';
import { createSyncedServices } from '@test/storedCatalog';

import { clearRecentSearches, recordSearch, useRecentSearches } from './recentSearchStore';

const getQueries = () => readHookResult(useRecentSearches).map(search => search.query);

let services;

beforeEach(async () => {
  services = await createSyncedServices();
});

test('queries that differ in case or spacing share the newest entry', () => {
  ['bubble sort', 'stack', ' Bubble   Sort '].forEach(recordSearch);

  expect(getQueries()).toEqual(['Bubble Sort', 'stack']);
});

test('a blank query is ignored', () => {
  recordSearch('  ');

  expect(getQueries()).toEqual([]);
});

test('only the 10 newest queries are stored', async () => {
  const queries = Array.from({ length: 12 }, (_, index) => `query: ${index}`);
  queries.forEach(recordSearch);
  await flushPromises();

  await loadStoredData(services.storage);

  expect(getQueries()).toEqual(queries.slice(2).reverse());
});

test('clearing deletes the stored queries', async () => {
  ['stack', 'queue'].forEach(recordSearch);
  await flushPromises();

  clearRecentSearches();
  await flushPromises();

  await loadStoredData(services.storage);
  expect(getQueries()).toEqual([]);
});
