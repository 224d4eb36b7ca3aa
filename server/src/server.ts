import { once } from 'node:events';
import { createServer, STATUS_CODES, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Duplex } from 'node:stream';
import type { Logger } from 'pino';
import type { ErrorBody } from './api/schemas.js';
import { createApp } from './app.js';
import type { Config } from './config.js';
import { openPool } from './database/connection.js';
import { createCatalog } from './services/catalog.js';

// Longer than the usual 60 s idle timeout of proxies, so that the proxy closes first.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
// Longer than the app's 20 s sync timeout, shorter than the usual 30 s before SIGKILL.
const SHUTDOWN_TIMEOUT_MS = 25_000;
const IDLE_CHECK_INTERVAL_MS = 50;
const LISTEN_BACKLOG = 2048;

export interface RunningServer {
  port: number;
  /** Stops accepting connections, finishes open requests, then closes the database pool. */
  close(): Promise<void>;
}

/** Answers in JSON when Node's HTTP parser rejects a request before Express receives it. */
function handleClientError(error: NodeJS.ErrnoException, socket: Duplex): void {
  if (socket.writable) {
    const status = error.code === 'HPE_HEADER_OVERFLOW' ? 431 : 400;
    const body = JSON.stringify({ message: error.message } satisfies ErrorBody);
    const head = [
      `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
      'Content-Type: application/json; charset=utf-8',
      `Content-Length: ${Buffer.byteLength(body)}`,
      'Connection: close',
    ];
    socket.write(`${head.join('\r\n')}\r\n\r\n${body}`);
  }
  socket.destroy();
}

async function drainConnections(server: Server): Promise<void> {
  // close() alone leaves a keep-alive connection open if it becomes idle later.
  const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(idleCheck);
  clearTimeout(timeout);
}

export async function startServer(config: Config, logger: Logger): Promise<RunningServer> {
  const database = openPool(config.DATABASE_URL, logger);
  const app = createApp({ config, catalog: createCatalog(database), logger });
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  server.on('clientError', handleClientError);
  server.listen({ port: config.PORT, host: config.HOST, backlog: LISTEN_BACKLOG });
  await once(server, 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      await drainConnections(server);
      await database.$client.end();
    },
  };
}
