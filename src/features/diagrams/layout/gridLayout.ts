import { clamp, getMaximum } from '../collections';
import type { GridDiagram, GridHeader } from '../model/types';
import { areLabelsOverlapping } from './pointerLabels';
import {
  CAPTION_HEIGHT,
  createCenteredLabel,
  createLabel,
  EMPTY_LABEL,
  fitFontSize,
  fitText,
  measureText,
  VALUE_FONT_SIZE,
  type LayoutFactory,
  type Scene,
  type SceneLabel,
} from './scene';

const MIN_ROW_PITCH = 15;
const MAX_ROW_PITCH = 38;
const CELL_GAP = 2;

function formatRowPointer({ pointerNames }: GridHeader): string {
  return pointerNames.length > 0 ? `${pointerNames.join(',')}→` : '';
}

function getHeaderRole({ pointerNames }: GridHeader): SceneLabel['role'] {
  return pointerNames.length > 0 ? 'pointer' : 'caption';
}

export const createGridLayout: LayoutFactory<GridDiagram> = (samples, width) => {
  const diagrams = samples.map(sample => sample.diagram);
  const allRows = diagrams.flatMap(diagram => diagram.rows);
  const allColumns = diagrams.flatMap(diagram => diagram.columnHeaders);
  const rowCount = getMaximum(diagrams, diagram => diagram.rows.length, 1);
  const columnCount = getMaximum(diagrams, diagram => diagram.columnHeaders.length, 1);
  const labelLength = getMaximum(allRows, row =>
    getMaximum(row.cells, cell => cell?.label.length ?? 0)
  );
  const textLength = getMaximum(allColumns, header => header.label.length, labelLength);

  const measureGutter = (getText: (header: GridHeader) => string) =>
    Math.min(width / 3, measureText(getMaximum(allRows, row => getText(row.header).length)));
  const pointerWidth = measureGutter(formatRowPointer);
  const headerWidth = measureGutter(header => header.label);
  const gutterWidth = pointerWidth + headerWidth + 8;
  const minPitch = measureText(textLength) + 10;
  const pitch = Math.min((width - gutterWidth) / columnCount, Math.max(44, minPitch * 1.3));
  const hasColumnPointers = allColumns.some(header => header.pointerNames.length > 0);
  const headerHeight = CAPTION_HEIGHT * (hasColumnPointers ? 2 : 1) + 1;

  return {
    minWidth: gutterWidth + columnCount * minPitch,
    minHeight: headerHeight + rowCount * MIN_ROW_PITCH,
    maxHeight: headerHeight + rowCount * MAX_ROW_PITCH,
    createScene: ({ rows, columnHeaders }, height) => {
      const rowPitch = (height - headerHeight) / Math.max(rowCount, rows.length);
      const size = { width: pitch - CELL_GAP, height: rowPitch - CELL_GAP };
      const fontSize = fitFontSize(
        labelLength,
        size.width - 4,
        clamp(size.height - 5, 11, VALUE_FONT_SIZE)
      );
      const scene: Scene = { boxes: [], labels: [], edges: [] };

      let previousPointer: SceneLabel | undefined;
      columnHeaders.forEach((header, columnIndex) => {
        const x = gutterWidth + columnIndex * pitch + size.width / 2;
        const anchor = { x, y: headerHeight - CAPTION_HEIGHT - 1 };
        scene.labels.push(
          createCenteredLabel(fitText(header.label, pitch), getHeaderRole(header), anchor, width)
        );
        if (header.pointerNames.length === 0) return;
        const pointer = createCenteredLabel(
          `↓${header.pointerNames.join(',')}`,
          'pointer',
          { x, y: 0 },
          width
        );
        if (previousPointer && areLabelsOverlapping(pointer, previousPointer)) return;
        previousPointer = pointer;
        scene.labels.push(pointer);
      });

      rows.forEach(({ header, cells }, rowIndex) => {
        const y = headerHeight + rowIndex * rowPitch;
        const addLabel = (text: string, right: number, maxWidth: number) => {
          const anchor = { x: right, y: y + (size.height - CAPTION_HEIGHT) / 2 };
          const label = createLabel(fitText(text, maxWidth), getHeaderRole(header), anchor);
          if (text) scene.labels.push({ ...label, x: right - label.width });
        };
        addLabel(formatRowPointer(header), pointerWidth, pointerWidth);
        addLabel(header.label, gutterWidth - 5, headerWidth);
        if (cells.every(cell => !cell)) {
          scene.boxes.push({
            ...size,
            key: `${rowIndex}:0`,
            x: gutterWidth,
            y,
            label: '',
            mark: 'excluded',
            fontSize,
            radius: 4,
          });
        }
        cells.forEach((cell, columnIndex) => {
          if (!cell) return;
          scene.boxes.push({
            ...size,
            key: `${rowIndex}:${columnIndex}`,
            x: gutterWidth + columnIndex * pitch,
            y,
            label: fitText(cell.label, size.width, fontSize),
            mark: cell.mark,
            fontSize,
            radius: 4,
          });
        });
      });
      if (rows.length === 0) scene.labels.push(EMPTY_LABEL);
      return scene;
    },
  };
};
