import { Readable } from 'node:stream';
import { constants, createBrotliCompress, createGzip } from 'node:zlib';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import type { Page } from './snapshot.js';

// The default quality, 11, takes seconds on a large catalog, and every edit would pay for it.
const BROTLI_QUALITY = 6;

const COMPRESSOR_FACTORIES = {
  br: () => createBrotliCompress({ params: { [constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY } }),
  gzip: () => createGzip(),
};

export type Encoding = keyof typeof COMPRESSOR_FACTORIES;

export interface CompressionCache {
  /** Concurrent calls for one page and encoding share one compression. */
  getBody(page: Page, encoding: Encoding): Promise<Buffer>;
}

async function compressPage(page: Page, encoding: Encoding): Promise<Buffer> {
  const compressor = Readable.from(page.chunks).pipe(COMPRESSOR_FACTORIES[encoding]());
  return Buffer.concat(await compressor.toArray());
}

export function createCompressionCache(maxBytes: number): CompressionCache {
  // A compressor allocates megabytes of state, so distinct pages are queued.
  const runSerially = pLimit(1);
  const cache = new LRUCache<string, Buffer, { page: Page; encoding: Encoding }>({
    maxSize: maxBytes,
    sizeCalculation: body => body.length,
    // An entry that is evicted while pending still has requests waiting for it.
    ignoreFetchAbort: true,
    fetchMethod: (_key, _staleBody, { context }) =>
      runSerially(compressPage, context.page, context.encoding),
  });

  return {
    getBody: (page, encoding) =>
      cache.forceFetch(`${encoding} ${page.etag}`, { context: { page, encoding } }),
  };
}
