import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Logo } from '@/components/ui/Logo';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { useStartSync } from '@/features/sync/hooks/useStartSync';
import { SYNC_FAILURE_TEXTS } from '@/features/sync/syncFailure';
import { useSyncStore } from '@/features/sync/syncStore';
import { DownloadProgress } from './DownloadProgress';

export function DownloadScreen() {
  const failureCause = useSyncStore(state =>
    state.status === 'error' ? state.failureCause : null
  );
  const startSync = useStartSync();

  if (failureCause) {
    return (
      <Screen>
        <EmptyState
          icon="cloud-off"
          title={`Couldn't load lessons.\n${SYNC_FAILURE_TEXTS[failureCause].advice}`}
          description="You only need to be online once. After that, every lesson works offline."
          action={{ label: 'Retry', icon: 'refresh-cw', onPress: startSync }}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <View style={styles.brand}>
        <Logo size={96} />
        <Text variant="display" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE} style={styles.name}>
          Lockstep
        </Text>
        <Text
          color="textMuted"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.tagline}
        >
          From pseudocode to Python,{'\n'}one line at a time.
        </Text>
      </View>
      <DownloadProgress />
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
  name: { marginTop: SPACING.md },
  tagline: { textAlign: 'center' },
});
