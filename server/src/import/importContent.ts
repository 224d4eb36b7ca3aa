import { getTableColumns, type Column } from 'drizzle-orm';
import type { Database } from '../database/connection.js';
import { describeDatabaseError } from '../database/errors.js';
import { categories, lessons, type ContentTable } from '../database/schema.js';
import type { Content, SourceRecord } from './readContent.js';

export interface ImportOptions {
  /** Makes each existing row equal to its file, which also undoes unpublishing and deletion. */
  overwrite: boolean;
}

export interface ImportCounts {
  added: number;
  overwritten: number;
  skipped: number;
}

/** A trigger's message starts with a column name; files spell that field in camelCase. */
function describeRejection(error: unknown, table: ContentTable): string {
  const columns = Object.entries<Column>(getTableColumns(table));
  return describeDatabaseError(error).replace(
    /^\w+/,
    firstWord => columns.find(([, column]) => column.name === firstWord)?.[0] ?? firstWord
  );
}

async function importRecords(
  transaction: Pick<Database, 'insert' | 'select'>,
  table: ContentTable,
  records: SourceRecord[],
  { overwrite }: ImportOptions
): Promise<ImportCounts> {
  const existingRows = await transaction.select({ id: table.id }).from(table);
  const existingIds = new Set(existingRows.map(row => row.id));

  // One statement per record, so that a rejection can name its file. The validation trigger runs
  // before conflict handling, so a bad file is reported even if its row already exists.
  for (const { location, values } of records) {
    const insert = transaction.insert(table).values(values);
    const statement = overwrite
      ? insert.onConflictDoUpdate({ target: table.id, set: { ...values, deleted: false } })
      : insert.onConflictDoNothing();
    await statement.catch((cause: unknown) => {
      throw new Error(`${location}: ${describeRejection(cause, table)}`, { cause });
    });
  }

  const existingCount = records.filter(record => existingIds.has(record.values.id)).length;
  return {
    added: records.length - existingCount,
    overwritten: overwrite ? existingCount : 0,
    skipped: overwrite ? 0 : existingCount,
  };
}

/** Imports all of `content` or none of it. Rows without a file are never touched. */
export function importContent(database: Database, content: Content, options: ImportOptions) {
  return database.transaction(async transaction => ({
    categories: await importRecords(transaction, categories, content.categories, options),
    lessons: await importRecords(transaction, lessons, content.lessons, options),
  }));
}
