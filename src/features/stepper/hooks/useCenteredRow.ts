import { useEffect, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

interface CenteredRow {
  rowHeight: number;
  handleRowLayout: (event: LayoutChangeEvent) => void;
}

/**
 * Scrolls so that the row which last reported its layout is centred in the viewport. The space
 * above it is a multiple of `snapInterval`, which keeps the first visible line whole.
 */
export function useCenteredRow(
  scrollViewRef: RefObject<ScrollView | null>,
  viewportHeight: number,
  snapInterval = 1
): CenteredRow {
  const isMotionReduced = useReducedMotion();
  const [row, setRow] = useState({ y: 0, height: 0 });

  useEffect(() => {
    const freeIntervalCount = Math.round(Math.max(0, viewportHeight - row.height) / snapInterval);
    const margin = Math.floor(freeIntervalCount / 2) * snapInterval;
    scrollViewRef.current?.scrollTo({ y: Math.max(0, row.y - margin), animated: !isMotionReduced });
  }, [scrollViewRef, row, viewportHeight, snapInterval, isMotionReduced]);

  return { rowHeight: row.height, handleRowLayout: event => setRow(event.nativeEvent.layout) };
}
