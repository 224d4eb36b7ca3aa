import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';
import { onTestFinished } from 'vitest';

/** Forwards a loopback port to PostgreSQL, so that a test can simulate an outage. */
export async function startDatabaseProxy(databaseUrl: string) {
  const target = new pg.Client(databaseUrl);
  const sockets = new Set<Socket>();
  let isDiscarding = false;

  async function* forwardChunks(source: AsyncIterable<Buffer>) {
    for await (const chunk of source) if (!isDiscarding) yield chunk;
  }

  const server = createServer(client => {
    const upstream = connect(target.port, target.host);
    sockets.add(client).add(upstream);
    pipeline(client, forwardChunks, upstream, () => upstream.destroy());
    pipeline(upstream, client, () => client.destroy());
  });

  function refuseConnections() {
    server.close();
    sockets.forEach(socket => socket.destroy());
  }

  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(refuseConnections);
  const { port } = server.address() as AddressInfo;
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${port}`;

  return {
    databaseUrl: proxyUrl.href,
    refuseConnections,
    discardTraffic() {
      isDiscarding = true;
    },
    async resumeForwarding() {
      isDiscarding = false;
      if (!server.listening) await once(server.listen(port, '127.0.0.1'), 'listening');
    },
  };
}
