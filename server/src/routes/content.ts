import { Router, type RequestHandler } from 'express';
import { CHECKSUM_HEADER, pageQuerySchema } from '../api/schemas.js';
import { HttpError, rejectMethod } from '../middleware/errors.js';
import type { Catalog, SnapshotLoader } from '../services/catalog.js';
import { createCompressionCache } from '../services/compressionCache.js';
import { sendPage } from './sendPage.js';

const CACHE_SIZE_BYTES = 8 * 1024 * 1024;

function parseSince(query: unknown): number | undefined {
  const result = pageQuerySchema.safeParse(query);
  if (!result.success) {
    throw new HttpError(400, result.error.issues.map(issue => issue.message).join('; '));
  }
  return result.data.since === undefined ? undefined : Date.parse(result.data.since);
}

export function createContentRouter(catalog: Catalog): Router {
  // Separate caches, so that many distinct deltas can neither evict nor delay a first download.
  const fullPageCache = createCompressionCache(CACHE_SIZE_BYTES);
  const deltaPageCache = createCompressionCache(CACHE_SIZE_BYTES);

  function createPageHandler(loadSnapshot: SnapshotLoader): RequestHandler {
    return async (request, response) => {
      const sinceMs = parseSince(request.query);
      const snapshot = await loadSnapshot();
      response.setHeader(CHECKSUM_HEADER, snapshot.checksum);
      if (sinceMs === undefined) {
        await sendPage(request, response, snapshot.fullPage, fullPageCache);
      } else {
        await sendPage(request, response, snapshot.getDeltaPage(sinceMs), deltaPageCache);
      }
    };
  }

  const router = Router();
  router.route('/v1/categories').get(createPageHandler(catalog.loadCategories)).all(rejectMethod);
  router.route('/v1/lessons').get(createPageHandler(catalog.loadLessons)).all(rejectMethod);
  return router;
}
