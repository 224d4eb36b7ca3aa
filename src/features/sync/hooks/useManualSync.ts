import { presentToast } from '@/components/ui/toastStore';
import { SYNC_FAILURE_TEXTS } from '../syncFailure';
import { useSyncStore } from '../syncStore';
import { useStartSync } from './useStartSync';

/** State and handler for a sync button. The outcome is shown in a toast. */
export function useManualSync(): { isSyncing: boolean; requestSync: () => Promise<void> } {
  const isSyncing = useSyncStore(state => state.status === 'syncing');
  const startSync = useStartSync();

  async function requestSync(): Promise<void> {
    await startSync();
    const { failureCause } = useSyncStore.getState();
    if (!failureCause) return presentToast({ message: 'Lessons are up to date', icon: 'check' });
    const { advice, icon } = SYNC_FAILURE_TEXTS[failureCause];
    presentToast({ message: `Couldn't sync. ${advice}`, icon });
  }

  return { isSyncing, requestSync };
}
