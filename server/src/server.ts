import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Logger } from 'pino';
import { createApp } from './app.js';
import type { Config } from './config.js';
import { openPool } from './database/connection.js';
import { createHttpServer, drainConnections } from './httpServer.js';
import { createCatalog } from './services/catalog.js';

const LISTEN_BACKLOG = 2048;

export interface RunningServer {
  port: number;
  /** Stops accepting connections, finishes open requests, then closes the database pool. */
  close(): Promise<void>;
}

export async function startServer(config: Config, logger: Logger): Promise<RunningServer> {
  const database = openPool(config.DATABASE_URL, logger);
  const app = createApp({ config, catalog: createCatalog(database), logger });
  const server = createHttpServer(app);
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
