import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '@/constants/layout';

/** Padding that lets the end of a full-height scroll view clear the home indicator. */
export function useBottomPadding(): number {
  return useSafeAreaInsets().bottom + SPACING.xl;
}
