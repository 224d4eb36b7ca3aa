import type { Request, Response } from 'express';
import type { CompressionCache, Encoding } from '../services/compressionCache.js';
import type { Page } from '../services/snapshot.js';

const PREFERRED_ENCODINGS: Encoding[] = ['br', 'gzip'];
const COMPRESSION_THRESHOLD_BYTES = 512;

function countBytes(chunks: Buffer[]): number {
  return chunks.reduce((total, chunk) => total + chunk.length, 0);
}

function writeJsonChunks(response: Response, chunks: Buffer[]): void {
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  response.setHeader('Content-Length', countBytes(chunks));
  for (const chunk of chunks.slice(0, -1)) response.write(chunk);
  // server.close() destroys the socket of an ended response even if bytes are still buffered, so
  // the response ends only after its last chunk is flushed.
  response.write(chunks.at(-1), () => response.end());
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
    writeJsonChunks(response, page.chunks);
    return;
  }

  const body = await cache.getBody(page, encoding);
  response.setHeader('Content-Encoding', encoding);
  writeJsonChunks(response, [body]);
}
