import type { ColorRole, Colors } from '@/constants/colors';

const MIN_TEXT_CONTRAST_RATIO = 4.5;

interface ColorPair {
  foreground: ColorRole;
  background: ColorRole;
}

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor: string): number {
  const readChannel = (offset: number) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * readChannel(1) + 0.7152 * readChannel(3) + 0.0722 * readChannel(5);
}

export function findLowContrastPairs(pairs: ColorPair[], colors: Colors): ColorPair[] {
  return pairs.filter(({ foreground, background }) => {
    const luminances = [foreground, background].map(role => getLuminance(colors[role]) + 0.05);
    return Math.max(...luminances) / Math.min(...luminances) < MIN_TEXT_CONTRAST_RATIO;
  });
}
