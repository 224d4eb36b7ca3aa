import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { CardSegment } from '@/components/ui/CardSegment';
import { SCREEN_MARGIN } from '@/constants/layout';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import type { LessonSummary } from '../types';

// Anchoring would leave the first results above the viewport after a filter change.
const NO_SCROLL_ANCHORING = { disabled: true };

interface Props {
  lessons: readonly LessonSummary[];
  renderRow: (lesson: LessonSummary) => ReactElement;
  header: ReactElement;
  emptyState: ReactElement;
  /** The list returns to the top when this value changes. */
  scrollResetKey?: string | null;
}

/** A virtualized list of lessons drawn as one card. */
export function LessonList({ lessons, renderRow, header, emptyState, scrollResetKey }: Props) {
  const paddingBottom = useBottomPadding();
  const listRef = useRef<FlashListRef<LessonSummary>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      data={lessons}
      keyExtractor={lesson => lesson.id}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === lessons.length - 1}>
          {renderRow(item)}
        </CardSegment>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingBottom }}
    />
  );
}
