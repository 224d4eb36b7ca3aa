import { pino } from 'pino';
import supertest, { type Response } from 'supertest';
import { onTestFinished } from 'vitest';
import { parseConfig } from '../../src/config.js';
import { startServer } from '../../src/server.js';
import { createContentDatabase } from './database.js';

/** Starts a server instance on loopback that is closed after the current test. */
export async function startInstance(databaseUrl: string, environment = {}) {
  const logLines: string[] = [];
  const logger = pino({ base: null }, { write: line => logLines.push(line) });
  const server = await startServer(
    parseConfig({ DATABASE_URL: databaseUrl, HOST: '127.0.0.1', PORT: '0', ...environment }),
    logger
  );
  onTestFinished(() => server.close());
  return { api: supertest(`http://127.0.0.1:${server.port}`), logLines };
}

export async function startServerWithDatabase(environment = {}) {
  const database = await createContentDatabase();
  return { ...database, ...(await startInstance(database.databaseUrl, environment)) };
}

export function getItemIds(response: Response): string[] {
  return response.body.items.map((item: { id: string }) => item.id);
}
