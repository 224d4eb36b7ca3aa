import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { withConnection } from './connection.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

export function migrateDatabase(databaseUrl: string): Promise<void> {
  return withConnection(databaseUrl, async database => {
    // Serializes concurrent deployments. Closing the connection releases the lock.
    await database.execute(sql`SELECT pg_advisory_lock(hashtext('lockstep migrations'))`);
    await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
  });
}
