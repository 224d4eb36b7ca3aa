import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';
import { describeDatabaseError } from './errors.js';

const CONNECTION_TIMEOUT_MS = 2000;
const QUERY_TIMEOUT_MS = 4000;
const COMMAND_CONNECTION_TIMEOUT_MS = 10_000;

export type Database = NodePgDatabase;

/** Opens the server's connection pool. It connects on demand, so an outage needs no restart. */
export function openPool(databaseUrl: string, logger: Logger) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // The client-side timeout covers a silent network; the server-side one ends a lock wait.
    query_timeout: QUERY_TIMEOUT_MS,
    statement_timeout: QUERY_TIMEOUT_MS,
  });
  pool.on('error', error => {
    logger.warn({ reason: describeDatabaseError(error) }, 'idle database connection closed');
  });
  return drizzle(pool);
}

/** Runs `operation` on one dedicated connection with no query timeout, then closes it. */
export async function withConnection<Result>(
  databaseUrl: string,
  operation: (database: Database) => Promise<Result>
): Promise<Result> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: COMMAND_CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((cause: unknown) => {
    throw new Error(`Cannot connect to DATABASE_URL: ${describeDatabaseError(cause)}`, { cause });
  });
  try {
    return await operation(drizzle(client));
  } finally {
    await client.end();
  }
}
