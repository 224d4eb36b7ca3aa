import { clamp, getMaximum, removeDuplicates } from '../collections';
import { formatLabel } from '../model/labels';
import type { SequenceCell, SequenceDiagram } from '../model/types';
import { CAPTION_FONT_SIZE, CAPTION_HEIGHT, fitText, type Sample, type SceneBox } from './scene';

const MIN_BAR_HEIGHT = 22;

/** Returns a function that gives a bar's top and height in a chart of `chartHeight`. */
export function createBarScale(cells: readonly SequenceCell[]) {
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

/** The initial cells of a list of unequal, non-negative numbers that never decrease; else none. */
export function findBaseCells(samples: readonly Sample<SequenceDiagram>[]): SequenceCell[] {
  const states = samples.map(({ diagram }) => diagram.cells.map(cell => cell.magnitude ?? NaN));
  const [initialState = []] = states;
  const isNonDecreasing = states.every(
    (state, stateIndex) =>
      state.length === initialState.length &&
      state.every((magnitude, index) => magnitude >= (states[stateIndex - 1]?.[index] ?? 0))
  );
  const isUniform = removeDuplicates(initialState).length <= 1;
  return isNonDecreasing && !isUniform ? (samples[0]?.diagram.cells ?? []) : [];
}

/** Splits `bar` into its initial value, `baseHeight` tall, and the `increase` stacked on it. */
export function splitBar(
  bar: SceneBox,
  baseLabel: string,
  baseHeight: number,
  increase: number
): SceneBox[] {
  const height = bar.height - baseHeight;
  const label = `+${Number.isInteger(increase) ? increase : formatLabel(increase)}`;
  const isWritten = bar.mark === 'written';
  return [
    {
      ...bar,
      y: bar.y + height,
      height: baseHeight,
      label: fitText(baseLabel, bar.width, bar.fontSize),
      mark: isWritten ? 'none' : bar.mark,
    },
    {
      ...bar,
      key: `${bar.key}:increase`,
      height,
      label: height < CAPTION_HEIGHT ? '' : fitText(label, bar.width),
      labelPosition: undefined,
      fontSize: CAPTION_FONT_SIZE,
      mark: isWritten ? 'written' : 'referenced',
    },
  ];
}
