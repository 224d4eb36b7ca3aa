import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Logo } from '@/components/ui/Logo';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { RADIUS, SPACING } from '@/constants/layout';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { useCatalog } from '@/features/catalog/catalogStore';
import { useCompletedLessonIds } from '@/features/progress/progressStore';
import { summarizeProgress } from '@/features/progress/summarizeProgress';

export function HomeTopBar() {
  const progress = summarizeProgress(useCatalog().lessons, useCompletedLessonIds());
  return (
    <TopBar>
      <Logo size={32} />
      <ScreenTitle>Lockstep</ScreenTitle>
      {progress.lessonCount > 0 && (
        <Card accessible aria-label={progress.label} style={styles.progress}>
          <ProgressRing fraction={progress.fraction} size={20} />
          <Text variant="smallStrong" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
            {progress.completedCount} of {progress.lessonCount}
          </Text>
        </Card>
      )}
    </TopBar>
  );
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.md,
    borderRadius: RADIUS.pill,
  },
});
