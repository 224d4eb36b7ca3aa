import querystring from 'node:querystring';
import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';
import { CHECKSUM_HEADER } from './api/schemas.js';
import type { Config } from './config.js';
import {
  ALLOWED_METHODS,
  createErrorHandler,
  rejectMethod,
  rejectUnknownPath,
} from './middleware/errors.js';
import { createRateLimiter } from './middleware/rateLimiter.js';
import { createRequestLogger } from './middleware/requestLogger.js';
import { requireHttps } from './middleware/requireHttps.js';
import { createContentRouter } from './routes/content.js';
import { createHealthHandler } from './routes/health.js';
import type { Catalog } from './services/catalog.js';

interface AppDependencies {
  config: Config;
  catalog: Catalog;
  logger: Logger;
}

/** Reads an unescaped "+" as the sign of a UTC offset; form decoding would make it a space. */
function parseQuery(query: string | null) {
  return querystring.parse(query?.replaceAll('+', '%2B') ?? '');
}

export function createApp({ config, catalog, logger }: AppDependencies): Express {
  const isProduction = config.NODE_ENV === 'production';
  const app = express();
  app.set('trust proxy', config.TRUSTED_PROXIES);
  app.set('query parser', parseQuery);
  app.disable('etag');

  app.use(createRequestLogger(logger));
  app.use(
    helmet({
      strictTransportSecurity: isProduction,
      contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: ["'none'"] } },
      crossOriginResourcePolicy: { policy: 'cross-origin' },
    })
  );
  app.use(cors({ methods: ALLOWED_METHODS, exposedHeaders: [CHECKSUM_HEADER] }));

  // Load balancers probe this path directly, over plain HTTP.
  app.route('/health').get(createHealthHandler(catalog)).all(rejectMethod);

  if (isProduction) app.use(requireHttps);
  app.use(createRateLimiter(config.RATE_LIMIT_PER_MINUTE));
  app.use(createContentRouter(catalog));

  app.use(rejectUnknownPath);
  app.use(createErrorHandler(logger));
  return app;
}
