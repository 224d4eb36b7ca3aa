import type { GenericSchema } from 'valibot';

import { readEntries, removeMatchingKeys } from './bulkOperations';
import type { KeyValueStorage } from './keyValueStorage';
import { parseStoredValue, serializeStoredValue } from './storedValue';

/** Stores each record under `<namespace>:<id>`, so that corruption affects only that record. */
export function createRecordRepository<Value extends object>(
  storage: KeyValueStorage,
  namespace: string,
  schema: GenericSchema<unknown, Value>
) {
  const keyPrefix = `${namespace}:`;
  const backupKeyPrefix = `${namespace}-backup:`;
  const getKey = (id: string) => keyPrefix + id;
  const getId = (key: string) => key.slice(keyPrefix.length);

  return {
    selectIds(keys: readonly string[]): string[] {
      return keys.filter(key => key.startsWith(keyPrefix)).map(getId);
    },

    /** Never rejects: a corrupt or unreadable record is null. */
    async readRecords(ids: readonly string[]): Promise<[string, Value | null][]> {
      const entries = await readEntries(storage, ids.map(getKey));
      return entries.map(([key, text]) => [getId(key), parseStoredValue(schema, text)]);
    },

    /** Never rejects: an absent record is undefined, and a corrupt or unreadable one is null. */
    readRecord(id: string): Promise<Value | undefined | null> {
      return storage.getItem(getKey(id)).then(
        text => (text === null ? undefined : parseStoredValue(schema, text)),
        () => null
      );
    },

    /** Deletes the record if `value` is undefined. */
    writeRecord(id: string, value: Value | undefined): Promise<void> {
      return value === undefined
        ? storage.removeItem(getKey(id))
        : storage.setItem(getKey(id), serializeStoredValue(value));
    },

    /** Copies the record's raw text to a backup key. Rejects if the text cannot be read. */
    async backUpRecord(id: string): Promise<void> {
      const text = await storage.getItem(getKey(id));
      if (text !== null) await storage.setItem(`${backupKeyPrefix}${id}:${Date.now()}`, text);
    },

    /** Deletes every record, including corrupt ones and backups. */
    deleteAllRecords(): Promise<void> {
      return removeMatchingKeys(
        storage,
        key => key.startsWith(keyPrefix) || key.startsWith(backupKeyPrefix)
      );
    },
  };
}

export type RecordRepository<Value extends object> = ReturnType<
  typeof createRecordRepository<Value>
>;
