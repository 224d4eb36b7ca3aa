import { getMaximum } from '../collections';
import type { RowsDiagram } from '../model/types';
import { createLabel, fitText, type LayoutFactory } from './scene';

const LINE_PITCH = 16;

/** Plain lines of text; the last ones if not all fit. */
export const createOutputLayout: LayoutFactory<RowsDiagram> = (samples, width) => ({
  minWidth: Infinity,
  minHeight: LINE_PITCH,
  maxHeight: LINE_PITCH * getMaximum(samples, sample => sample.diagram.rows.length, 1),
  createScene: ({ rows }, height) => {
    const labels = rows
      .slice(-Math.floor(height / LINE_PITCH))
      .map((row, index) =>
        createLabel(fitText(row.label, width - 1), 'key', { x: 0, y: index * LINE_PITCH })
      );
    if (labels.length === 0) labels.push(createLabel('nothing yet', 'caption', { x: 0, y: 0 }));
    return { boxes: [], labels, edges: [] };
  },
});
