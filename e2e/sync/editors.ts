import * as fc from 'fast-check';
import { createCategory, createLesson } from '@test/factories';
import { TestDatabase } from '../support/TestDatabase';

const TEXT_COLUMNS = { categories: ['name'], lessons: ['title', 'algorithm', 'python'] };
const STATUS_ASSIGNMENTS = {
  unpublish: 'published = false',
  republish: 'published = true',
  delete: 'deleted = true',
};

/** One in 20 keeps its transaction open while other editors and syncs proceed. */
const delayMsArbitrary = fc.oneof(
  { weight: 19, arbitrary: fc.constant(0) },
  { weight: 1, arbitrary: fc.integer({ min: 10, max: 80 }) }
);

const changeArbitrary = fc.record({
  tableName: fc.constantFrom('lessons', 'lessons', 'categories'),
  operation: fc.constantFrom(
    'insert',
    'insert',
    'edit',
    'edit',
    'unpublish',
    'republish',
    'delete'
  ),
  /** Selects the row to update, modulo the number of candidate rows. */
  rowIndex: fc.nat(),
});

const transactionArbitrary = fc.record({
  startDelayMs: delayMsArbitrary,
  changes: fc.array(changeArbitrary, { minLength: 1, maxLength: 3 }),
  endDelayMs: delayMsArbitrary,
  endStatement: fc.oneof(
    { weight: 9, arbitrary: fc.constant('COMMIT') },
    { weight: 1, arbitrary: fc.constant('ROLLBACK') }
  ),
});

type GeneratedValue<Source> = Source extends fc.Arbitrary<infer Value> ? Value : never;
type Change = GeneratedValue<typeof changeArbitrary>;
type Transaction = GeneratedValue<typeof transactionArbitrary>;

/** `changeId` is unique. It becomes the ID of an inserted row, or the text of an edited one. */
function applyChange(editor: TestDatabase, change: Change, changeId: string): Promise<unknown> {
  const { tableName, operation, rowIndex } = change;
  if (operation === 'insert') {
    return tableName === 'lessons'
      ? editor.insertLessons([createLesson({ id: changeId })])
      : editor.insertCategories([createCategory({ id: changeId })]);
  }

  const assignments =
    operation === 'edit'
      ? TEXT_COLUMNS[tableName].map(column => `${column} = '${column} ${changeId}'`).join(', ')
      : STATUS_ASSIGNMENTS[operation];
  return editor.query(
    `WITH candidates AS (SELECT id FROM ${tableName} WHERE published = $1 AND NOT deleted)
     UPDATE ${tableName} SET ${assignments} WHERE id = (
       SELECT id FROM candidates
       OFFSET $2 % (SELECT greatest(count(*), 1) FROM candidates) LIMIT 1
     )`,
    [operation !== 'republish', rowIndex]
  );
}

async function runTransaction(
  editor: TestDatabase,
  transaction: Transaction,
  transactionIndex: number
): Promise<void> {
  await editor.query(`BEGIN; SELECT pg_sleep(${transaction.startDelayMs / 1000})`);
  for (const [changeIndex, change] of transaction.changes.entries()) {
    await applyChange(editor, change, `change-${transactionIndex}-${changeIndex}`);
  }
  await editor.query(
    `SELECT pg_sleep(${transaction.endDelayMs / 1000}); ${transaction.endStatement}`
  );
}

interface EditorOptions {
  databaseUrl: string;
  editorCount: number;
  transactionCount: number;
  seed: number;
}

/** Runs generated transactions on concurrent connections. `seed` does not fix their interleaving. */
export async function runEditors({
  databaseUrl,
  editorCount,
  transactionCount,
  seed,
}: EditorOptions): Promise<void> {
  const queue = fc
    .sample(transactionArbitrary, { seed, numRuns: transactionCount, unbiased: true })
    .entries();

  async function runEditor(): Promise<void> {
    const editor = new TestDatabase(databaseUrl);
    await editor.connect();
    try {
      for (const [index, transaction] of queue) await runTransaction(editor, transaction, index);
    } finally {
      await editor.end();
    }
  }

  await Promise.all(Array.from({ length: editorCount }, runEditor));
}
