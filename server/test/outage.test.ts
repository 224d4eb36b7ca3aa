import { expect, test } from 'vitest';
import {
  createContentDatabase,
  createTemporaryDatabase,
  waitUntilBlocking,
} from './support/database.js';
import { startInstance } from './support/server.js';
import { startDatabaseProxy } from './support/tcpProxy.js';

const UNAVAILABLE_BODY = { message: 'the content database is unavailable' };

async function startServerBehindProxy() {
  const { databaseUrl, editor } = await createContentDatabase();
  const proxy = await startDatabaseProxy(databaseUrl);
  const { api } = await startInstance(proxy.databaseUrl);
  await api.get('/health').expect(200, { status: 'ok' });
  return { api, proxy, editor };
}

test.each(['/health', '/v1/categories', '/v1/lessons'])(
  '%s answers 503 only while the database refuses connections',
  async path => {
    const { api, proxy } = await startServerBehindProxy();

    proxy.refuseConnections();
    await api.get(path).expect(503, UNAVAILABLE_BODY);

    await proxy.resumeForwarding();
    await api.get(path).expect(200);
  }
);

test('a silent database times out on open and new connections, then recovers', async () => {
  const { api, proxy } = await startServerBehindProxy();

  proxy.discardTraffic();
  await api.get('/health').expect(503, UNAVAILABLE_BODY);
  await api.get('/v1/lessons').expect(503, UNAVAILABLE_BODY);

  await proxy.resumeForwarding();
  await api.get('/v1/lessons').expect(200);
});

test('a connection lost during a query gets a 503', async () => {
  const { api, proxy, editor } = await startServerBehindProxy();
  await editor.query('BEGIN; LOCK TABLE content_clock');

  await Promise.all([
    api.get('/v1/lessons').expect(503, UNAVAILABLE_BODY),
    waitUntilBlocking(editor).then(proxy.refuseConnections),
  ]);
});

test('a server started during an outage recovers', async () => {
  const { databaseUrl } = await createContentDatabase();
  const proxy = await startDatabaseProxy(databaseUrl);
  proxy.refuseConnections();
  const { api } = await startInstance(proxy.databaseUrl);
  await api.get('/health').expect(503);

  await proxy.resumeForwarding();

  await api.get('/health').expect(200);
});

test('a database without migrations is unhealthy, and the log says why', async () => {
  const { api, logLines } = await startInstance(await createTemporaryDatabase());

  await api.get('/health').expect(503);

  expect(logLines.join('')).toContain('content_clock');
});
