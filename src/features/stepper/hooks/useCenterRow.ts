import type { RefObject } from 'react';
import type { LayoutRectangle, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/**
 * Returns a function that scrolls a row to the centre of the viewport. The space above the row is
 * a multiple of `snapInterval`, which keeps the first visible line whole.
 */
export function useCenterRow(
  scrollViewRef: RefObject<ScrollView | null>,
  viewportHeight: number,
  snapInterval = 1
): (row: LayoutRectangle) => void {
  const isMotionReduced = useReducedMotion();
  return row => {
    const freeIntervalCount = Math.round(Math.max(0, viewportHeight - row.height) / snapInterval);
    const margin = Math.floor(freeIntervalCount / 2) * snapInterval;
    scrollViewRef.current?.scrollTo({ y: Math.max(0, row.y - margin), animated: !isMotionReduced });
  };
}
