import { createRange } from '../collections';
import type { Mark } from '../model/types';
import {
  centerRectangle,
  getAngle,
  getBoundaryPoint,
  getCenter,
  getDistance,
  interpolatePoint,
  movePoint,
  type Point,
  type Rectangle,
} from './geometry';
import type { SceneEdge } from './scene';

const ARROWHEAD_LENGTH = 8;
const ARROWHEAD_HALF_ANGLE = 0.45;
const LOOP_HALF_ANGLE = 0.7;
const LOOP_CONTROL_DISTANCE = 46;
const OBSTACLE_SPACING = 8;

/** A quadratic Bézier curve. */
export interface Curve {
  start: Point;
  control: Point;
  end: Point;
}

/** Joins two nodes. A positive `bend` moves the control point to the left of the direction. */
export function connectNodes(source: Rectangle, target: Rectangle, bend = 0): Curve {
  const [start, end] = [getCenter(source), getCenter(target)];
  const control = movePoint(
    interpolatePoint(start, end, 0.5),
    getAngle(start, end) - Math.PI / 2,
    bend
  );
  const ends = { start: getBoundaryPoint(source, control), end: getBoundaryPoint(target, control) };
  return { ...ends, control: bend === 0 ? interpolatePoint(ends.start, ends.end, 0.5) : control };
}

/** An edge from `node` to itself, on the side that `angle` points to. */
export function createLoop(node: Rectangle, angle: number): Curve {
  const center = getCenter(node);
  const radius = node.height / 2 + 1;
  return {
    start: movePoint(center, angle - LOOP_HALF_ANGLE, radius),
    control: movePoint(center, angle, radius + LOOP_CONTROL_DISTANCE),
    end: movePoint(center, angle + LOOP_HALF_ANGLE, radius + 4),
  };
}

export function getCurvePoint({ start, control, end }: Curve, fraction: number): Point {
  const first = interpolatePoint(start, control, fraction);
  return interpolatePoint(first, interpolatePoint(control, end, fraction), fraction);
}

/** Small squares along `curve`, for labels to avoid. */
export function listCurveObstacles(curve: Curve): Rectangle[] {
  const length = getDistance(curve.start, curve.control) + getDistance(curve.control, curve.end);
  const count = Math.ceil(length / OBSTACLE_SPACING) + 1;
  return createRange(count + 1).map(index =>
    centerRectangle(getCurvePoint(curve, index / count), { width: 6, height: 6 })
  );
}

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

export function createEdge(
  { start, control, end }: Curve,
  mark: Mark,
  hasArrowhead: boolean
): SceneEdge {
  const backAngle = getAngle(end, control);
  const lineEnd = hasArrowhead ? movePoint(end, backAngle, ARROWHEAD_LENGTH - 2) : end;
  const corners = [-ARROWHEAD_HALF_ANGLE, ARROWHEAD_HALF_ANGLE].map(offset =>
    movePoint(end, backAngle + offset, ARROWHEAD_LENGTH)
  );
  return {
    path: `M${formatPoint(start)}Q${formatPoint(control)} ${formatPoint(lineEnd)}`,
    arrowheadPath: hasArrowhead ? `M${[end, ...corners].map(formatPoint).join('L')}Z` : '',
    mark,
  };
}
