import type { Request, Response } from 'express';
import type { CompressionCache, Encoding } from '../services/compressionCache.js';
import type { Page } from '../services/snapshot.js';

const PREFERRED_ENCODINGS: Encoding[] = ['br', 'gzip'];
const COMPRESSION_THRESHOLD_BYTES = 512;

function countBytes(chunks: Buffer[]): number {
  return chunks.reduce((total, chunk) => total + chunk.length, 0);
}

async function writeJsonChunks(response: Response, chunks: Buffer[]): Promise<void> {
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  response.setHeader('Content-Length', countBytes(chunks));
  // Each chunk is flushed before the next, which bounds the writes queued per connection. It also
  // matters at shutdown: server.close() destroys an ended response even if bytes are buffered.
  for (const chunk of chunks) {
    if (response.destroyed) return;
    await new Promise(resolve => response.write(chunk, resolve));
  }
  response.end();
}

/** Answers with 304 or with the page, in the best encoding that the client accepts. */
export async function sendPage(
  request: Request,
  response: Response,
  page: Page,
  cache: CompressionCache
): Promise<void> {
  response.set({ ETag: page.etag, 'Cache-Control': 'no-cache' }).vary('Accept-Encoding');
  if (request.fresh) {
    response.status(304).end();
    return;
  }

  const encoding = PREFERRED_ENCODINGS.find(candidate => request.acceptsEncodings(candidate));
  if (!encoding || countBytes(page.chunks) < COMPRESSION_THRESHOLD_BYTES) {
    await writeJsonChunks(response, page.chunks);
    return;
  }

  const body = await cache.getBody(page, encoding);
  response.setHeader('Content-Encoding', encoding);
  await writeJsonChunks(response, [body]);
}
