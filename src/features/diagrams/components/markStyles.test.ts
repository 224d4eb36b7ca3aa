import { COLORS, type ColorRole } from '@/constants/colors';
import { findLowContrastPairs } from '@test/contrast';

import { BOX_STYLES, LABEL_COLORS } from './markStyles';

const TEXT_PAIRS: { foreground: ColorRole; background: ColorRole }[] = [
  ...Object.values(BOX_STYLES),
  ...Object.values(LABEL_COLORS).map(foreground => ({
    foreground,
    background: 'surface' as const,
  })),
  { foreground: 'textMuted', background: 'warningMuted' },
  { foreground: 'textMuted', background: 'background' },
];

it.each(Object.entries(COLORS))(
  'keeps text contrast at 4.5:1 or more in the %s theme',
  (_, colors) => {
    expect(findLowContrastPairs(TEXT_PAIRS, colors)).toEqual([]);
  }
);
