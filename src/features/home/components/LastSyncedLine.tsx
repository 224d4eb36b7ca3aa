import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useTimeSinceSync } from '@/features/sync/hooks/useTimeSinceSync';

export function LastSyncedLine() {
  const timeSinceSync = useTimeSinceSync();
  return (
    <View style={styles.line}>
      <Icon name="refresh-cw" size={12} color="textMuted" />
      <Text variant="caption" color="textMuted" style={styles.label}>
        Last synced {timeSinceSync}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  label: { flexShrink: 1 },
});
