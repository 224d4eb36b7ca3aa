import { computeChecksum, formatChecksum } from '@/lib/api/checksum';
import type {
  CategoryRecord,
  ContentApi,
  ContentPage,
  LessonRecord,
  PageRequest,
  Tombstone,
} from '@/lib/api/contentApi';

import { SEED_CATEGORIES, SEED_LESSONS } from './fakeApiSeed';

type ContentRecord = CategoryRecord | LessonRecord;

interface FakeApiSeed {
  categories?: CategoryRecord[];
  lessons?: LessonRecord[];
}

/** Every edit sets the record's `updatedAt` from the content clock, as the database does. */
export interface FakeApi extends ContentApi {
  /** Inserts `lesson`, or replaces the lesson with the same `id`. */
  saveLesson(lesson: LessonRecord): void;
  saveCategory(category: CategoryRecord): void;
  updateLesson(id: string, changes: Partial<LessonRecord>): void;
  updateCategory(id: string, changes: Partial<CategoryRecord>): void;
  setDelay(delayMs: number): void;
  setUnreachable(isUnreachable: boolean): void;
  setErrorStatus(status: number | null): void;
}

function isLive(record: ContentRecord): boolean {
  return record.published && !record.deleted;
}

function createTombstone({ id, published, deleted, updatedAt }: ContentRecord): Tombstone {
  return { id, published, deleted, updatedAt };
}

function selectItems(records: ContentRecord[], since: string | undefined): unknown[] {
  if (since === undefined) return records.filter(isLive);
  return records
    .filter(record => Date.parse(record.updatedAt) > Date.parse(since))
    .map(record => (isLive(record) ? record : createTombstone(record)));
}

function getRecord<Item>(table: Map<string, Item>, id: string): Item {
  const record = table.get(id);
  if (!record) throw new Error(`id must identify an existing record, received "${id}"`);
  return record;
}

function waitForDelay(delayMs: number, signal: AbortSignal | undefined): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, delayMs);
    signal?.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(new Error('Request aborted'));
    });
  });
}

/** Implements both content endpoints in memory. */
export function createFakeApi(seed: FakeApiSeed = {}): FakeApi {
  const { categories = SEED_CATEGORIES, lessons = SEED_LESSONS } = seed;
  const categoryTable = new Map(categories.map(category => [category.id, category]));
  const lessonTable = new Map(lessons.map(lesson => [lesson.id, lesson]));
  const seedTimestamps = [...categories, ...lessons].map(record => Date.parse(record.updatedAt));
  let clockMs = Math.max(0, ...seedTimestamps);
  let delayMs = 0;
  let isUnreachable = false;
  let errorStatus: number | null = null;

  function saveRecord<Item extends ContentRecord>(table: Map<string, Item>, record: Item): void {
    clockMs = Math.max(Date.now(), clockMs + 1);
    table.set(record.id, { ...record, updatedAt: new Date(clockMs).toISOString() });
  }

  async function fetchPage(
    table: ReadonlyMap<string, ContentRecord>,
    { since, signal }: PageRequest = {}
  ): Promise<ContentPage> {
    if (delayMs > 0) await waitForDelay(delayMs, signal);
    if (isUnreachable) throw new Error('Network Error');
    if (errorStatus !== null) throw new Error(`Request failed with status code ${errorStatus}`);

    const records = [...table.values()];
    return {
      items: selectItems(records, since),
      maxUpdatedAt: new Date(clockMs).toISOString(),
      checksum: formatChecksum(computeChecksum(records.filter(isLive))),
    };
  }

  return {
    fetchCategories: request => fetchPage(categoryTable, request),
    fetchLessons: request => fetchPage(lessonTable, request),
    saveLesson: lesson => saveRecord(lessonTable, lesson),
    saveCategory: category => saveRecord(categoryTable, category),
    updateLesson(id, changes) {
      saveRecord(lessonTable, { ...getRecord(lessonTable, id), ...changes });
    },
    updateCategory(id, changes) {
      saveRecord(categoryTable, { ...getRecord(categoryTable, id), ...changes });
    },
    setDelay(value) {
      delayMs = value;
    },
    setUnreachable(value) {
      isUnreachable = value;
    },
    setErrorStatus(value) {
      errorStatus = value;
    },
  };
}
