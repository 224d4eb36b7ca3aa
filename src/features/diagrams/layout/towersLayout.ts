import { getMaximum } from '../collections';
import type { GridDiagram } from '../model/types';
import { CAPTION_HEIGHT, createCenteredLabel, type LayoutFactory, type Scene } from './scene';

const MIN_DISC_PITCH = 15;
const MAX_DISC_PITCH = 30;
const MIN_DISC_WIDTH = 18;
const PEG_GAP = 10;
const PEG_TIP_HEIGHT = 8;
const FOOTER_HEIGHT = CAPTION_HEIGHT + 4;

/** Each row of the grid as discs on a peg. A disc's number is its size and its identity. */
export const createTowersLayout: LayoutFactory<GridDiagram> = (samples, width) => {
  const allRows = samples.flatMap(sample => sample.diagram.rows);
  const levelCount = getMaximum(allRows, row => row.cells.length);
  const maxSize = getMaximum(allRows, row => Number(row.cells[0]?.label ?? 0));
  const pegPitch = width / getMaximum(samples, sample => sample.diagram.rows.length);
  const baseWidth = pegPitch - PEG_GAP;
  return {
    minWidth: Infinity,
    minHeight: PEG_TIP_HEIGHT + levelCount * MIN_DISC_PITCH + FOOTER_HEIGHT,
    maxHeight: PEG_TIP_HEIGHT + levelCount * MAX_DISC_PITCH + FOOTER_HEIGHT,
    createScene: ({ rows }, height) => {
      const baseline = height - FOOTER_HEIGHT;
      const discPitch = (baseline - PEG_TIP_HEIGHT) / levelCount;
      const scene: Scene = { boxes: [], labels: [], edges: [] };
      rows.forEach(({ header, cells }, pegIndex) => {
        const x = (pegIndex + 0.5) * pegPitch;
        const path = `M${x} 0V${baseline}M${x - baseWidth / 2} ${baseline}h${baseWidth}`;
        scene.edges.push({ path, arrowheadPath: '', mark: 'none' });
        const text = [header.label, ...header.pointerNames].join(' ');
        const role = header.pointerNames.length > 0 ? 'pointer' : 'key';
        scene.labels.push(
          createCenteredLabel(text, role, { x, y: height - CAPTION_HEIGHT }, width)
        );
        cells.forEach((cell, level) => {
          if (!cell) return;
          const discWidth =
            MIN_DISC_WIDTH + ((baseWidth - MIN_DISC_WIDTH) * Number(cell.label)) / maxSize;
          scene.boxes.push({
            key: cell.label,
            label: cell.label,
            mark: cell.mark === 'none' ? 'referenced' : cell.mark,
            x: x - discWidth / 2,
            y: baseline - (level + 1) * discPitch,
            width: discWidth,
            height: discPitch - 1,
            radius: discPitch / 2,
            fontSize: 12,
          });
        });
      });
      return scene;
    },
  };
};
