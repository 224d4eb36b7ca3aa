import { readCatalogIndex, readLessonBody } from '@/features/catalog/catalogStorage';
import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';
import type { TestDatabase } from '../support/TestDatabase';

/** Every field of every live record, keyed by record ID. */
interface CatalogRecords {
  categories: Record<string, object>;
  lessons: Record<string, object>;
}

function indexById(records: { id: string }[]): Record<string, object> {
  return Object.fromEntries(records.map(record => [record.id, record]));
}

export async function readStoredRecords(storage: KeyValueStorage): Promise<CatalogRecords> {
  const index = await readCatalogIndex(storage);
  if (!index) throw new Error('storage has no readable catalog index');
  const lessons = await Promise.all(
    index.lessons.records.map(async lesson => ({
      ...lesson,
      ...(await readLessonBody(storage, lesson)),
    }))
  );
  return { categories: indexById(index.categories.records), lessons: indexById(lessons) };
}

/** Reads with SQL, so that the expected records depend on none of the server's code. */
export async function readDatabaseRecords(database: TestDatabase): Promise<CatalogRecords> {
  async function selectLiveRecords(tableName: string, columns: string) {
    const { rows } = await database.query(`
      SELECT json_strip_nulls(to_json(live)) AS record FROM (
        SELECT id, "order", ${columns},
          to_char(updated_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "updatedAt"
        FROM ${tableName} WHERE published AND NOT deleted
      ) AS live`);
    return indexById(rows.map(row => row.record));
  }

  return {
    categories: await selectLiveRecords('categories', 'name, icon, description'),
    lessons: await selectLiveRecords(
      'lessons',
      `category_id AS "categoryId", title, summary, difficulty, algorithm, python, questions, tags,
       explanation_md AS "explanationMd", video_id AS "videoId", related_ids AS "relatedIds",
       time_complexity AS "timeComplexity", space_complexity AS "spaceComplexity"`
    ),
  };
}
