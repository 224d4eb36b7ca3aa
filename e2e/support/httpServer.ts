import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

export const LOOPBACK_ADDRESS = '127.0.0.1';

export interface RunningServer {
  url: string;
  stop(): Promise<void>;
}

/** Listens on a free loopback port. */
export async function startHttpServer(handleRequest: RequestListener): Promise<RunningServer> {
  const server = createServer(handleRequest).listen(0, LOOPBACK_ADDRESS);
  await once(server, 'listening');

  return {
    url: `http://${LOOPBACK_ADDRESS}:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
