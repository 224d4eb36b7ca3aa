import { expect } from '@playwright/test';
import { syncCatalog } from '@/features/sync/syncCatalog';
import type { ContentApi } from '@/lib/api/contentApi';
import { createHttpContentApi } from '@/lib/api/httpContentApi';
import { createMemoryStorage } from '@test/memoryStorage';
import { test as baseTest } from '../support/fixtures';
import type { RunningServer } from '../support/httpServer';
import { seedCatalog } from '../support/seedCatalog';
import { readDatabaseRecords, readStoredRecords } from './catalogRecords';
import { runEditors } from './editors';
import { startFaultyProxy } from './faultyProxy';

const EDITOR_COUNT = 4;
const TIMEOUT_PER_TRANSACTION_MS = 200;

function parsePositiveInteger(variableName: string, text: string): number {
  if (!/^[1-9]\d*$/.test(text)) {
    throw new Error(`${variableName} must be a positive integer, received "${text}"`);
  }
  return Number(text);
}

const seed = parsePositiveInteger('CONVERGENCE_SEED', process.env.CONVERGENCE_SEED ?? '1');
const transactionCount = parsePositiveInteger(
  'CONVERGENCE_TRANSACTION_COUNT',
  process.env.CONVERGENCE_TRANSACTION_COUNT ?? '500'
);

const test = baseTest.extend<{ faultyProxy: RunningServer }>({
  faultyProxy: async ({ server }, provide) => {
    const proxy = await startFaultyProxy(server.url, seed);
    await provide(proxy);
    await proxy.stop();
  },
});

/**
 * Refuses requests without a cursor, so that a full sync cannot repair a lost edit. The app asks
 * for one after any checksum mismatch, so `onFullRequest` also reveals a loss that is later overwritten.
 */
function createDeltaOnlyApi(apiUrl: string, onFullRequest: () => void): ContentApi {
  const { fetchCategories, fetchLessons } = createHttpContentApi(apiUrl);

  function requireCursor(fetchPage: ContentApi['fetchLessons']): ContentApi['fetchLessons'] {
    return async request => {
      if (request?.since) return fetchPage(request);
      onFullRequest();
      throw new Error('request.since is required: a delta did not match the checksum');
    };
  }

  return {
    fetchCategories: requireCursor(fetchCategories),
    fetchLessons: requireCursor(fetchLessons),
  };
}

test(`deltas alone converge after ${transactionCount} concurrent transactions (seed ${seed})`, async ({
  database,
  faultyProxy,
  server,
}, testInfo) => {
  test.setTimeout(testInfo.timeout + transactionCount * TIMEOUT_PER_TRANSACTION_MS);
  await seedCatalog(database);
  const storage = createMemoryStorage();
  await syncCatalog({ contentApi: createHttpContentApi(server.url), storage });

  const counts = { completedSyncs: 0, failedSyncs: 0, fullRequests: 0 };
  const syncDelta = (apiUrl: string) =>
    syncCatalog({ contentApi: createDeltaOnlyApi(apiUrl, () => counts.fullRequests++), storage });

  let isEditing = true;
  async function syncWhileEditing(): Promise<void> {
    while (isEditing) {
      await syncDelta(faultyProxy.url).then(
        () => counts.completedSyncs++,
        () => counts.failedSyncs++
      );
    }
  }
  const options = { databaseUrl: database.url, editorCount: EDITOR_COUNT, transactionCount, seed };
  await Promise.all([runEditors(options).finally(() => (isEditing = false)), syncWhileEditing()]);
  await syncDelta(server.url);

  const expectedRecords = await readDatabaseRecords(database);
  expect(await readStoredRecords(storage)).toEqual(expectedRecords);
  expect(counts.fullRequests).toBe(0);
  expect(counts.completedSyncs).toBeGreaterThan(0);
  console.log({
    ...counts,
    liveCategories: Object.keys(expectedRecords.categories).length,
    liveLessons: Object.keys(expectedRecords.lessons).length,
  });
});
