import { TONE_COLORS } from '@/components/ui/tones';
import { COLORS } from './colors';

const CODE_ROLES = [
  'codeText',
  'codeKeyword',
  'codeFunction',
  'codeString',
  'codeNumber',
  'codeComment',
  'codeOperator',
];

const TEXT_ROLES_BY_BACKGROUND = {
  background: ['text', 'textMuted', 'accentText', 'error'],
  surface: ['text', 'textMuted', 'accentText', 'error', 'success'],
  surfaceRaised: ['text'],
  primary: ['onPrimary', 'accentOnPrimary'],
  danger: ['onAccent'],
  codeHeader: ['textMuted', ...CODE_ROLES],
  codeBackground: ['codeLineNumber', ...CODE_ROLES],
  accentMuted: ['text', 'textMuted', 'success', ...CODE_ROLES],
};

const pairs = [
  ...Object.values(TONE_COLORS),
  ...Object.entries(TEXT_ROLES_BY_BACKGROUND).flatMap(([background, roles]) =>
    roles.map(foreground => ({ background, foreground }))
  ),
];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hexByte => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each(Object.entries(COLORS))(
  'keeps text contrast at 4.5:1 or more in the %s theme',
  (_, colors) => {
    const faintPairs = pairs.filter(
      ({ background, foreground }) => getContrastRatio(colors[background], colors[foreground]) < 4.5
    );
    expect(faintPairs).toEqual([]);
  }
);
