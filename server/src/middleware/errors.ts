import type { ErrorRequestHandler, RequestHandler } from 'express';
import type { Logger } from 'pino';
import type { ErrorBody } from '../api/schemas.js';
import { DatabaseUnavailableError } from '../database/errors.js';

export const ALLOWED_METHODS = 'GET, HEAD';

/** An error whose message is safe to send to the client. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    message: string
  ) {
    super(message);
  }
}

export const rejectMethod: RequestHandler = (request, response) => {
  response.set('Allow', ALLOWED_METHODS);
  throw new HttpError(405, `method must be one of ${ALLOWED_METHODS}, received ${request.method}`);
};

export const rejectUnknownPath: RequestHandler = request => {
  throw new HttpError(404, `no route matches path ${JSON.stringify(request.path)}`);
};

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  function reportFailure(error: unknown): HttpError {
    if (error instanceof DatabaseUnavailableError) {
      logger.error({ reason: error.message }, 'database unavailable');
      return new HttpError(503, 'the content database is unavailable');
    }
    logger.error({ err: error }, 'unhandled error');
    return new HttpError(500, 'internal server error');
  }

  return (error: unknown, _request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    const { status, message } = error instanceof HttpError ? error : reportFailure(error);
    const body: ErrorBody = { message };
    response.status(status).set('Cache-Control', 'no-store').json(body);
  };
}
