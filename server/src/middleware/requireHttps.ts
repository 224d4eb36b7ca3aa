import type { RequestHandler } from 'express';
import { HttpError } from './errors.js';

/** Accepts a request only if a trusted proxy reports `X-Forwarded-Proto: https`. */
export const requireHttps: RequestHandler = (request, _response, next) => {
  if (!request.secure) throw new HttpError(403, 'content is served over HTTPS only');
  next();
};
