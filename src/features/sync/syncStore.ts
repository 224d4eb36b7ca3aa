import { create } from 'zustand';

import type { SyncOptions, SyncProgress, SyncResult } from './syncCatalog';
import { getFailureCause, type SyncFailureCause } from './syncFailure';

export type SyncStatus = 'idle' | 'syncing' | 'error';

interface SyncState {
  status: SyncStatus;
  /** The technical message of the last failure. It remains until a sync succeeds. */
  lastError: string | null;
  /** Set and cleared together with `lastError`. */
  failureCause: SyncFailureCause | null;
  /** In device time, as epoch milliseconds. */
  lastSyncSuccessAt: number | null;
  /** Null except while downloaded lessons are being stored. */
  progress: SyncProgress | null;
}

type SyncTask = (options: Pick<SyncOptions, 'signal' | 'onProgress'>) => Promise<SyncResult>;

export const useSyncStore = create<SyncState>(() => ({
  status: 'idle',
  lastError: null,
  failureCause: null,
  lastSyncSuccessAt: null,
  progress: null,
}));

let activeSync: { controller: AbortController; result: Promise<boolean> } | null = null;

async function trackSyncStatus(task: SyncTask, signal: AbortSignal): Promise<boolean> {
  function finishSync(state: Partial<SyncState>): void {
    if (signal.aborted) return;
    activeSync = null;
    useSyncStore.setState({ ...state, progress: null });
  }

  useSyncStore.setState({ status: 'syncing' });
  try {
    const onProgress = (progress: SyncProgress) => useSyncStore.setState({ progress });
    const { lastSyncSuccessAt } = await task({ signal, onProgress });
    finishSync({ status: 'idle', lastError: null, failureCause: null, lastSyncSuccessAt });
    return true;
  } catch (error) {
    finishSync({ status: 'error', lastError: String(error), failureCause: getFailureCause(error) });
    return false;
  }
}

/** Runs `task`, or joins the sync in flight. Resolves with true on success and never rejects. */
export function runExclusiveSync(task: SyncTask): Promise<boolean> {
  if (!activeSync) {
    const controller = new AbortController();
    activeSync = { controller, result: trackSyncStatus(task, controller.signal) };
  }
  return activeSync.result;
}

/** Prevents the sync in flight from modifying storage or any store. */
export function cancelSync(): void {
  activeSync?.controller.abort();
  activeSync = null;
}

export function resetSyncStore(lastSyncSuccessAt: number | null): void {
  useSyncStore.setState({ ...useSyncStore.getInitialState(), lastSyncSuccessAt });
}
