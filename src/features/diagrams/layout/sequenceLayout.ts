import { clamp, getMaximum } from '../collections';
import type { SequenceCell, SequenceDiagram } from '../model/types';
import { areLabelsTouching, stackPointerLabels, type PointerAnchor } from './pointerLabels';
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
const MIN_BAR_HEIGHT = 22;
const MIN_CHART_HEIGHT = 44;
const MAX_CHART_HEIGHT = 190;
const CAPTION_GAP = 2;

/** Returns a function that gives a bar's top and height in a chart of `chartHeight`. */
function createBarScale(cells: readonly SequenceCell[]) {
  const finiteValues = cells.map(cell => cell.magnitude ?? 0).filter(Number.isFinite);
  const getExtent = (sign: number) => {
    const extent = getMaximum(finiteValues, value => sign * value);
    return cells.some(cell => cell.magnitude === sign * Infinity) ? extent * 1.25 || 1 : extent;
  };
  const [positiveExtent, negativeExtent] = [getExtent(1), getExtent(-1)];
  return (magnitude: number, chartHeight: number) => {
    const flexibleHeight = chartHeight - MIN_BAR_HEIGHT * (negativeExtent > 0 ? 2 : 1);
    const getHeight = (extent: number) =>
      MIN_BAR_HEIGHT + flexibleHeight * (extent / (positiveExtent + negativeExtent) || 0);
    const baseline = getHeight(positiveExtent);
    const height = getHeight(Math.abs(clamp(magnitude, -negativeExtent, positiveExtent)));
    return { y: magnitude < 0 ? baseline : baseline - height, height };
  };
}

/** Cells that wrap into rows, or bars if `prefersBars` and the numbers fit on one row. */
export function createSequenceLayout(
  samples: readonly Sample<SequenceDiagram>[],
  width: number,
  prefersBars: boolean
): Layout<SequenceDiagram> {
  const allCells = samples.flatMap(sample => sample.diagram.cells);
  const maxCount = Math.max(
    1,
    getMaximum(samples, ({ diagram }) => diagram.alignment?.columnCount ?? diagram.cells.length)
  );
  const labelLength = getMaximum(allCells, cell => cell.label.length);
  const textLength = Math.max(
    labelLength,
    getMaximum(allCells, cell => cell.caption.length)
  );
  const minPitch = Math.max(MIN_PITCH, measureText(textLength) + 10);
  const rowCount = Math.ceil(maxCount / Math.max(1, Math.floor(width / minPitch)));
  const columnCount = Math.ceil(maxCount / rowCount);
  const isChart = prefersBars && rowCount === 1;
  const maxPitch = Math.max(isChart ? MAX_BAR_PITCH : MAX_CELL_PITCH, minPitch * 1.3);
  const pitch = Math.min(width / columnCount, maxPitch);
  const cellWidth = pitch - clamp(pitch / 9, 2, 6);
  const fontSize = fitFontSize(labelLength, cellWidth - 6);
  const scaleBar = createBarScale(allCells);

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
    ) =>
      names.length > 0
        ? [
            {
              arrow,
              name: names.join(','),
              x: getCenterX(index, diagram) + shift,
              y: getTop(index),
            },
          ]
        : [];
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

      const boxes = diagram.cells.map(({ key, label, mark, magnitude }, index): SceneBox => ({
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
      }));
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
          caption => caption.text && !pointerLabels.some(label => areLabelsTouching(label, caption))
        );
      return { boxes, labels: [...captions, ...pointerLabels], edges: [] };
    },
  };
}

function createEmptyBox(bottom: number): SceneBox {
  const frame = { x: 0, y: bottom - MIN_CELL_HEIGHT, width: 54, height: MIN_CELL_HEIGHT };
  return { ...frame, key: 'empty', label: 'empty', mark: 'excluded', fontSize: 11, radius: 6 };
}
