import { useCatalog } from '@/features/catalog/catalogStore';
import { StackNavigator } from '@/features/navigation/components/StackNavigator';
import { useAutomaticSync } from '@/features/sync/hooks/useAutomaticSync';
import { DownloadScreen } from './DownloadScreen';

export function LaunchGate() {
  const { isDownloaded } = useCatalog();
  useAutomaticSync();
  return isDownloaded ? <StackNavigator /> : <DownloadScreen />;
}
