import { writeFileSync } from 'node:fs';
import { OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import type { ZodType } from 'zod';
import {
  CHECKSUM_HEADER,
  categoryPageSchema,
  errorSchema,
  healthSchema,
  lessonPageSchema,
  pageQuerySchema,
} from '../src/api/schemas.js';

const PAGE_HEADERS = {
  [CHECKSUM_HEADER]: {
    description:
      '<count>-<sum>: the count of live (published and not deleted) records in the collection, and the sum of their updatedAt in epoch milliseconds modulo 2^32. Both are decimal and come from the same snapshot as items.',
    required: true,
    schema: { type: 'string', pattern: '^\\d+-\\d+$' },
  },
  ETag: { required: true, schema: { type: 'string' } },
} as const;

function describeJsonResponse(description: string, schema: ZodType) {
  return { description, content: { 'application/json': { schema } } };
}

const unavailableResponse = describeJsonResponse('The database is unavailable.', errorSchema);

function describePageRoute(collection: string, operationId: string, schema: ZodType): RouteConfig {
  return {
    method: 'get',
    path: `/v1/${collection}`,
    operationId,
    summary: `List live ${collection}, or the changes after a timestamp`,
    request: { query: pageQuerySchema },
    responses: {
      200: { ...describeJsonResponse('The records.', schema), headers: PAGE_HEADERS },
      304: { description: 'If-None-Match names the current ETag.', headers: PAGE_HEADERS },
      400: describeJsonResponse('since is not an ISO 8601 timestamp.', errorSchema),
      403: describeJsonResponse('In production, the request used plain HTTP.', errorSchema),
      429: describeJsonResponse('The client address exceeded the rate limit.', errorSchema),
      503: unavailableResponse,
    },
  };
}

const routes: RouteConfig[] = [
  describePageRoute('categories', 'listCategories', categoryPageSchema),
  describePageRoute('lessons', 'listLessons', lessonPageSchema),
  {
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Check that the server can read its database',
    responses: {
      200: describeJsonResponse('The server is ready.', healthSchema),
      503: unavailableResponse,
    },
  },
];

const generator = new OpenApiGeneratorV31(routes.map(route => ({ type: 'route', route })));
const document = generator.generateDocument({
  openapi: '3.1.0',
  info: { title: 'Lockstep content API', version: '1.0.0' },
});

writeFileSync(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`
);
