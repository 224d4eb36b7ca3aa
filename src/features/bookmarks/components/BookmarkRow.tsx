import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { presentToast } from '@/components/ui/toastStore';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import { LessonRow } from '@/features/catalog/components/LessonRow';
import type { LessonSummary } from '@/features/catalog/types';
import { useIsLessonComplete } from '@/features/progress/progressStore';
import { playSelectionHaptic } from '@/lib/haptics';
import { removeBookmark, restoreBookmark, type Bookmark } from '../bookmarkStore';

const REMOVAL_SWIPE_DISTANCE = 96;
const ACCESSIBILITY_ACTIONS = [{ name: 'remove', label: 'Remove bookmark' }];

interface Props {
  bookmark: Bookmark;
  lesson: LessonSummary;
}

export function BookmarkRow({ bookmark, lesson }: Props) {
  const { colors } = useTheme();
  const isComplete = useIsLessonComplete(lesson.id);

  const removeWithUndo = () => {
    playSelectionHaptic();
    removeBookmark(lesson.id);
    presentToast({
      message: 'Bookmark removed',
      icon: 'trash-2',
      action: { label: 'Undo', onPress: () => restoreBookmark(bookmark) },
    });
  };

  const renderRemoveAction = () => (
    <View aria-hidden style={[styles.action, { backgroundColor: colors.danger }]}>
      <View style={styles.actionLabel}>
        <Icon name="trash-2" color="onAccent" />
        <Text variant="captionStrong" color="onAccent">
          Remove
        </Text>
      </View>
    </View>
  );

  return (
    <Card>
      <ReanimatedSwipeable
        rightThreshold={REMOVAL_SWIPE_DISTANCE}
        renderRightActions={renderRemoveAction}
        onSwipeableOpen={removeWithUndo}
        childrenContainerStyle={{ backgroundColor: colors.surface }}
      >
        <LessonRow
          lesson={lesson}
          isComplete={isComplete}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={removeWithUndo}
        />
      </ReanimatedSwipeable>
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1, alignItems: 'flex-end', justifyContent: 'center' },
  actionLabel: { alignItems: 'center', gap: 2, paddingHorizontal: SPACING.xl },
});
