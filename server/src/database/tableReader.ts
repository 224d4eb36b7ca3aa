import { and, eq, getTableName, sql } from 'drizzle-orm';
import type { Database } from './connection.js';
import { DatabaseUnavailableError, describeDatabaseError } from './errors.js';
import { contentClock, type ContentRow, type ContentTable } from './schema.js';

interface VersionedRow {
  rowVersion: string;
  /** Null if the caller listed `rowVersion` as known. */
  row: ContentRow | null;
}

export interface TableContents {
  /** Opaque. Equal versions guarantee the same table, rows and clock. */
  version: string;
  clock: Date;
  /** Every row, drafts and deleted rows included, in ascending `updatedAt` order. */
  rows: VersionedRow[];
}

export interface TableReader {
  /** Constant time. Resolves to null when `readContents` would refuse the table. */
  readVersion(): Promise<string | null>;
  readContents(knownRowVersions: string[]): Promise<TableContents>;
}

/**
 * The clock describes a table only while the table's advance_clock trigger is enabled. A restore
 * loads rows without that trigger, so the version is NULL until the restore ends, and the trigger's
 * row version (xmin) makes it differ afterwards.
 */
function buildVersionExpression(table: ContentTable) {
  return sql<string | null>`(
    SELECT concat_ws(
      '/', tgrelid, pg_trigger.xmin, ${contentClock.revision},
      extract(epoch FROM ${contentClock.updatedAt})
    )
    FROM pg_trigger
    WHERE tgrelid = to_regclass(${getTableName(table)})
      AND tgname = 'advance_clock'
      AND tgenabled <> 'D'
  )`;
}

/** `updated_at` alone can recur with different content after a restore, hence xmin. */
function buildRowVersionsSubquery(database: Database, table: ContentTable) {
  const rowVersion = sql<string | null>`concat_ws('/', ${table.id}, ${table.updatedAt}, xmin)`;
  return database
    .select({ id: table.id, updatedAt: table.updatedAt, rowVersion: rowVersion.as('row_version') })
    .from(table)
    .as('row_versions');
}

function throwUnavailable(cause: unknown): never {
  throw new DatabaseUnavailableError(describeDatabaseError(cause), { cause });
}

export function createTableReader(database: Database, table: ContentTable): TableReader {
  const tableName = getTableName(table);
  const version = buildVersionExpression(table);
  const rowVersions = buildRowVersionsSubquery(database, table);
  const { rowVersion } = rowVersions;
  // Until content_clock is analysed, the planner assumes that it has over a thousand rows and
  // JIT-compiles the join at every read. The limit corrects that estimate.
  const clockRow = database.select().from(contentClock).limit(1).as(getTableName(contentClock));
  const versionQuery = database
    .select({ version })
    .from(contentClock)
    .prepare(`read_${tableName}_version`);

  return {
    async readVersion() {
      const [result] = await versionQuery.execute().catch(throwUnavailable);
      return result?.version ?? null;
    },

    async readContents(knownRowVersions) {
      const isUnknown = sql`${rowVersion} <> ALL (${sql.param(knownRowVersions)}::text[])`;
      // One statement, so the clock and the rows come from one snapshot.
      const results = await database
        .select({ version, clock: clockRow.updatedAt, rowVersion, row: table })
        .from(clockRow)
        .leftJoin(rowVersions, sql`true`)
        .leftJoin(table, and(eq(table.id, rowVersions.id), isUnknown))
        .orderBy(rowVersions.updatedAt, rowVersions.id)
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
        // An empty table yields one result that holds only the clock.
        rows: results.flatMap(({ rowVersion, row }) => (rowVersion ? [{ rowVersion, row }] : [])),
      };
    },
  };
}
