import type { Collection } from '@/features/catalog/catalogSchemas';
import {
  computeChecksum,
  formatChecksum,
  subtractChecksums,
  type Checksum,
} from '@/lib/api/checksum';
import type { RecordVersion } from '@/lib/api/contentApi';

import type { Delta } from './parsePage';

const EMPTY_COLLECTION: Collection<never> = {
  records: [],
  skippedRecords: [],
  checksumOffset: { recordCount: 0, timestampSum: 0 },
};

/** Merges `delta` into `collection`. A full sync passes no collection. */
export function applyDelta<Item extends RecordVersion>(
  delta: Delta<Item>,
  compareRecords: (left: Item, right: Item) => number,
  collection: Collection<Item> = EMPTY_COLLECTION
): Collection<Item> {
  const isUnchanged = ({ id }: RecordVersion) => !delta.changedIds.has(id);
  const records = [...collection.records.filter(isUnchanged), ...delta.records];
  const skippedRecords = [
    ...collection.skippedRecords.filter(isUnchanged),
    ...delta.skippedRecords,
  ];
  if (delta.records.length > 0) records.sort(compareRecords);

  const checksumOffset: Checksum = delta.serverChecksum
    ? subtractChecksums(delta.serverChecksum, computeChecksum([...records, ...skippedRecords]))
    : collection.checksumOffset;
  return { records, skippedRecords, checksumOffset };
}

/**
 * Detects a server change that the delta did not carry, such as a restore from backup.
 * A mismatch that the last full sync already had is not one: repeating that sync cannot fix it.
 */
export function hasDiverged(previous: Collection<unknown>, next: Collection<unknown>): boolean {
  return formatChecksum(previous.checksumOffset) !== formatChecksum(next.checksumOffset);
}
