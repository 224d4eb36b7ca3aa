import { presentToast } from '@/components/ui/toastStore';
import { useSyncStore } from '../syncStore';
import { useStartSync } from './useStartSync';

/** State and handler for a sync button. The outcome is shown in a toast. */
export function useManualSync(): { isSyncing: boolean; requestSync: () => Promise<void> } {
  const isSyncing = useSyncStore(state => state.status === 'syncing');
  const startSync = useStartSync();

  async function requestSync(): Promise<void> {
    const hasSucceeded = await startSync();
    presentToast(
      hasSucceeded
        ? { message: 'Lessons are up to date', icon: 'check' }
        : { message: "Couldn't sync. Check your connection.", icon: 'wifi-off' }
    );
  }

  return { isSyncing, requestSync };
}
