import { Card } from '@/components/ui/Card';
import { Separator } from '@/components/ui/Separator';
import { useManualSync } from '@/features/sync/hooks/useManualSync';
import { useTimeSinceSync } from '@/features/sync/hooks/useTimeSinceSync';
import { useStorageUsage } from '../hooks/useStorageUsage';
import { SettingsRow } from './SettingsRow';

export function SyncSetting() {
  const { isSyncing, requestSync } = useManualSync();
  const timeSinceSync = useTimeSinceSync();
  const storageUsage = useStorageUsage();
  return (
    <Card>
      <SettingsRow
        icon="refresh-cw"
        label="Sync now"
        color="accentText"
        value={isSyncing ? 'Syncing…' : timeSinceSync}
        disabled={isSyncing}
        onPress={requestSync}
      />
      <Separator />
      <SettingsRow icon="hard-drive" label="Storage used" value={storageUsage} />
    </Card>
  );
}
