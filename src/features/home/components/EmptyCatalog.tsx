import { EmptyState } from '@/components/ui/EmptyState';
import { useManualSync } from '@/features/sync/hooks/useManualSync';

export function EmptyCatalog() {
  const { isSyncing, requestSync } = useManualSync();
  return (
    <EmptyState
      icon="inbox"
      title="No lessons yet."
      description="Lessons appear here as soon as they are published."
      action={{
        label: 'Check again',
        icon: 'refresh-cw',
        disabled: isSyncing,
        onPress: requestSync,
      }}
    />
  );
}
