import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { SPACING } from '@/constants/layout';
import { replaceLesson } from '@/features/catalog/lessonNavigation';
import type { LessonSummary } from '@/features/catalog/types';
import { router } from 'expo-router';

interface Props {
  nextLesson: LessonSummary | undefined;
  onRetake?: () => void;
  onReset: () => void;
}

export function CompletionCard({ nextLesson, onRetake, onReset }: Props) {
  return (
    <Card style={styles.card}>
      <View accessible style={styles.message}>
        <Animated.View entering={ZoomIn} style={styles.tile}>
          <IconTile icon="check" tone="success" size={64} />
        </Animated.View>
        <Text variant="heading" style={styles.text}>
          Lesson complete
        </Text>
        <Text variant="small" color="textMuted" style={styles.text}>
          {nextLesson
            ? `Up next: ${nextLesson.title}`
            : 'That was the last lesson in this category.'}
        </Text>
      </View>
      {nextLesson ? (
        <Button label="Next lesson" onPress={() => replaceLesson(nextLesson.id)} />
      ) : (
        <Button label="Browse lessons" onPress={() => router.dismissTo('/')} />
      )}
      <View style={styles.secondaryActions}>
        {onRetake && <TextButton label="Retake quiz" onPress={onRetake} />}
        <TextButton label="Reset lesson" onPress={onReset} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  message: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.lg },
  tile: { marginVertical: SPACING.sm },
  text: { textAlign: 'center' },
  secondaryActions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
