import { clamp, getMaximum } from '../collections';
import type { VariableCell, VariablesDiagram } from '../model/types';
import { wrapItems, type Rectangle } from './geometry';
import {
  CAPTION_HEIGHT,
  createLabel,
  fitText,
  measureText,
  VALUE_FONT_SIZE,
  type LayoutFactory,
  type Scene,
  type SceneLabel,
} from './scene';

const MIN_BOX_WIDTH = 48;
const COLUMN_GAP = 14;
const ROW_GAP = 7;
const PREVIOUS_VALUE_GAP = 7;

interface Density {
  boxHeight: number;
  maxHistoryWidth: number;
}

const LOWEST_DENSITY: Density = { boxHeight: 42, maxHistoryWidth: Infinity };
const HIGHEST_DENSITY: Density = { boxHeight: 22, maxHistoryWidth: 0 };
const DENSITIES = [
  LOWEST_DENSITY,
  { boxHeight: 30, maxHistoryWidth: 105 },
  { boxHeight: 24, maxHistoryWidth: 52 },
  HIGHEST_DENSITY,
];

function measurePreviousValues({ previousLabels }: VariableCell): number {
  return (
    measureText(previousLabels.join('').length) + previousLabels.length * (PREVIOUS_VALUE_GAP + 1)
  );
}

/** The earlier values that fit between `box` and `right`. */
function listPreviousLabels(
  { previousLabels }: VariableCell,
  box: Rectangle,
  right: number
): SceneLabel[] {
  let x = box.x + box.width + PREVIOUS_VALUE_GAP;
  return previousLabels.flatMap(text => {
    const label = createLabel(text, 'previous', {
      x,
      y: box.y + (box.height - CAPTION_HEIGHT) / 2,
    });
    x += label.width + PREVIOUS_VALUE_GAP;
    return label.x + label.width <= right ? label : [];
  });
}

/** A named box for each variable, followed by its earlier values, as in a trace on paper. */
export const createVariablesLayout: LayoutFactory<VariablesDiagram> = (samples, width) => {
  const allVariables = samples.flatMap(({ diagram }) =>
    diagram.scopes.flatMap(scope => scope.variables)
  );
  const extents = new Map<string, { labelLength: number; previousWidth: number }>();
  const getExtent = (variable: VariableCell) => ({
    labelLength: Math.max(variable.label.length, extents.get(variable.key)?.labelLength ?? 0),
    previousWidth: Math.max(
      measurePreviousValues(variable),
      extents.get(variable.key)?.previousWidth ?? 0
    ),
  });
  for (const variable of allVariables) extents.set(variable.key, getExtent(variable));

  const measureTile = (variable: VariableCell, maxHistoryWidth: number) => {
    const { labelLength, previousWidth } = getExtent(variable);
    const boxWidth = clamp(measureText(labelLength, VALUE_FONT_SIZE) + 18, MIN_BOX_WIDTH, width);
    const tileWidth = Math.min(
      width,
      Math.max(
        boxWidth + Math.min(previousWidth, maxHistoryWidth),
        measureText(variable.name.length)
      )
    );
    return { variable, boxWidth, tileWidth };
  };

  const drawScopes = ({ scopes }: VariablesDiagram, { boxHeight, maxHistoryWidth }: Density) => {
    const scene: Scene = { boxes: [], labels: [], edges: [] };
    const rowPitch = CAPTION_HEIGHT + 1 + boxHeight + ROW_GAP;
    let top = 2;
    scopes.forEach(({ heading, variables }, scopeIndex) => {
      if (heading) {
        scene.labels.push(createLabel(fitText(heading, width), 'pointer', { x: 0, y: top }));
        top += CAPTION_HEIGHT + 2;
      }
      const tiles = variables.map(variable => measureTile(variable, maxHistoryWidth));
      const positions = wrapItems(
        tiles.map(tile => tile.tileWidth),
        COLUMN_GAP,
        width
      );
      tiles.forEach(({ variable, boxWidth, tileWidth }, index) => {
        const { x, rowIndex } = positions[index] ?? { x: 0, rowIndex: 0 };
        const y = top + rowIndex * rowPitch;
        const frame = { x, y: y + CAPTION_HEIGHT + 1, width: boxWidth, height: boxHeight };
        const label = fitText(variable.label, boxWidth - 8, VALUE_FONT_SIZE);
        const key = `${scopeIndex}:${variable.key}`;
        scene.boxes.push({
          ...frame,
          key,
          label,
          mark: variable.mark,
          fontSize: VALUE_FONT_SIZE,
          radius: 8,
        });
        scene.labels.push(
          createLabel(fitText(variable.name, width), 'key', { x, y }),
          ...listPreviousLabels(variable, frame, x + tileWidth)
        );
      });
      top += getMaximum(positions, position => position.rowIndex + 1) * rowPitch;
    });
    if (scene.labels.length === 0)
      scene.labels.push(createLabel('none yet', 'caption', { x: 0, y: top }));
    return { scene, height: Math.max(top - ROW_GAP, 2 * CAPTION_HEIGHT) };
  };

  const measureHeight = (density: Density) =>
    getMaximum(samples, ({ diagram }) => drawScopes(diagram, density).height);
  const heights = DENSITIES.map(measureHeight);
  return {
    minWidth: Infinity,
    minHeight: Math.min(...heights),
    maxHeight: Math.max(...heights),
    createScene: (diagram, height) => {
      const density = DENSITIES[heights.findIndex(requiredHeight => requiredHeight <= height)];
      return drawScopes(diagram, density ?? HIGHEST_DENSITY).scene;
    },
  };
};
