import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { expect, onTestFinished } from 'vitest';
import { parseConfig } from '../../src/config.js';
import { withConnection } from '../../src/database/connection.js';
import { migrateDatabase } from '../../src/database/migrate.js';

export type Columns = Record<string, unknown>;

const MAINTENANCE_URL = parseConfig(process.env).DATABASE_URL;

function getDatabaseName(databaseUrl: string) {
  return new URL(databaseUrl).pathname.slice(1);
}

async function executeMaintenance(statement: string) {
  await withConnection(MAINTENANCE_URL, database => database.execute(statement));
}

export function generateDatabaseUrl() {
  const url = new URL(MAINTENANCE_URL);
  url.pathname = `/lockstep_test_${randomUUID().replaceAll('-', '')}`;
  return url.href;
}

export function createDatabase(databaseUrl: string, templateUrl?: string) {
  const template = templateUrl ? getDatabaseName(templateUrl) : 'template0';
  return executeMaintenance(
    `CREATE DATABASE ${getDatabaseName(databaseUrl)} TEMPLATE ${template} ENCODING 'UTF8'`
  );
}

export async function dropDatabase(databaseUrl: string) {
  const databaseName = getDatabaseName(databaseUrl);
  // WITH (FORCE) is denied to an ordinary role while an autovacuum worker is connected.
  await executeMaintenance(`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = '${databaseName}' AND usename = current_user`);
  await executeMaintenance(`DROP DATABASE IF EXISTS ${databaseName}`);
}

/** Creates a database that is dropped after the current test. */
export async function createTemporaryDatabase(templateUrl?: string) {
  const databaseUrl = generateDatabaseUrl();
  onTestFinished(() => dropDatabase(databaseUrl));
  await createDatabase(databaseUrl, templateUrl);
  return databaseUrl;
}

/** Opens an editor's session that is closed after the current test. */
export async function connectEditor(databaseUrl: string) {
  const editor = new pg.Client(databaseUrl);
  await editor.connect();
  onTestFinished(() => editor.end());
  return editor;
}

/** Creates a migrated temporary database that contains the category `sorting`. */
export async function createContentDatabase() {
  const databaseUrl = await createTemporaryDatabase();
  await migrateDatabase(databaseUrl);
  const editor = await connectEditor(databaseUrl);
  await insertCategory(editor);
  return { databaseUrl, editor };
}

export async function insertRow(editor: pg.Client, table: string, columns: Columns) {
  const names = Object.keys(columns).map(pg.escapeIdentifier);
  const placeholders = names.map((_name, index) => `$${index + 1}`);
  const { rows } = await editor.query(
    `INSERT INTO ${table} (${names}) VALUES (${placeholders}) RETURNING *`,
    Object.values(columns)
  );
  return rows[0];
}

export function insertCategory(editor: pg.Client, columns: Columns = {}) {
  return insertRow(editor, 'categories', { id: 'sorting', name: 'Sorting', ...columns });
}

export function insertLesson(editor: pg.Client, columns: Columns = {}) {
  return insertRow(editor, 'lessons', {
    id: 'bubble-sort',
    category_id: 'sorting',
    title: 'Bubble sort',
    algorithm: 'total ← 1',
    python: 'total = 1',
    published: true,
    ...columns,
  });
}

export async function selectLessons(editor: pg.Client) {
  return (await editor.query('SELECT * FROM lessons ORDER BY id')).rows;
}

/** Resolves once another session is waiting for a lock that `editor` holds. */
export async function waitUntilBlocking(editor: pg.Client) {
  const query =
    'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))';
  await expect.poll(async () => (await editor.query(query)).rowCount).toBeGreaterThan(0);
}
