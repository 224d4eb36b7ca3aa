import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { SolidIcon } from '@/components/ui/SolidIcon';
import type { LessonSummary } from '@/features/catalog/types';
import { playSelectionHaptic } from '@/lib/haptics';
import { toggleBookmark, useIsBookmarked } from '../bookmarkStore';

interface Props {
  lesson: LessonSummary;
  variant?: 'outlined' | 'plain';
}

export function BookmarkButton({ lesson, variant }: Props) {
  const isBookmarked = useIsBookmarked(lesson.id);
  const handlePress = () => {
    playSelectionHaptic();
    toggleBookmark(lesson.id);
  };
  return (
    <IconButton
      role="checkbox"
      aria-checked={isBookmarked}
      label={`Bookmark ${lesson.title}`}
      variant={variant}
      onPress={handlePress}
    >
      {isBookmarked ? (
        <SolidIcon name="bookmark" color="accentText" />
      ) : (
        <Icon name="bookmark" color="textMuted" />
      )}
    </IconButton>
  );
}
