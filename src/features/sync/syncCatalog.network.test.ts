import { once } from 'node:events';
import { createServer } from 'node:http';

import { readCatalogIndex, writeCatalogIndex } from '@/features/catalog/catalogStorage';
import { createHttpContentApi } from '@/lib/api/httpContentApi';
import { createLesson } from '@test/factories';
import { flushPromises } from '@test/storageFaults';
import { createSyncedServices, getVisibleLessonIds } from '@test/storedCatalog';

import { syncCatalog } from './syncCatalog';

const EMPTY_BODY = JSON.stringify({ items: [], maxUpdatedAt: '2024-06-01T00:00:00Z' });
const LESSON_BODY = JSON.stringify({
  items: [createLesson({ id: 'heap-sort' })],
  maxUpdatedAt: '2024-06-01T00:00:00Z',
});

let server;
let services;
let lessonRequests;

/** The server answers category requests itself, and emits `lessonRequest` for the test to answer. */
beforeEach(async () => {
  lessonRequests = [];
  server = createServer((request, response) => {
    response.setHeader('Content-Type', 'application/json');
    if (request.url.startsWith('/v1/categories')) return response.end(EMPTY_BODY);
    lessonRequests.push(request);
    server.emit('lessonRequest', response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  services = {
    ...(await createSyncedServices()),
    contentApi: createHttpContentApi(`http://127.0.0.1:${server.address().port}`),
  };
});

afterEach(() => {
  jest.useRealTimers();
  server.closeAllConnections();
  server.close();
});

async function waitForLessonRequest() {
  const [response] = await once(server, 'lessonRequest');
  return response;
}

test('sends the cursor unmodified', async () => {
  const index = await readCatalogIndex(services.storage);
  await writeCatalogIndex(services.storage, { ...index, lastSyncAt: '2024-05-01T12:00:00+02:00' });
  server.on('lessonRequest', response => response.end(EMPTY_BODY));

  await syncCatalog(services);

  const { searchParams } = new URL(lessonRequests[0].url, 'http://127.0.0.1');
  expect([...searchParams]).toEqual([['since', '2024-05-01T12:00:00+02:00']]);
});

test('requests the full catalog when the Catalog-Checksum header does not match', async () => {
  server.on('lessonRequest', response =>
    response.setHeader('Catalog-Checksum', '0-0').end(EMPTY_BODY)
  );

  await syncCatalog(services);

  expect(lessonRequests.map(request => request.url)).toEqual([
    expect.stringContaining('/v1/lessons?since='),
    '/v1/lessons',
  ]);
});

test.each([
  [
    'a captive portal',
    response => response.setHeader('Content-Type', 'text/html').end('<html>Sign in</html>'),
  ],
  ['truncated JSON', response => response.end(LESSON_BODY.slice(0, -20))],
  [
    'a connection lost mid-body',
    response => response.write(LESSON_BODY.slice(0, 20), () => response.destroy()),
  ],
  ['an empty body', response => response.end()],
  ['JSON without items', response => response.end('{"maxUpdatedAt":"2024-06-01T00:00:00Z"}')],
  ['an invalid maxUpdatedAt', response => response.end('{"items":[],"maxUpdatedAt":"today"}')],
  ['status 404', response => response.writeHead(404).end(LESSON_BODY)],
  ['status 503', response => response.writeHead(503).end(LESSON_BODY)],
])('fails on %s and leaves storage unchanged', async (_description, sendResponse) => {
  const expectedEntries = new Map(services.storage.entries);
  server.on('lessonRequest', sendResponse);

  await expect(syncCatalog(services)).rejects.toThrow();

  expect(services.storage.entries).toEqual(expectedEntries);
  expect(getVisibleLessonIds()).toEqual(['bubble-sort']);
});

test('fails when every connection is reset', async () => {
  server.on('connection', socket => socket.resetAndDestroy());

  await expect(syncCatalog(services)).rejects.toMatchObject({ isAxiosError: true });
});

test('succeeds when the retry succeeds', async () => {
  const result = syncCatalog(services);

  (await waitForLessonRequest()).writeHead(503).end();
  (await waitForLessonRequest()).end(LESSON_BODY);
  await result;

  expect(getVisibleLessonIds()).toEqual(['bubble-sort', 'heap-sort']);
});

test('retries only once', async () => {
  server.on('lessonRequest', response => response.writeHead(503).end());

  await expect(syncCatalog(services)).rejects.toThrow('503');

  expect(lessonRequests).toHaveLength(2);
});

describe('the timeout', () => {
  let onFailure;
  let response;

  beforeEach(async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    onFailure = jest.fn();
    syncCatalog(services).catch(onFailure);
    response = await waitForLessonRequest();
  });

  test('fails a response that is still arriving at 20 s', async () => {
    for (const character of LESSON_BODY.slice(0, 20)) {
      expect(onFailure).not.toHaveBeenCalled();
      response.write(character);
      await jest.advanceTimersByTimeAsync(1000);
    }

    expect(onFailure).toHaveBeenCalledWith(new Error('Timeout of 20000 ms exceeded'));
  });

  test('includes the retry', async () => {
    await jest.advanceTimersByTimeAsync(15_000);
    response.writeHead(503).end();
    await waitForLessonRequest();

    await jest.advanceTimersByTimeAsync(5000);

    expect(onFailure).toHaveBeenCalledWith(new Error('Timeout of 20000 ms exceeded'));
  });

  test('closes the connection', async () => {
    await Promise.all([once(response, 'close'), jest.advanceTimersByTimeAsync(20_000)]);

    expect(response.destroyed).toBe(true);
  });

  test('discards a response that completes later', async () => {
    const expectedEntries = new Map(services.storage.entries);
    const closeEvent = once(response, 'close');

    jest.advanceTimersByTime(20_000);
    response.end(LESSON_BODY);
    await closeEvent;
    await flushPromises();

    expect(services.storage.entries).toEqual(expectedEntries);
    expect(getVisibleLessonIds()).toEqual(['bubble-sort']);
  });
});
