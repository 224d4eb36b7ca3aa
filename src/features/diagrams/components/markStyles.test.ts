import { COLORS, type ColorRole } from '@/constants/colors';

import { BOX_STYLES, LABEL_COLORS } from './markStyles';

function getLuminance(color: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

const TEXT_PAIRS: { foreground: ColorRole; background: ColorRole }[] = [
  ...Object.values(BOX_STYLES),
  ...Object.values(LABEL_COLORS).map(foreground => ({
    foreground,
    background: 'surface' as const,
  })),
  { foreground: 'textMuted', background: 'warningMuted' },
  { foreground: 'textMuted', background: 'background' },
];

test.each(['light', 'dark'] as const)('text has 4.5:1 contrast in the %s theme', scheme => {
  const failingPairs = TEXT_PAIRS.filter(({ foreground, background }) => {
    const luminances = [foreground, background].map(
      role => getLuminance(COLORS[scheme][role]) + 0.05
    );
    return Math.max(...luminances) / Math.min(...luminances) < 4.5;
  });
  expect(failingPairs).toEqual([]);
});
