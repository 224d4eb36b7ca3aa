import type { Database } from '../database/connection.js';
import { categories, lessons } from '../database/schema.js';
import { createTableReader, type TableReader } from '../database/tableReader.js';
import { batchCalls } from './batchCalls.js';
import { buildSnapshot, type Snapshot } from './snapshot.js';

/** Resolves to a snapshot that includes every edit committed before the call. */
export type SnapshotLoader = () => Promise<Snapshot>;

export interface Catalog {
  loadCategories: SnapshotLoader;
  loadLessons: SnapshotLoader;
}

export function createSnapshotLoader(reader: TableReader): SnapshotLoader {
  let snapshot: Snapshot | undefined;

  return batchCalls(async () => {
    if (!snapshot || snapshot.version !== (await reader.readVersion())) {
      const contents = await reader.readContents([...(snapshot?.entries.keys() ?? [])]);
      snapshot = buildSnapshot(contents, snapshot);
    }
    return snapshot;
  });
}

export function createCatalog(database: Database): Catalog {
  return {
    loadCategories: createSnapshotLoader(createTableReader(database, categories)),
    loadLessons: createSnapshotLoader(createTableReader(database, lessons)),
  };
}
