import * as v from 'valibot';

import { parseChecksum, type Checksum } from '@/lib/api/checksum';
import type { ContentPage, RecordVersion, Tombstone } from '@/lib/api/contentApi';
import { timestampSchema } from '@/lib/api/timestampSchema';

import { logSkippedItem } from './logSkippedItem';

/** The fields that tombstones and live records have in common. */
const metadataSchema = v.object({
  id: v.pipe(v.string(), v.nonEmpty()),
  updatedAt: timestampSchema,
  published: v.optional(v.boolean(), true),
  deleted: v.optional(v.boolean(), false),
}) satisfies v.GenericSchema<unknown, Tombstone>;

export interface Delta<Item> {
  /** The IDs of valid records, skipped records and tombstones. */
  changedIds: Set<string>;
  records: Item[];
  skippedRecords: RecordVersion[];
  serverChecksum: Checksum | null;
}

/** Validates each item of `page` separately, and logs those that it skips. */
export function parsePage<Item>(
  page: ContentPage,
  recordType: 'category' | 'lesson',
  recordSchema: v.GenericSchema<unknown, Item>
): Delta<Item> {
  const delta: Delta<Item> = {
    changedIds: new Set(),
    records: [],
    skippedRecords: [],
    serverChecksum: parseChecksum(page.checksum),
  };

  for (const [itemIndex, item] of page.items.entries()) {
    const metadata = v.safeParse(metadataSchema, item);
    if (!metadata.success) {
      logSkippedItem(`${recordType} at items[${itemIndex}]`, metadata.issues);
      continue;
    }
    const { id, updatedAt, published, deleted } = metadata.output;
    delta.changedIds.add(id);
    if (deleted || !published) continue;

    const record = v.safeParse(recordSchema, item);
    if (record.success) {
      delta.records.push(record.output);
    } else {
      logSkippedItem(`${recordType} "${id}"`, record.issues);
      delta.skippedRecords.push({ id, updatedAt });
    }
  }
  return delta;
}
