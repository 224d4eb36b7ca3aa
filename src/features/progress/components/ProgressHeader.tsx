import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import type { ProgressSummary } from '../summarizeProgress';
import { ProgressLabel } from './ProgressLabel';

interface Props {
  tile: ReactNode;
  title: string;
  description: string;
  progress: ProgressSummary;
  children: ReactNode;
}

/** The header of a list of lessons. `children` are the controls below the description. */
export function ProgressHeader({ tile, title, description, progress, children }: Props) {
  const showsGraphics = !useHasLargeText();
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        {showsGraphics && tile}
        <View style={styles.titles}>
          <Text role="heading" variant="heading" numberOfLines={3}>
            {title}
          </Text>
          <ProgressLabel progress={progress} />
        </View>
        {showsGraphics && progress.lessonCount > 0 && (
          <ProgressRing fraction={progress.fraction} size={48} strokeWidth={4}>
            <Text variant="captionStrong" allowFontScaling={false}>
              {Math.round(progress.fraction * 100)}%
            </Text>
          </ProgressRing>
        )}
      </View>
      {description !== '' && (
        <Text variant="small" color="textMuted">
          {description}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  titles: { flex: 1 },
});
