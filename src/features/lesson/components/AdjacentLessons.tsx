import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { replaceLesson } from '@/features/catalog/lessonNavigation';
import type { LessonSummary } from '@/features/catalog/types';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';

const DIRECTIONS = {
  previous: { label: 'Previous', icon: 'arrow-left', flexDirection: 'row', textAlign: 'left' },
  next: { label: 'Next', icon: 'arrow-right', flexDirection: 'row-reverse', textAlign: 'right' },
} as const;

interface Props {
  previousLesson: LessonSummary | undefined;
  nextLesson: LessonSummary | undefined;
}

export function AdjacentLessons({ previousLesson, nextLesson }: Props) {
  const isSideBySide = !useIsNarrowLayout();

  const renderLink = (direction: keyof typeof DIRECTIONS, lesson: LessonSummary) => {
    const { label, icon, flexDirection, textAlign } = DIRECTIONS[direction];
    return (
      <Card
        aria-label={`${label}: ${lesson.title}`}
        onPress={() => replaceLesson(lesson.id)}
        style={[styles.link, { flexDirection }, isSideBySide && styles.flexible]}
      >
        <Icon name={icon} />
        <View style={styles.flexible}>
          <Text variant="caption" color="textMuted" style={{ textAlign }}>
            {label}
          </Text>
          <Text variant="smallStrong" numberOfLines={2} style={{ textAlign }}>
            {lesson.title}
          </Text>
        </View>
      </Card>
    );
  };

  return (
    <View style={[styles.links, isSideBySide && styles.sideBySide]}>
      {previousLesson && renderLink('previous', previousLesson)}
      {nextLesson && renderLink('next', nextLesson)}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { gap: SPACING.md },
  sideBySide: { flexDirection: 'row' },
  link: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.md },
  flexible: { flex: 1 },
});
