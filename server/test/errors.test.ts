import { pino } from 'pino';
import supertest from 'supertest';
import { expect, test } from 'vitest';
import { createApp } from '../src/app.js';
import { parseConfig } from '../src/config.js';
import { generateDatabaseUrl } from './support/database.js';
import { EPOCH } from './support/fixtures.js';
import { startInstance } from './support/server.js';

// These requests are rejected before any query, so the database is never created.
const databaseUrl = generateDatabaseUrl();

test.each([
  ['yesterday'],
  [''],
  ['1714557600000'],
  ['2024-05-01'],
  ['2024-05-01T10:00:00'],
  ['2024-02-30T10:00:00Z'],
  [[EPOCH, EPOCH]],
])('since=%j gets a 400 that names the parameter and value', async since => {
  const { api } = await startInstance(databaseUrl);

  const { body } = await api.get('/v1/lessons').query({ since }).expect(400);

  expect(body).toEqual({
    message: `since must be an ISO 8601 timestamp, received ${JSON.stringify(since)}`,
  });
});

test.each(['/v1/unknown', '/%E0%A4%A'])('the path %s gets a JSON 404', async path => {
  const { api } = await startInstance(databaseUrl);

  await api.get(path).expect(404, { message: `no route matches path "${path}"` });
});

test('a write method gets a JSON 405', async () => {
  const { api } = await startInstance(databaseUrl);

  await api
    .post('/v1/lessons')
    .expect('Allow', 'GET, HEAD')
    .expect(405, { message: 'method must be one of GET, HEAD, received POST' });
});

test('an oversized request gets a JSON 431', async () => {
  const { api } = await startInstance(databaseUrl);

  const { body } = await api.get(`/v1/lessons?since=${'9'.repeat(20_000)}`).expect(431);

  expect(body.message).toMatch(/header overflow/i);
});

test('an unexpected failure gets a JSON 500 without its details', async () => {
  const loadSnapshot = () => Promise.reject(new Error('private detail'));
  const app = createApp({
    config: parseConfig({ DATABASE_URL: databaseUrl }),
    catalog: { loadCategories: loadSnapshot, loadLessons: loadSnapshot },
    logger: pino({ level: 'silent' }),
  });

  await supertest(app).get('/v1/lessons').expect(500, { message: 'internal server error' });
});
