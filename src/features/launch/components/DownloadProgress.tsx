import { StyleSheet, View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import { useSyncStore } from '@/features/sync/syncStore';
import { useBottomPadding } from '@/hooks/useBottomPadding';

export function DownloadProgress() {
  const { colors } = useTheme();
  const progress = useSyncStore(state => state.progress);
  const isMotionReduced = useReducedMotion();
  const paddingBottom = useBottomPadding();
  return (
    <View accessible role="progressbar" style={[styles.container, { paddingBottom }]}>
      <View style={styles.labels}>
        <Text variant="smallStrong">Downloading lessons…</Text>
        {progress && (
          <Text variant="small" color="textMuted">
            {progress.storedCount} of {progress.totalCount}
          </Text>
        )}
      </View>
      <Bar
        indeterminate={!progress && !isMotionReduced}
        animated={!isMotionReduced}
        progress={progress?.totalCount ? progress.storedCount / progress.totalCount : 0}
        width={null}
        borderWidth={0}
        color={colors.accent}
        unfilledColor={colors.border}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md, marginBottom: 40, paddingHorizontal: 48 },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
