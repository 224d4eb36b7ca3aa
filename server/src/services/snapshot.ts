import { createHash } from 'node:crypto';
import type { TableContents } from '../database/tableReader.js';
import { isLive, mapRowToItem } from './items.js';

const CHECKSUM_MODULUS = 2 ** 32;
const BODY_PREFIX = Buffer.from('{"items":[');

export interface Page {
  /** Derived from content alone, so every server instance computes the same value. */
  etag: string;
  /** The JSON body, as views of the snapshot's buffers. */
  chunks: Buffer[];
}

/** One collection at one clock value, serialized once. */
export interface Snapshot {
  version: string;
  checksum: string;
  fullPage: Page;
  getDeltaPage(sinceMs: number): Page;
}

function computeChecksum(timestamps: number[]): string {
  const sum = timestamps.reduce((total, timestamp) => (total + timestamp) % CHECKSUM_MODULUS, 0);
  return `${timestamps.length}-${sum}`;
}

/** Returns a function that gives the page of the items from `startIndex` on, without copying. */
function createPageSlicer(serializedItems: string[], clock: Date): (startIndex: number) => Page {
  const suffix = `],"maxUpdatedAt":"${clock.toISOString()}"}`;
  const body = Buffer.from(serializedItems.join(',') + suffix);
  const digest = createHash('sha256').update(body).digest('base64url');

  const itemOffsets: number[] = [];
  let nextOffset = 0;
  for (const serializedItem of serializedItems) {
    itemOffsets.push(nextOffset);
    nextOffset += Buffer.byteLength(serializedItem) + ','.length;
  }

  return startIndex => ({
    etag: `W/"${digest}.${startIndex}"`,
    chunks: [BODY_PREFIX, body.subarray(itemOffsets[startIndex] ?? -suffix.length)],
  });
}

export function buildSnapshot({ version, clock, rows }: TableContents): Snapshot {
  const entries = rows.map(row => ({
    json: JSON.stringify(mapRowToItem(row)),
    timestamp: row.updatedAt.getTime(),
    isLive: isLive(row),
  }));
  const liveEntries = entries.filter(entry => entry.isLive);
  const timestamps = entries.map(entry => entry.timestamp);
  const allItems = entries.map(entry => entry.json);
  const liveItems = liveEntries.map(entry => entry.json);
  const sliceAllItems = createPageSlicer(allItems, clock);

  return {
    version,
    checksum: computeChecksum(liveEntries.map(entry => entry.timestamp)),
    fullPage: createPageSlicer(liveItems, clock)(0),
    // Searching from the newest row costs one step per changed row, whatever the catalog's size.
    getDeltaPage: sinceMs =>
      sliceAllItems(timestamps.findLastIndex(timestamp => timestamp <= sinceMs) + 1),
  };
}
