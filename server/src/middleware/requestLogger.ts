import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs method, path, status and duration: no address, header or query string. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return ({ method, path }, response, next) => {
    const startTime = performance.now();
    response.on('close', () => {
      const durationMs = Math.round(performance.now() - startTime);
      const message = response.writableFinished ? 'request completed' : 'request aborted';
      logger.info({ method, path, status: response.statusCode, durationMs }, message);
    });
    next();
  };
}
