import { StyleSheet, View } from 'react-native';
import { BackButton } from '@/components/ui/BackButton';
import { CrossFadeLayer } from '@/components/ui/CrossFadeLayer';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { BookmarkButton } from '@/features/bookmarks/components/BookmarkButton';
import { CategoryTile } from '@/features/catalog/components/CategoryTile';
import { useCategoryAppearance } from '@/features/catalog/hooks/useCategoryAppearance';
import type { LessonSummary } from '@/features/catalog/types';

const LABEL_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE };

interface Props {
  lesson: LessonSummary;
  /** Shows the lesson's title in place of its category. */
  showsTitle: boolean;
}

export function LessonTopBar({ lesson, showsTitle }: Props) {
  const category = useCategoryAppearance(lesson.categoryId);
  return (
    <TopBar>
      <BackButton />
      <View style={styles.center}>
        <CrossFadeLayer isActive={!showsTitle} style={styles.layer}>
          <CategoryTile categoryId={lesson.categoryId} size={22} />
          <Text variant="smallStrong" color="textMuted" style={styles.label} {...LABEL_PROPS}>
            {category.name}
          </Text>
        </CrossFadeLayer>
        <CrossFadeLayer isActive={showsTitle} style={styles.layer}>
          <Text variant="bodyStrong" style={styles.label} {...LABEL_PROPS}>
            {lesson.title}
          </Text>
        </CrossFadeLayer>
      </View>
      <BookmarkButton lesson={lesson} />
    </TopBar>
  );
}

const styles = StyleSheet.create({
  center: { flex: 1 },
  layer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    height: MIN_TOUCH_SIZE,
  },
  label: { flexShrink: 1 },
});
