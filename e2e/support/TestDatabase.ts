import { once } from 'node:events';
import { Client } from 'pg';
import type { CategoryRecord, LessonRecord } from '@/lib/api/contentApi';
import { spawnServerCommand } from '../../dev/processes';
import { CONTENT_DIRECTORY } from './contentLessons';

/** In foreign key order. */
const TABLE_NAMES = ['content_clock', 'categories', 'lessons'];

/** Maps a table name to its rows. */
type Backup = Map<string, object[]>;

function mapRecordToRow(record: object): object {
  const getColumnName = (field: string) => field.replace(/[A-Z]/g, '_$&').toLowerCase();
  return Object.fromEntries(
    Object.entries(record).map(([field, value]) => [getColumnName(field), value])
  );
}

/** One SQL connection to a test database, as an editor or an operator would have. */
export class TestDatabase extends Client {
  constructor(readonly url: string) {
    super({ connectionString: url });
  }

  applyMigrations(): Promise<void> {
    return this.runServerCommand('migrate');
  }

  importContent(contentDirectory = CONTENT_DIRECTORY): Promise<void> {
    return this.runServerCommand('import', [contentDirectory]);
  }

  insertCategories(categories: CategoryRecord[]): Promise<void> {
    return this.insertRows('categories', categories.map(mapRecordToRow));
  }

  insertLessons(lessons: LessonRecord[]): Promise<void> {
    return this.insertRows('lessons', lessons.map(mapRecordToRow));
  }

  async createBackup(): Promise<Backup> {
    const backup: Backup = new Map();
    for (const name of TABLE_NAMES) backup.set(name, (await this.query(`TABLE ${name}`)).rows);
    return backup;
  }

  /** Replaces every row, timestamps included, like `pg_restore --data-only --disable-triggers`. */
  async restoreBackup(backup: Backup): Promise<void> {
    await this.query('BEGIN');
    for (const name of [...TABLE_NAMES].reverse()) {
      await this.query(`ALTER TABLE ${name} DISABLE TRIGGER USER; DELETE FROM ${name}`);
    }
    for (const [name, rows] of backup) {
      await this.insertRows(name, rows);
      await this.query(`ALTER TABLE ${name} ENABLE TRIGGER USER`);
    }
    await this.query('COMMIT');
  }

  private async insertRows(tableName: string, rows: object[]): Promise<void> {
    await this.query(
      `INSERT INTO ${tableName} SELECT * FROM json_populate_recordset(NULL::${tableName}, $1)`,
      [JSON.stringify(rows)]
    );
  }

  private async runServerCommand(command: 'migrate' | 'import', args?: string[]): Promise<void> {
    const child = spawnServerCommand(command, {
      args,
      env: { DATABASE_URL: this.url },
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    const [exitCode] = await once(child, 'exit');
    if (exitCode !== 0) throw new Error(`Server command "${command}" exited with code ${exitCode}`);
  }
}
