import { getTableName, sql } from 'drizzle-orm';
import type { Database } from './connection.js';
import { DatabaseUnavailableError, describeDatabaseError } from './errors.js';
import { contentClock, type ContentRow, type ContentTable } from './schema.js';

export interface TableContents {
  /** Opaque. Equal versions guarantee equal rows and an equal clock. */
  version: string;
  clock: Date;
  /** Every row, drafts and deleted rows included, in ascending `updatedAt` order. */
  rows: ContentRow[];
}

export interface TableReader {
  /** Constant time. Resolves to null when `readContents` would refuse the table. */
  readVersion(): Promise<string | null>;
  readContents(): Promise<TableContents>;
}

/**
 * The clock describes a table only while the table's advance_clock trigger is enabled. A restore
 * loads rows without that trigger, so the version is NULL until the restore ends, and the trigger's
 * row version (xmin) makes it differ afterwards.
 */
function buildVersionExpression(table: ContentTable) {
  return sql<string | null>`(
    SELECT concat_ws('/', ${contentClock.updatedAt}, ${contentClock.revision}, pg_trigger.xmin)
    FROM pg_trigger
    WHERE tgrelid = to_regclass(${getTableName(table)})
      AND tgname = 'advance_clock'
      AND tgenabled <> 'D'
  )`;
}

function throwUnavailable(cause: unknown): never {
  throw new DatabaseUnavailableError(describeDatabaseError(cause), { cause });
}

export function createTableReader(database: Database, table: ContentTable): TableReader {
  const tableName = getTableName(table);
  const version = buildVersionExpression(table);
  const versionQuery = database
    .select({ version })
    .from(contentClock)
    .prepare(`read_${tableName}_version`);

  return {
    async readVersion() {
      const [result] = await versionQuery.execute().catch(throwUnavailable);
      return result?.version ?? null;
    },

    async readContents() {
      // One statement, so the clock and the rows come from one snapshot.
      const results = await database
        .select({ version, clock: contentClock.updatedAt, row: table })
        .from(contentClock)
        .leftJoin(table, sql`true`)
        .orderBy(table.updatedAt, table.id)
        .catch(throwUnavailable);
      const [firstResult] = results;
      if (!firstResult?.version) {
        throw new DatabaseUnavailableError(
          `content_clock is not tracking ${tableName}; a restore may be in progress`
        );
      }
      return {
        version: firstResult.version,
        clock: firstResult.clock,
        rows: results.map(result => result.row).filter(row => row !== null),
      };
    },
  };
}
