import type { RequestHandler } from 'express';
import type { Catalog } from '../services/catalog.js';

/** Reads what the content routes read, so a missing migration or grant is also unhealthy. */
export function createHealthHandler(catalog: Catalog): RequestHandler {
  return async (_request, response) => {
    await Promise.all([catalog.loadCategories(), catalog.loadLessons()]);
    response.set('Cache-Control', 'no-store').json({ status: 'ok' });
  };
}
