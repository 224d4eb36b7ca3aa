import assert from 'node:assert';
import { createHash } from 'node:crypto';
import type { ContentRow } from '../database/schema.js';
import type { TableContents } from '../database/tableReader.js';
import { isLive, mapRowToItem } from './items.js';

const CHECKSUM_MODULUS = 2 ** 32;
const BODY_PREFIX = Buffer.from('{"items":[');

interface Entry {
  /** A comma, then the item's JSON. */
  chunk: Buffer;
  timestamp: number;
  isLive: boolean;
}

export interface Page {
  /** Derived from database state alone, so every server instance computes the same value. */
  etag: string;
  /** The JSON body. Pages and successive snapshots share these buffers. */
  chunks: Buffer[];
}

/** One collection at one clock value. */
export interface Snapshot {
  version: string;
  /** Keyed by row version, in ascending timestamp order. */
  entries: ReadonlyMap<string, Entry>;
  checksum: string;
  fullPage: Page;
  getDeltaPage(sinceMs: number): Page;
}

function serializeRow(row: ContentRow): Entry {
  return {
    chunk: Buffer.from(`,${JSON.stringify(mapRowToItem(row))}`),
    timestamp: row.updatedAt.getTime(),
    isLive: isLive(row),
  };
}

function mergeEntries(rows: TableContents['rows'], previous?: Snapshot): Map<string, Entry> {
  return new Map(
    rows.map(({ rowVersion, row }) => {
      const entry = row ? serializeRow(row) : previous?.entries.get(rowVersion);
      assert(entry, `row version ${rowVersion} was neither read nor in the previous snapshot`);
      return [rowVersion, entry];
    })
  );
}

function computeChecksum(entries: Entry[]): string {
  const sum = entries.reduce((total, entry) => (total + entry.timestamp) % CHECKSUM_MODULUS, 0);
  return `${entries.length}-${sum}`;
}

/** Serializes the rows that were read, and takes the unchanged ones from `previous`. */
export function buildSnapshot(
  { version, clock, rows }: TableContents,
  previous?: Snapshot
): Snapshot {
  const entries = mergeEntries(rows, previous);
  const allEntries = [...entries.values()];
  const liveEntries = allEntries.filter(entry => entry.isLive);
  const digest = createHash('sha256').update(version).digest('base64url');
  const bodySuffix = Buffer.from(`],"maxUpdatedAt":"${clock.toISOString()}"}`);

  function createPage(kind: 'full' | 'delta', pageEntries: Entry[]): Page {
    const items = pageEntries.map(({ chunk }, index) => (index === 0 ? chunk.subarray(1) : chunk));
    return {
      etag: `W/"${digest}.${kind}.${items.length}"`,
      chunks: [BODY_PREFIX, ...items, bodySuffix],
    };
  }

  return {
    version,
    entries,
    checksum: computeChecksum(liveEntries),
    fullPage: createPage('full', liveEntries),
    getDeltaPage(sinceMs) {
      // Searching from the newest row costs one step per changed row, whatever the catalog's size.
      const startIndex = allEntries.findLastIndex(entry => entry.timestamp <= sinceMs) + 1;
      return createPage('delta', allEntries.slice(startIndex));
    },
  };
}
