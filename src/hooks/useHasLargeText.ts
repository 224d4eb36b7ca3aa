import { useWindowDimensions } from 'react-native';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';

/** True when the system text size is so large that side-by-side content must stack. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_CONTROL_FONT_SCALE;
}
