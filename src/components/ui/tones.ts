import type { ColorRole } from '@/constants/colors';

export const TONE_COLORS = {
  neutral: { background: 'surfaceMuted', foreground: 'textMuted' },
  accent: { background: 'accent', foreground: 'onAccent' },
  info: { background: 'accentMuted', foreground: 'accentText' },
  success: { background: 'successMuted', foreground: 'success' },
  warning: { background: 'warningMuted', foreground: 'warning' },
  error: { background: 'errorMuted', foreground: 'error' },
} as const satisfies Record<string, { background: ColorRole; foreground: ColorRole }>;

export type Tone = keyof typeof TONE_COLORS;
