import { randomBytes } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { gunzipSync } from 'node:zlib';
import { describe, expect, test, vi } from 'vitest';
import { batchCalls } from '../src/services/batchCalls.js';
import { createSnapshotLoader } from '../src/services/catalog.js';
import { createCompressionCache } from '../src/services/compressionCache.js';

describe('batchCalls', () => {
  test('gives calls made during a run one later run', async () => {
    let runCount = 0;
    let callsDuringRun: Promise<number>[] = [];
    const runOperation = batchCalls(async () => {
      const runNumber = ++runCount;
      await setImmediate();
      if (runNumber === 1) callsDuringRun = [runOperation(), runOperation()];
      return runNumber;
    });

    expect(await runOperation()).toBe(1);
    expect(await Promise.all(callsDuringRun)).toEqual([2, 2]);
  });

  test('runs again after a failure', async () => {
    const operation = vi.fn().mockRejectedValueOnce(new Error('failed')).mockResolvedValue('ok');
    const runOperation = batchCalls(operation);

    await expect(runOperation()).rejects.toThrow('failed');
    await expect(runOperation()).resolves.toBe('ok');
  });
});

describe('createSnapshotLoader', () => {
  function createReader() {
    return {
      readVersion: vi.fn(async () => 'v1'),
      readContents: vi.fn(async () => ({ version: 'v1', clock: new Date(0), rows: [] })),
    };
  }

  test('shares one build among concurrent misses', async () => {
    const reader = createReader();
    const loadSnapshot = createSnapshotLoader(reader);

    await Promise.all([loadSnapshot(), loadSnapshot(), loadSnapshot()]);

    expect(reader.readContents).toHaveBeenCalledOnce();
  });

  test('reads no rows while the version is unchanged', async () => {
    const reader = createReader();
    const loadSnapshot = createSnapshotLoader(reader);

    await loadSnapshot();
    await loadSnapshot();

    expect(reader.readContents).toHaveBeenCalledOnce();
  });
});

describe('createCompressionCache', () => {
  const PAGE_BYTES = 1000;

  function createIncompressiblePage(etag: string) {
    return { etag, chunks: [randomBytes(PAGE_BYTES)] };
  }

  test('shares one compressed body among concurrent and later calls', async () => {
    const cache = createCompressionCache(10 * PAGE_BYTES);
    const page = createIncompressiblePage('a');

    const bodies = await Promise.all([cache.getBody(page, 'gzip'), cache.getBody(page, 'gzip')]);
    bodies.push(await cache.getBody(page, 'gzip'));

    expect(new Set(bodies).size).toBe(1);
  });

  test('compresses every chunk of a long page in order', async () => {
    const chunks = Array.from({ length: 101 }, (_value, index) => Buffer.from(`,${index}`));

    const body = await createCompressionCache(PAGE_BYTES).getBody({ etag: 'a', chunks }, 'gzip');

    expect(gunzipSync(body)).toEqual(Buffer.concat(chunks));
  });

  test('caches each encoding separately', async () => {
    const cache = createCompressionCache(10 * PAGE_BYTES);
    const page = createIncompressiblePage('a');
    await cache.getBody(page, 'br');

    expect([gunzipSync(await cache.getBody(page, 'gzip'))]).toEqual(page.chunks);
  });

  test('evicts the oldest body to stay within maxBytes', async () => {
    const cache = createCompressionCache(1.5 * PAGE_BYTES);
    const page = createIncompressiblePage('a');
    const evictedBody = await cache.getBody(page, 'gzip');

    await cache.getBody(createIncompressiblePage('b'), 'gzip');

    expect(await cache.getBody(page, 'gzip')).not.toBe(evictedBody);
  });

  test.each([0.5, 1.5])('answers every pending call with room for %d pages', async pageCount => {
    const cache = createCompressionCache(pageCount * PAGE_BYTES);
    const pages = ['a', 'b', 'c', 'd'].map(createIncompressiblePage);

    const bodies = await Promise.all(pages.map(page => cache.getBody(page, 'gzip')));

    expect(bodies.map(body => gunzipSync(body))).toEqual(pages.flatMap(page => page.chunks));
  });
});
