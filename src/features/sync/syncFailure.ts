/** The downloaded content could not be written to the phone. */
export class StorageWriteError extends Error {}

export type SyncFailureCause = 'network' | 'storage';

export function getFailureCause(error: unknown): SyncFailureCause {
  return error instanceof StorageWriteError ? 'storage' : 'network';
}

export const SYNC_FAILURE_TEXTS = {
  network: {
    icon: 'wifi-off',
    advice: 'Check your connection.',
    banner: 'Offline — showing saved lessons.',
  },
  storage: {
    icon: 'hard-drive',
    advice: 'Free some space on your phone.',
    banner: 'No space to sync — showing saved lessons.',
  },
} as const satisfies Record<SyncFailureCause, unknown>;
