import { clamp, createRange, getMaximum } from '../collections';
import type { Row, RowsDiagram } from '../model/types';
import {
  CAPTION_HEIGHT,
  createLabel,
  fitText,
  measureText,
  type Layout,
  type Sample,
  type Scene,
} from './scene';

const MIN_ROW_PITCH = 19;
const MAX_ROW_PITCH = 36;
const MIN_VISIBLE_ROW_COUNT = 3;
const ROW_GAP = 3;
const TEXT_INSET = 18;
const FONT_SIZE = 12;

/** The label at the left and the detail at the right, padded with the code font's spaces. */
function formatRow({ label, detail }: Row, width: number): string {
  if (!detail) return fitText(label, width, FONT_SIZE);
  const detailText = fitText(
    detail,
    Math.max(width / 3, width - measureText(label.length + 1, FONT_SIZE)),
    FONT_SIZE
  );
  const labelWidth = width - measureText(detailText.length + 1, FONT_SIZE);
  const paddedLength = Math.floor((labelWidth * 10) / measureText(10, FONT_SIZE));
  return `${fitText(label, labelWidth + 1, FONT_SIZE).padEnd(paddedLength)} ${detailText}`;
}

/** Full-width rows. A stack grows upwards, and shows the outline of the rows that it will reach. */
export function createRowsLayout(
  samples: readonly Sample<RowsDiagram>[],
  width: number,
  isStack: boolean
): Layout<RowsDiagram> {
  const allRows = samples.flatMap(sample => sample.diagram.rows);
  const rowCount = getMaximum(samples, sample => sample.diagram.rows.length, 1);
  const pointerLength = isStack ? 0 : 1;
  const gutterWidth =
    measureText(getMaximum(allRows, row => row.caption.length) + pointerLength) + 6;
  const textLength = getMaximum(allRows, row => row.label.length + row.detail.length);

  return {
    minWidth: isStack ? Infinity : gutterWidth + measureText(textLength, FONT_SIZE) + TEXT_INSET,
    minHeight: Math.min(rowCount, MIN_VISIBLE_ROW_COUNT) * MIN_ROW_PITCH,
    maxHeight: rowCount * MAX_ROW_PITCH,
    createScene: ({ rows, focusIndex }, height) => {
      const slotCount = clamp(Math.floor(height / MIN_ROW_PITCH), 1, rowCount);
      const pitch = height / slotCount;
      const start = clamp(focusIndex - Math.floor(slotCount / 2), 0, rows.length - slotCount);
      const size = { width: width - gutterWidth, height: pitch - ROW_GAP };
      const scene: Scene = { boxes: [], labels: [], edges: [] };
      for (const slotIndex of createRange(slotCount)) {
        const row = rows[start + slotIndex];
        if (!row && !isStack) break;
        const y = (isStack ? slotCount - 1 - slotIndex : slotIndex) * pitch;
        scene.boxes.push({
          ...size,
          key: String(slotIndex),
          x: gutterWidth,
          y,
          label: row ? formatRow(row, size.width - TEXT_INSET) : '',
          mark: row?.mark ?? 'excluded',
          fontSize: FONT_SIZE,
          radius: 6,
          labelPosition: 'left',
        });
        if (!row) continue;
        const hasPointer = row.pointerNames.length > 0;
        const anchor = { x: 0, y: y + (size.height - CAPTION_HEIGHT) / 2 };
        const text = hasPointer ? `${row.caption || ' '}→` : row.caption;
        if (text) scene.labels.push(createLabel(text, hasPointer ? 'pointer' : 'caption', anchor));
      }
      return scene;
    },
  };
}
