import type { RequestHandler } from 'express';
import type { Logger, SerializedRequest, SerializedResponse } from 'pino';
import { pinoHttp } from 'pino-http';

/** Logs method, path, status and duration: no address, header or query string. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    serializers: {
      req: ({ method, url }: SerializedRequest) => ({ method, path: url.split('?', 1)[0] }),
      res: ({ statusCode }: SerializedResponse) => ({ statusCode }),
      // pino-http synthesizes an error for each 5xx; the error handler logs the real one.
      err: () => undefined,
    },
  });
}
