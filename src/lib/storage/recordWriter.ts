import type { RecordRepository } from './recordRepository';

/** Neither callback runs for a write that a newer value of the same record has superseded. */
interface WriteCallbacks {
  onSuccess(id: string): void;
  onFailure(id: string, error: unknown): void;
}

export interface RecordWriter<Value> {
  /** Replaces any value of `id` that is still queued. An undefined `value` deletes the record. */
  enqueueWrite(id: string, value: Value | undefined): void;
  /** Blocks writes to `id` until its stored text has been backed up. */
  requireBackup(id: string): void;
  /** Deletes every record, after the writes that are already queued. */
  enqueueClear(): Promise<void>;
}

/** Runs the writes to `repository` one at a time, in call order. */
export function createRecordWriter<Value extends object>(
  repository: RecordRepository<Value>,
  { onSuccess, onFailure }: WriteCallbacks
): RecordWriter<Value> {
  const queuedValues = new Map<string, Value | undefined>();
  const idsRequiringBackup = new Set<string>();
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueueTask(task: () => Promise<void>): Promise<void> {
    const result = queueTail.then(task);
    queueTail = Promise.allSettled([result]);
    return result;
  }

  async function writeQueuedValue(id: string): Promise<void> {
    if (!queuedValues.has(id)) return;
    const value = queuedValues.get(id);
    queuedValues.delete(id);
    try {
      if (idsRequiringBackup.has(id)) await repository.backUpRecord(id);
      idsRequiringBackup.delete(id);
      await repository.writeRecord(id, value);
      if (!queuedValues.has(id)) onSuccess(id);
    } catch (error) {
      if (!queuedValues.has(id)) onFailure(id, error);
    }
  }

  async function deleteAllRecords(): Promise<void> {
    await repository.deleteAllRecords();
    idsRequiringBackup.clear();
    // A write that was queued during the deletion must not restore its record.
    queuedValues.clear();
  }

  return {
    enqueueWrite(id, value) {
      if (!queuedValues.has(id)) void enqueueTask(() => writeQueuedValue(id));
      queuedValues.set(id, value);
    },
    requireBackup(id) {
      idsRequiringBackup.add(id);
    },
    enqueueClear: () => enqueueTask(deleteAllRecords),
  };
}
