import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { PressableRow } from '@/components/ui/PressableRow';
import { Text } from '@/components/ui/Text';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { DIFFICULTY_LABELS } from '../difficulty';
import { useCategoryAppearance } from '../hooks/useCategoryAppearance';
import { usePrefetchLessonBody } from '../hooks/useLessonBody';
import { openLesson } from '../lessonNavigation';
import type { LessonSummary } from '../types';
import { CategoryTile } from './CategoryTile';
import { DifficultyBadge } from './DifficultyBadge';

interface Props extends Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  lesson: LessonSummary;
  isComplete: boolean;
  /** `category` shows the category's tile and name; `summary` shows the lesson's summary. */
  detail?: 'category' | 'summary';
  /** Replaces the plain title, for example to highlight search matches. */
  title?: ReactNode;
  /** A button at the trailing edge, kept outside the row so that screen readers reach it. */
  trailingButton?: ReactNode;
  onOpen?: () => void;
}

export function LessonRow({
  lesson,
  isComplete,
  detail = 'category',
  title,
  trailingButton,
  onOpen,
  ...accessibilityProps
}: Props) {
  const category = useCategoryAppearance(lesson.categoryId);
  const prefetchBody = usePrefetchLessonBody(lesson);
  const hasLargeText = useHasLargeText();
  const detailText = detail === 'category' ? category.name : lesson.summary;
  const difficultyLabel = DIFFICULTY_LABELS[lesson.difficulty];

  const handlePress = () => {
    onOpen?.();
    openLesson(lesson.id);
  };

  return (
    <View style={styles.container}>
      <PressableRow
        aria-label={`${lesson.title}, ${difficultyLabel}${isComplete ? ', complete' : ''}`}
        accessibilityHint={detailText}
        onPressIn={prefetchBody}
        onPress={handlePress}
        style={[styles.row, trailingButton !== undefined && styles.rowWithButton]}
        {...accessibilityProps}
      >
        {detail === 'category' && <CategoryTile categoryId={lesson.categoryId} />}
        <View style={hasLargeText ? styles.stackedContent : styles.inlineContent}>
          <View style={styles.texts}>
            <Text variant="bodyStrong" numberOfLines={hasLargeText ? undefined : 2}>
              {title ?? lesson.title}
            </Text>
            <View style={styles.detailRow}>
              {isComplete && <Icon name="check-circle" size={15} color="success" />}
              <Text variant="small" color="textMuted" numberOfLines={1} style={styles.texts}>
                {detailText}
              </Text>
            </View>
          </View>
          <DifficultyBadge difficulty={lesson.difficulty} />
        </View>
      </PressableRow>
      {trailingButton !== undefined && <View style={styles.trailingButton}>{trailingButton}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  row: { paddingVertical: SPACING.md },
  rowWithButton: { paddingRight: MIN_TOUCH_SIZE + SPACING.xs },
  inlineContent: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  stackedContent: { flex: 1, alignItems: 'flex-start', gap: SPACING.xs },
  texts: { flexShrink: 1, maxWidth: '100%' },
  detailRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  trailingButton: { position: 'absolute', right: SPACING.xs },
});
