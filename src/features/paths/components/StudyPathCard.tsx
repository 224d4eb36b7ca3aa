import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { GradientTile } from '@/components/ui/GradientTile';
import { Icon } from '@/components/ui/Icon';
import { PressableRow } from '@/components/ui/PressableRow';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Separator } from '@/components/ui/Separator';
import { Text } from '@/components/ui/Text';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { openLesson } from '@/features/catalog/lessonNavigation';
import { ProgressLabel } from '@/features/progress/components/ProgressLabel';
import type { ProgressSummary } from '@/features/progress/summarizeProgress';
import type { StudyPath } from '../studyPaths';

interface Props {
  path: StudyPath;
  progress: ProgressSummary;
}

export function StudyPathCard({ path, progress }: Props) {
  const { nextLesson } = progress;
  return (
    <Card>
      <PressableRow
        aria-label={`${path.name}, ${progress.label}`}
        onPress={() => router.navigate(`/path/${path.id}`)}
        style={styles.summary}
      >
        <GradientTile icon={path.icon} gradient={path.gradient} />
        <View style={styles.texts}>
          <Text variant="bodyStrong">{path.name}</Text>
          <ProgressLabel progress={progress} />
        </View>
        <ProgressRing fraction={progress.fraction} size={28}>
          {!nextLesson && <Icon name="check" size={14} color="success" />}
        </ProgressRing>
      </PressableRow>
      {nextLesson && (
        <>
          <Separator />
          <PressableRow
            aria-label={`Next in ${path.name}: ${nextLesson.title}`}
            onPress={() => openLesson(nextLesson.id)}
            style={styles.nextLesson}
          >
            <Text variant="small" color="textMuted">
              Next
            </Text>
            <Text variant="smallStrong" color="accentText" numberOfLines={2} style={styles.texts}>
              {nextLesson.title}
            </Text>
            <Icon name="arrow-right" size={18} color="accentText" />
          </PressableRow>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: SPACING.md },
  texts: { flex: 1 },
  nextLesson: { gap: SPACING.sm, minHeight: MIN_TOUCH_SIZE, paddingRight: 20 },
});
