import { randomUUID } from 'node:crypto';
import { Client, DatabaseError, escapeIdentifier, escapeLiteral } from 'pg';

const LOCAL_DATABASE_URL = 'postgres://lockstep:lockstep@127.0.0.1:5432';
const DEVELOPMENT_DATABASE = 'lockstep_dev';
const MAINTENANCE_DATABASE = 'postgres';
const CONNECTION_TIMEOUT_MS = 5000;
const UNKNOWN_DATABASE_SQLSTATE = '3D000';
const CONFIGURATION_HINT =
  'set DATABASE_URL=postgres://user:password@host:5432 for a role that may create databases';

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/**
 * Returns DATABASE_URL, or the local default login. If the URL names no database, or only the
 * maintenance database `postgres`, the result names `lockstep_dev` on the same server.
 */
function getDevelopmentDatabaseUrl(): string {
  const databaseUrl = process.env.DATABASE_URL?.trim() || LOCAL_DATABASE_URL;
  if (!/^postgres(ql)?:\/\//.test(databaseUrl) || !URL.canParse(databaseUrl)) {
    throw new Error(`DATABASE_URL is not a PostgreSQL URL: ${CONFIGURATION_HINT}.`);
  }
  return ['', MAINTENANCE_DATABASE].includes(getDatabaseName(databaseUrl))
    ? replaceDatabaseName(databaseUrl, DEVELOPMENT_DATABASE)
    : databaseUrl;
}

/** Returns the URL through which databases are created and dropped. */
export function getMaintenanceDatabaseUrl(): string {
  return replaceDatabaseName(getDevelopmentDatabaseUrl(), MAINTENANCE_DATABASE);
}

/** Rejects with a one-line message that says what to set and contains no password. */
async function executeStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.query(statement);
  } catch (cause) {
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new Error(
      `Cannot use PostgreSQL at ${client.host}:${client.port} (${message || code}): check that it is running, or ${CONFIGURATION_HINT}.`,
      { cause }
    );
  } finally {
    await client.end();
  }
}

export function checkConnection(databaseUrl: string): Promise<void> {
  return executeStatement(databaseUrl, 'SELECT 1');
}

/** Creates an empty database, with a unique name by default, and returns its URL. */
export async function createDatabase(
  databaseName = `lockstep_test_${randomUUID().replaceAll('-', '')}`
): Promise<string> {
  const maintenanceUrl = getMaintenanceDatabaseUrl();
  await executeStatement(
    maintenanceUrl,
    `CREATE DATABASE ${escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`
  );
  return replaceDatabaseName(maintenanceUrl, databaseName);
}

/** Drops the database that `createDatabase` returned, and disconnects its clients. */
export async function dropDatabase(databaseUrl: string): Promise<void> {
  const maintenanceUrl = replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE);
  const databaseName = getDatabaseName(databaseUrl);
  // WITH (FORCE) is denied to an ordinary role while an autovacuum worker is connected.
  await executeStatement(
    maintenanceUrl,
    `ALTER DATABASE ${escapeIdentifier(databaseName)} ALLOW_CONNECTIONS false;
     SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = ${escapeLiteral(databaseName)} AND usename = current_user`
  );
  await executeStatement(maintenanceUrl, `DROP DATABASE ${escapeIdentifier(databaseName)}`);
}

/** Creates the development database if it is absent, and returns its URL. */
export async function ensureDevelopmentDatabase(): Promise<string> {
  const databaseUrl = getDevelopmentDatabaseUrl();
  try {
    await checkConnection(databaseUrl);
  } catch (error) {
    const { cause } = error as Error;
    if (!(cause instanceof DatabaseError) || cause.code !== UNKNOWN_DATABASE_SQLSTATE) throw error;
    await createDatabase(getDatabaseName(databaseUrl));
  }
  return databaseUrl;
}
