import { getMaximum } from '../collections';
import type { IntervalsDiagram } from '../model/types';
import { EMPTY_LABEL, fitFontSize, fitText, type LayoutFactory } from './scene';

const MIN_LANE_PITCH = 17;
const MAX_LANE_PITCH = 30;
const MIN_BAR_WIDTH = 6;
const BAR_GAP = 2;

/** Each interval's lane: the first one in which it overlaps no earlier interval. */
function assignLanes({ intervals }: IntervalsDiagram): number[] {
  const lanes: number[] = [];
  for (const { start, end } of intervals) {
    const occupiedLanes = lanes.filter((_, index) => {
      const other = intervals[index];
      return other && ((other.start < end && start < other.end) || other.start === start);
    });
    let lane = 0;
    while (occupiedLanes.includes(lane)) lane += 1;
    lanes.push(lane);
  }
  return lanes;
}

export const createIntervalsLayout: LayoutFactory<IntervalsDiagram> = (samples, width) => {
  const laneCount = 1 + getMaximum(samples, ({ diagram }) => Math.max(...assignLanes(diagram)));
  return {
    minWidth: Infinity,
    minHeight: laneCount * MIN_LANE_PITCH,
    maxHeight: laneCount * MAX_LANE_PITCH,
    createScene: (diagram, height) => {
      const [minimum, maximum] = diagram.domain;
      const scale = (width - MIN_BAR_WIDTH) / (maximum - minimum || 1);
      const lanes = assignLanes(diagram);
      const pitch = height / Math.max(laneCount, ...lanes.map(lane => lane + 1));
      const boxes = diagram.intervals.map(({ key, label, mark, start, end }, index) => {
        const barWidth = Math.max(MIN_BAR_WIDTH, (end - start) * scale - 1);
        const fontSize = fitFontSize(label.length, barWidth - 2, 12);
        return {
          key,
          mark,
          fontSize,
          label: fitText(label, barWidth + 1, fontSize),
          x: (start - minimum) * scale,
          y: (lanes[index] ?? 0) * pitch,
          width: barWidth,
          height: pitch - BAR_GAP,
          radius: 5,
        };
      });
      const labels = boxes.length === 0 ? [EMPTY_LABEL] : [];
      return { boxes, labels, edges: [] };
    },
  };
};
