import { useCatalog } from '@/features/catalog/catalogStore';
import { StackNavigator } from '@/features/navigation/components/StackNavigator';
import { useAutomaticSync } from '@/features/sync/hooks/useAutomaticSync';
import { SYNC_FAILURE_TEXTS } from '@/features/sync/syncFailure';
import { useSyncStore } from '@/features/sync/syncStore';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { DownloadScreen } from './DownloadScreen';

export function LaunchGate() {
  const { isDownloaded } = useCatalog();
  const failureCause = useSyncStore(state => state.failureCause);
  useAutomaticSync();
  useAnnouncement(
    failureCause ? `Couldn't sync. ${SYNC_FAILURE_TEXTS[failureCause].advice}` : undefined
  );
  return isDownloaded ? <StackNavigator /> : <DownloadScreen />;
}
