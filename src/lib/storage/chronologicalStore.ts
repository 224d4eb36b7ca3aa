import {
  createRecordStore,
  type RecordState,
  type RecordStore,
  type RecordStoreOptions,
} from './recordStore';

interface ChronologicalStoreOptions<Value> extends RecordStoreOptions<Value> {
  getTimestamp(value: Value): number;
  maxRecordCount?: number;
}

interface ChronologicalStore<Value> extends RecordStore<Value> {
  selectNewestFirst(state: RecordState<Value>): Value[];
  /** Saves `id` as the newest record, and deletes the oldest ones beyond `maxRecordCount`. */
  setNewestRecord(id: string, createValue: (timestamp: number) => Value): void;
}

/** Creates a record store that is ordered by a timestamp in epoch milliseconds. */
export function createChronologicalStore<Value extends object>(
  options: ChronologicalStoreOptions<Value>
): ChronologicalStore<Value> {
  const { getTimestamp, maxRecordCount = Infinity } = options;
  const store = createRecordStore(options);

  function sortEntries({ records }: RecordState<Value>): [string, Value][] {
    return [...records].sort(([, left], [, right]) => getTimestamp(right) - getTimestamp(left));
  }

  /** Exceeds every stored timestamp, even after the device clock has been set back. */
  function getNextTimestamp(): number {
    const [newestEntry] = sortEntries(store.getState());
    return Math.max(Date.now(), newestEntry ? getTimestamp(newestEntry[1]) + 1 : 0);
  }

  return {
    ...store,
    selectNewestFirst: state =>
      sortEntries(state)
        .slice(0, maxRecordCount)
        .map(([, value]) => value),
    setNewestRecord(id, createValue) {
      store.setRecord(id, createValue(getNextTimestamp()));
      for (const [excessId] of sortEntries(store.getState()).slice(maxRecordCount)) {
        store.deleteRecord(excessId);
      }
    },
  };
}
