import { Agent } from 'node:http';
import { describe, expect, test } from 'vitest';
import { generateDatabaseUrl } from './support/database.js';
import { startInstance, startServerWithDatabase } from './support/server.js';

const PRODUCTION = { NODE_ENV: 'production' };
const PROXY_HEADERS = { 'X-Forwarded-Proto': 'https', 'X-Forwarded-For': '203.0.113.7' };

describe('transport', () => {
  test('an HTTPS request gets content and HSTS', async () => {
    const { api } = await startServerWithDatabase(PRODUCTION);

    await api
      .get('/v1/lessons')
      .set(PROXY_HEADERS)
      .expect(200)
      .expect('Strict-Transport-Security', /^max-age=31536000/);
  });

  test.each([{}, { 'X-Forwarded-Proto': 'http' }])(
    'plain HTTP with %o is refused',
    async headers => {
      const { api } = await startServerWithDatabase(PRODUCTION);

      await api
        .get('/v1/lessons')
        .set(headers)
        .expect(403, { message: 'content is served over HTTPS only' });
    }
  );

  test('X-Forwarded-Proto from an untrusted peer is ignored', async () => {
    const { api } = await startServerWithDatabase({ ...PRODUCTION, TRUSTED_PROXIES: '192.0.2.1' });

    await api.get('/v1/lessons').set(PROXY_HEADERS).expect(403);
  });

  test('the health check allows plain HTTP', async () => {
    const { api } = await startServerWithDatabase(PRODUCTION);

    await api.get('/health').expect(200);
  });
});

describe('rate limit', () => {
  async function startRateLimitedServer() {
    const { api } = await startServerWithDatabase({ RATE_LIMIT_PER_MINUTE: '1' });
    await api.get('/v1/lessons').set(PROXY_HEADERS).expect(200);
    return api;
  }

  test('500 phones behind one address can install at once', async () => {
    const { api } = await startServerWithDatabase(PRODUCTION);
    // Stays within the smallest common listen backlog, 128 on macOS.
    const agent = new Agent({ keepAlive: true, maxSockets: 100 });

    const installations = Array.from({ length: 500 }, async () => [
      (await api.get('/v1/categories').agent(agent).set(PROXY_HEADERS)).status,
      (await api.get('/v1/lessons').agent(agent).set(PROXY_HEADERS)).status,
    ]);

    expect(await Promise.all(installations)).toEqual(Array(500).fill([200, 200]));
  });

  test('a request over the limit gets a JSON 429 with Retry-After', async () => {
    const api = await startRateLimitedServer();

    await api
      .get('/v1/lessons')
      .set(PROXY_HEADERS)
      .expect('Retry-After', /^\d+$/)
      .expect(429, { message: 'rate limit of 1 requests per minute exceeded' });
  });

  test('each forwarded address has its own limit', async () => {
    const api = await startRateLimitedServer();

    await api.get('/v1/lessons').set('X-Forwarded-For', '203.0.113.8').expect(200);
  });

  test('the health check is exempt', async () => {
    const api = await startRateLimitedServer();

    await api.get('/health').set(PROXY_HEADERS).expect(200);
  });
});

describe('logs', () => {
  const IDENTIFYING_HEADERS = { ...PROXY_HEADERS, 'User-Agent': 'private', Cookie: 'id=private' };

  test('a request is logged as method, path, status and duration only', async () => {
    const { api, logLines } = await startServerWithDatabase();

    await api.get('/v1/lessons?note=private').set(IDENTIFYING_HEADERS);

    await expect
      .poll(() => logLines.map(line => JSON.parse(line)))
      .toEqual([
        {
          level: 30,
          time: expect.any(Number),
          msg: 'request completed',
          method: 'GET',
          path: '/v1/lessons',
          status: 200,
          durationMs: expect.any(Number),
        },
      ]);
  });

  test('a failed request is logged without an address or header', async () => {
    const { api, logLines } = await startInstance(generateDatabaseUrl());

    await api.get('/v1/lessons').set(IDENTIFYING_HEADERS).expect(503);

    await expect.poll(() => logLines.join('')).toContain('"status":503');
    expect(logLines.join('')).not.toMatch(/private|\d+\.\d+\.\d+\.\d+/);
  });
});
