import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { DifficultyBadge } from '@/features/catalog/components/DifficultyBadge';
import type { LessonBody, LessonSummary } from '@/features/catalog/types';

// Beyond this scale a long word of the title no longer fits on one line.
const MAX_TITLE_FONT_SCALE = 1.5;

interface Props {
  lesson: LessonSummary;
  body: LessonBody;
}

export function LessonHeader({ lesson, body: { timeComplexity, spaceComplexity } }: Props) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="display" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
        {lesson.title}
      </Text>
      <View style={styles.badges}>
        <DifficultyBadge difficulty={lesson.difficulty} />
        {timeComplexity ? <Badge icon="clock" label={`Time ${timeComplexity}`} /> : null}
        {spaceComplexity ? <Badge icon="database" label={`Space ${spaceComplexity}`} /> : null}
      </View>
      <Text color="textMuted">{lesson.summary}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingBottom: SPACING.md },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginBottom: SPACING.xs },
});
