import { truncateText } from '@/lib/pseudocode';

import type { StepContext } from '../analysis/stepContext';
import type { Row, RowsDiagram } from './types';

const MAX_LINE_COUNT = 5;
const MAX_LINE_LENGTH = 80;

/** The latest lines that the program has printed. */
export function buildOutput({ state }: StepContext): RowsDiagram {
  const rows = state.output
    .split('\n')
    .slice(-MAX_LINE_COUNT - 1, -1)
    .map((line, index): Row => ({
      key: String(index),
      caption: '',
      label: truncateText(line, MAX_LINE_LENGTH),
      detail: '',
      mark: 'none',
      pointerNames: [],
    }));
  return { kind: 'rows', title: 'Printed', rows, focusIndex: rows.length - 1 };
}
