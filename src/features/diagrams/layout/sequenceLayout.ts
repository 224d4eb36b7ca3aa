import { clamp, getMaximum } from '../collections';
import type { SequenceDiagram } from '../model/types';
import { createBarScale, findBaseCells, splitBar } from './bars';
import { areLabelsOverlapping, stackPointerLabels, type PointerAnchor } from './pointerLabels';
import {
  CAPTION_HEIGHT,
  createCenteredLabel,
  fitFontSize,
  fitText,
  measureText,
  type Layout,
  type Sample,
  type SceneBox,
} from './scene';

const MIN_CELL_HEIGHT = 22;
const MAX_CELL_HEIGHT = 40;
const MIN_PITCH = 22;
const MAX_CELL_PITCH = 46;
const MAX_BAR_PITCH = 64;
const MIN_CHART_HEIGHT = 44;
const MAX_CHART_HEIGHT = 190;
const CAPTION_GAP = 2;

/** Cells that wrap into rows, or bars if `prefersBars` and the numbers fit on one row. */
export function createSequenceLayout(
  samples: readonly Sample<SequenceDiagram>[],
  width: number,
  prefersBars: boolean
): Layout<SequenceDiagram> {
  const allCells = samples.flatMap(sample => sample.diagram.cells);
  const maxCount = getMaximum(
    samples,
    ({ diagram }) => diagram.alignment?.columnCount ?? diagram.cells.length,
    1
  );
  const labelLength = getMaximum(allCells, cell => cell.label.length);
  const textLength = getMaximum(allCells, cell => cell.caption.length, labelLength);
  const minPitch = Math.max(MIN_PITCH, measureText(textLength) + 10);
  const rowCount = Math.ceil(maxCount / Math.max(1, Math.floor(width / minPitch)));
  const columnCount = Math.ceil(maxCount / rowCount);
  const isChart = prefersBars && rowCount === 1;
  const maxPitch = Math.max(isChart ? MAX_BAR_PITCH : MAX_CELL_PITCH, minPitch * 1.3);
  const pitch = Math.min(width / columnCount, maxPitch);
  const cellWidth = pitch - clamp(pitch / 9, 2, 6);
  const fontSize = fitFontSize(labelLength, cellWidth - 6);
  const scaleBar = createBarScale(allCells);
  const baseCells = isChart ? findBaseCells(samples) : [];

  const getCenterX = (index: number, { alignment }: SequenceDiagram) => {
    const offset = alignment && rowCount === 1 ? alignment.offset : 0;
    return ((index % columnCount) + offset) * pitch + cellWidth / 2;
  };
  const getRowIndex = (index: number) => Math.floor(index / columnCount);
  const listPointerLabels = (diagram: SequenceDiagram, getTop: (index: number) => number) => {
    const createAnchors = (
      arrow: PointerAnchor['arrow'],
      names: string[],
      index: number,
      shift = 0
    ) => {
      const x = getCenterX(index, diagram) + shift;
      return names.length > 0 ? [{ arrow, name: names.join(','), x, y: getTop(index) }] : [];
    };
    const { cells, pointerNamesBefore, pointerNamesAfter } = diagram;
    const anchors = [
      ...cells.flatMap((cell, index) => createAnchors('↑', cell.pointerNames, index)),
      ...createAnchors('←', pointerNamesBefore, 0, -pitch / 2),
      ...createAnchors('→', pointerNamesAfter, Math.max(0, cells.length - 1), pitch),
    ];
    return stackPointerLabels(anchors, pitch, width);
  };

  const captionKind = samples[0]?.diagram.captionKind;
  const keyHeight = captionKind === 'key' ? CAPTION_HEIGHT : 0;
  const indexHeight = captionKind === 'index' ? CAPTION_HEIGHT : 0;
  const pointerHeight = getMaximum(samples, ({ diagram }) =>
    getMaximum(
      listPointerLabels(diagram, () => 0),
      label => label.y + label.height
    )
  );
  // When height is short, a pointer takes the position of the index that it points at.
  const compactTextHeight = keyHeight + CAPTION_GAP + Math.max(indexHeight, pointerHeight);
  const fullTextHeight = keyHeight + CAPTION_GAP + indexHeight + pointerHeight;
  const minBodyHeight = isChart ? MIN_CHART_HEIGHT : MIN_CELL_HEIGHT;

  return {
    minWidth: maxCount * (isChart ? MAX_BAR_PITCH : minPitch),
    minHeight: rowCount * (MIN_CELL_HEIGHT + compactTextHeight),
    maxHeight: rowCount * ((isChart ? MAX_CHART_HEIGHT : MAX_CELL_HEIGHT) + fullTextHeight),
    createScene: (diagram, height) => {
      const rowHeight = height / rowCount;
      const isCompact = rowHeight < minBodyHeight + 6 + fullTextHeight;
      const bodyHeight = rowHeight - (isCompact ? compactTextHeight : fullTextHeight);
      const hasBars = isChart && bodyHeight >= MIN_CHART_HEIGHT;
      const getTop = (index: number) => getRowIndex(index) * rowHeight + keyHeight;
      const getCaptionTop = (index: number) => getTop(index) + bodyHeight + CAPTION_GAP;

      const boxes = diagram.cells.flatMap(({ key, label, mark, magnitude }, index) => {
        const box: SceneBox = {
          key,
          mark,
          fontSize,
          label: fitText(label, cellWidth, fontSize),
          x: getCenterX(index, diagram) - cellWidth / 2,
          width: cellWidth,
          ...(hasBars
            ? scaleBar(magnitude ?? 0, bodyHeight)
            : { y: getTop(index), height: bodyHeight }),
          radius: Math.min(8, cellWidth / 4, bodyHeight / 4),
          labelPosition: hasBars ? 'bottom' : undefined,
          isAnimated: diagram.hasSwaps,
        };
        const baseCell = baseCells[index];
        if (!hasBars || !baseCell) return box;
        const baseMagnitude = baseCell.magnitude ?? 0;
        const increase = (magnitude ?? 0) - baseMagnitude;
        return increase > 0
          ? splitBar(box, baseCell.label, scaleBar(baseMagnitude, bodyHeight).height, increase)
          : box;
      });
      if (boxes.length === 0) boxes.push(createEmptyBox(keyHeight + bodyHeight));
      const pointerLabels = listPointerLabels(
        diagram,
        index => getCaptionTop(index) + (isCompact ? 0 : indexHeight)
      );
      const captions = diagram.cells
        .map(({ caption }, index) => {
          const y = keyHeight > 0 ? getTop(index) - keyHeight : getCaptionTop(index);
          const role = keyHeight > 0 ? 'key' : 'caption';
          return createCenteredLabel(
            fitText(caption, pitch),
            role,
            { x: getCenterX(index, diagram), y },
            width
          );
        })
        .filter(
          caption =>
            caption.text && !pointerLabels.some(label => areLabelsOverlapping(label, caption))
        );
      return { boxes, labels: [...captions, ...pointerLabels], edges: [] };
    },
  };
}

function createEmptyBox(bottom: number): SceneBox {
  const frame = { x: 0, y: bottom - MIN_CELL_HEIGHT, width: 54, height: MIN_CELL_HEIGHT };
  return { ...frame, key: 'empty', label: 'empty', mark: 'excluded', fontSize: 11, radius: 6 };
}
