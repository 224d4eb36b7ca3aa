import type { ColorRole } from '@/constants/colors';
import type { SceneBox, SceneLabel } from '../layout/scene';
import type { Mark } from '../model/types';

interface BoxStyle {
  background: ColorRole;
  foreground: ColorRole;
  border?: { color: ColorRole; width: number; isDashed?: boolean };
}

/** Marks differ in fill and outline as well as in hue. */
export const BOX_STYLES: Record<SceneBox['mark'], BoxStyle> = {
  none: { background: 'surfaceMuted', foreground: 'text' },
  read: { background: 'accent', foreground: 'onAccent' },
  current: { background: 'accent', foreground: 'onAccent' },
  written: {
    background: 'warningMuted',
    foreground: 'text',
    border: { color: 'warning', width: 2.5 },
  },
  referenced: {
    background: 'accentMuted',
    foreground: 'text',
    border: { color: 'accent', width: 1.25 },
  },
  filled: {
    background: 'successMuted',
    foreground: 'text',
    border: { color: 'success', width: 0.5 },
  },
  completed: {
    background: 'successMuted',
    foreground: 'text',
    border: { color: 'success', width: 2 },
  },
  excluded: {
    background: 'surface',
    foreground: 'textMuted',
    border: { color: 'codeLineNumber', width: 0.75, isDashed: true },
  },
  badge: { background: 'primary', foreground: 'onPrimary' },
};

export const EDGE_STYLES: Record<Mark, { color: ColorRole; width: number; dashes?: number[] }> = {
  none: { color: 'textMuted', width: 1.25 },
  read: { color: 'accentText', width: 3 },
  current: { color: 'accentText', width: 3 },
  referenced: { color: 'accentText', width: 1.25 },
  written: { color: 'warning', width: 3 },
  filled: { color: 'success', width: 1.25 },
  completed: { color: 'success', width: 4 },
  excluded: { color: 'codeLineNumber', width: 0.75, dashes: [2, 3] },
};

export const LABEL_COLORS: Record<SceneLabel['role'], ColorRole> = {
  caption: 'textMuted',
  key: 'text',
  pointer: 'accentText',
  edge: 'text',
  previous: 'textMuted',
};
