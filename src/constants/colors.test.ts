import { TONE_COLORS } from '@/components/ui/tones';
import { findLowContrastPairs } from '@test/contrast';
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

it.each(Object.entries(COLORS))(
  'keeps text contrast at 4.5:1 or more in the %s theme',
  (_, colors) => {
    expect(findLowContrastPairs(pairs, colors)).toEqual([]);
  }
);
