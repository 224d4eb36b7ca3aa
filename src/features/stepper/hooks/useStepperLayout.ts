import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getCodeTextStyle } from '@/constants/typography';
import { MIN_CODE_FONT_SIZE, usePreference } from '@/features/preferences/preferencesStore';
import { useSyncStore } from '@/features/sync/syncStore';

/** The top bar, panel switch, step description, playback controls and the gaps between them. */
const FIXED_CONTENT_HEIGHT = 304;
const OFFLINE_BANNER_HEIGHT = 48;
const MIN_PANEL_HEIGHT = 190;
const PANE_HEADER_HEIGHT = 26;
const CODE_HEIGHT_SHARE = 0.54;
const MIN_LINE_COUNTS = { twoPanes: 4, onePane: 3 };
const FONT_SIZE_REDUCTION = 2;

export interface StepperLayout {
  /** False when only one code pane fits, with a switch between the views. */
  showsBothPanes: boolean;
  codeFontSize: number;
  lineHeight: number;
  visibleLineCount: number;
}

/** Divides the window's height between the code panes and the panel above them. */
export function useStepperLayout(): StepperLayout {
  const { height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const codeFontSize = Math.max(
    MIN_CODE_FONT_SIZE,
    usePreference('codeFontSize') - FONT_SIZE_REDUCTION
  );
  const lineHeight = getCodeTextStyle(codeFontSize).lineHeight * fontScale;

  const bannerHeight = useSyncStore(state => (state.failureCause ? OFFLINE_BANNER_HEIGHT : 0));
  const flexibleHeight = height - insets.top - insets.bottom - FIXED_CONTENT_HEIGHT - bannerHeight;
  const codeHeight = Math.min(
    flexibleHeight * CODE_HEIGHT_SHARE,
    flexibleHeight - MIN_PANEL_HEIGHT
  );
  const lineCount = Math.floor((codeHeight - 2 * PANE_HEADER_HEIGHT) / lineHeight);
  const showsBothPanes = lineCount >= 2 * MIN_LINE_COUNTS.twoPanes;
  const visibleLineCount = showsBothPanes
    ? Math.floor(lineCount / 2)
    : Math.max(lineCount, MIN_LINE_COUNTS.onePane);

  return { showsBothPanes, codeFontSize, lineHeight, visibleLineCount };
}
