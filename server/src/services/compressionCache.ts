import { Readable } from 'node:stream';
import { constants, createBrotliCompress, createGzip } from 'node:zlib';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import type { Page } from './snapshot.js';

// Each input and output chunk waits for a turn of the event loop, so both are large.
const ITEMS_PER_INPUT_CHUNK = 20;
const OUTPUT_CHUNK_BYTES = 64 * 1024;

// The defaults take seconds and tens of megabytes on a large catalog, after every edit.
const BROTLI_PARAMS = { [constants.BROTLI_PARAM_QUALITY]: 6, [constants.BROTLI_PARAM_LGWIN]: 19 };

const COMPRESSOR_FACTORIES = {
  br: () => createBrotliCompress({ chunkSize: OUTPUT_CHUNK_BYTES, params: BROTLI_PARAMS }),
  gzip: () => createGzip({ chunkSize: OUTPUT_CHUNK_BYTES }),
};

export type Encoding = keyof typeof COMPRESSOR_FACTORIES;

export interface CompressionCache {
  /** Concurrent calls for one page and encoding share one compression. */
  getBody(page: Page, encoding: Encoding): Promise<Buffer>;
}

function* joinChunks(chunks: Buffer[]): Generator<Buffer> {
  for (let index = 0; index < chunks.length; index += ITEMS_PER_INPUT_CHUNK) {
    yield Buffer.concat(chunks.slice(index, index + ITEMS_PER_INPUT_CHUNK));
  }
}

async function compressPage(page: Page, encoding: Encoding): Promise<Buffer> {
  const compressor = Readable.from(joinChunks(page.chunks)).pipe(COMPRESSOR_FACTORIES[encoding]());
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
