import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { GradientView } from '@/components/ui/GradientView';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { GRADIENTS } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import { useCategoryAppearance } from '@/features/catalog/hooks/useCategoryAppearance';
import { openLesson } from '@/features/catalog/lessonNavigation';
import type { LessonSummary } from '@/features/catalog/types';

const PROMINENT_COLORS = {
  title: 'onAccent',
  detail: 'onAccent',
  arrow: 'accent',
  arrowBackground: 'onAccent',
} as const;

const PLAIN_COLORS = {
  title: 'text',
  detail: 'textMuted',
  arrow: 'text',
  arrowBackground: 'surfaceMuted',
} as const;

interface Props {
  lesson: LessonSummary;
  isProminent: boolean;
}

export function LessonCard({ lesson, isProminent }: Props) {
  const { colors } = useTheme();
  const category = useCategoryAppearance(lesson.categoryId);
  const roles = isProminent ? PROMINENT_COLORS : PLAIN_COLORS;
  return (
    <Card
      aria-label={`Open ${lesson.title}`}
      accessibilityHint={lesson.summary}
      onPress={() => openLesson(lesson.id)}
      style={[styles.card, isProminent && styles.borderless]}
    >
      {isProminent && <GradientView gradient={GRADIENTS.brand} style={StyleSheet.absoluteFill} />}
      <Text variant="caption" color={roles.detail} numberOfLines={1}>
        {category.name}
      </Text>
      <Text variant="heading" color={roles.title} numberOfLines={2}>
        {lesson.title}
      </Text>
      <View style={styles.footer}>
        <Text variant="small" color={roles.detail} numberOfLines={2} style={styles.summary}>
          {lesson.summary}
        </Text>
        <View style={[styles.arrow, { backgroundColor: colors[roles.arrowBackground] }]}>
          <Icon name="arrow-right" color={roles.arrow} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.xs, padding: SPACING.lg },
  borderless: { borderWidth: 0 },
  footer: { flexGrow: 1, flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  summary: { flex: 1 },
  arrow: {
    alignSelf: 'flex-end',
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
