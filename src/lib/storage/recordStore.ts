import type { GenericSchema } from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from './keyValueStorage';
import { createRecordRepository, type RecordRepository } from './recordRepository';
import { createRecordWriter, type RecordWriter } from './recordWriter';

export type SaveStatus = 'saved' | 'saving' | 'failed' | 'unreadable';

export interface RecordState<Value> {
  records: ReadonlyMap<string, Value>;
  saveStatuses: ReadonlyMap<string, SaveStatus>;
  /** The status of every other ID. It is `unreadable` if the keys could not be listed. */
  defaultSaveStatus: SaveStatus;
}

export interface RecordStoreOptions<Value> {
  namespace: string;
  schema: GenericSchema<unknown, Value>;
  /** An empty value stays in memory, and its record is deleted from storage. */
  isEmpty?(value: Value): boolean;
  onWriteFailure?(error: unknown): void;
}

export interface RecordStore<Value> extends StoreApi<RecordState<Value>> {
  /** Replaces the state. `keys` lists all of `storage`, or is null if listing failed. */
  loadRecords(storage: KeyValueStorage, keys: readonly string[] | null): Promise<void>;
  /** Updates the state synchronously, then storage. After a failed write the state keeps `value`. */
  setRecord(id: string, value: Value): void;
  deleteRecord(id: string): void;
  /** Repeats the write of a `failed` record, or the read of an `unreadable` one. */
  retryRecord(id: string): void;
  /** Rejects, and keeps the state, if storage fails. */
  clearRecords(): Promise<void>;
}

export function selectSaveStatus(state: RecordState<unknown>, id: string): SaveStatus {
  return state.saveStatuses.get(id) ?? state.defaultSaveStatus;
}

function createEmptyState<Value>(): RecordState<Value> {
  return { records: new Map(), saveStatuses: new Map(), defaultSaveStatus: 'saved' };
}

/** Creates a zustand store whose records are persisted under one storage key each. */
export function createRecordStore<Value extends object>(
  options: RecordStoreOptions<Value>
): RecordStore<Value> {
  const { namespace, schema, isEmpty, onWriteFailure } = options;
  const store = createStore(createEmptyState<Value>);
  let connection: { repository: RecordRepository<Value>; writer: RecordWriter<Value> } | undefined;

  const getSaveStatus = (id: string) => selectSaveStatus(store.getState(), id);

  function getConnection() {
    if (!connection) throw new Error(`Store "${namespace}" must be loaded before it is modified`);
    return connection;
  }

  function setSaveStatus(id: string, saveStatus: SaveStatus): void {
    store.setState(state => ({ saveStatuses: new Map(state.saveStatuses).set(id, saveStatus) }));
  }

  function setValue(id: string, value: Value | undefined): void {
    const records = new Map(store.getState().records);
    if (value === undefined) records.delete(id);
    else records.set(id, value);
    store.setState({ records });
  }

  function saveValue(id: string, value: Value | undefined): void {
    const { writer } = getConnection();
    const storedValue = value && isEmpty?.(value) ? undefined : value;
    setValue(id, value);
    if (getSaveStatus(id) === 'unreadable') {
      // Only new content replaces an unreadable record, and only after a backup.
      if (storedValue === undefined) return;
      writer.requireBackup(id);
    }
    setSaveStatus(id, 'saving');
    writer.enqueueWrite(id, storedValue);
  }

  function retryWrite(id: string): void {
    if (getSaveStatus(id) === 'failed') saveValue(id, store.getState().records.get(id));
  }

  async function retryRead(id: string): Promise<void> {
    const value = await getConnection().repository.readRecord(id);
    if (value === null || getSaveStatus(id) !== 'unreadable') return;
    setValue(id, value);
    setSaveStatus(id, 'saved');
  }

  function connectRepository(repository: RecordRepository<Value>): void {
    // A writer from an earlier load finishes its queue without updating the state.
    const writer = createRecordWriter(repository, {
      onSuccess(id) {
        if (connection?.writer !== writer) return;
        setSaveStatus(id, 'saved');
        // Storage accepts writes, so those that failed earlier may now succeed.
        [...store.getState().saveStatuses.keys()].forEach(retryWrite);
      },
      onFailure(id, error) {
        if (connection?.writer !== writer) return;
        setSaveStatus(id, 'failed');
        onWriteFailure?.(error);
      },
    });
    connection = { repository, writer };
  }

  return {
    ...store,
    async loadRecords(storage, keys) {
      const repository = createRecordRepository(storage, namespace, schema);
      const records = new Map<string, Value>();
      const saveStatuses = new Map<string, SaveStatus>();
      for (const [id, value] of await repository.readRecords(repository.selectIds(keys ?? []))) {
        if (value) records.set(id, value);
        else saveStatuses.set(id, 'unreadable');
      }
      connectRepository(repository);
      store.setState({ records, saveStatuses, defaultSaveStatus: keys ? 'saved' : 'unreadable' });
    },
    setRecord: saveValue,
    deleteRecord: id => saveValue(id, undefined),
    retryRecord(id) {
      if (getSaveStatus(id) === 'unreadable') void retryRead(id);
      else retryWrite(id);
    },
    async clearRecords() {
      await getConnection().writer.enqueueClear();
      store.setState(createEmptyState<Value>());
    },
  };
}
