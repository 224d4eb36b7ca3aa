import { clamp } from '../collections';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rectangle = Point & Size;
export type Segment = readonly [Point, Point];

export function getCenter({ x, y, width, height }: Rectangle): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

export function centerRectangle({ x, y }: Point, { width, height }: Size): Rectangle {
  return { x: x - width / 2, y: y - height / 2, width, height };
}

export function getDistance(first: Point, second: Point): number {
  return Math.sqrt((first.x - second.x) ** 2 + (first.y - second.y) ** 2);
}

export function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

export function movePoint({ x, y }: Point, angle: number, distance: number): Point {
  return { x: x + Math.cos(angle) * distance, y: y + Math.sin(angle) * distance };
}

export function getAngle(start: Point, end: Point): number {
  return Math.atan2(end.y - start.y, end.x - start.x);
}

export function getSegmentDistance(point: Point, [start, end]: Segment): number {
  const projection =
    (point.x - start.x) * (end.x - start.x) + (point.y - start.y) * (end.y - start.y);
  const fraction = clamp(projection / (getDistance(start, end) ** 2 || 1), 0, 1);
  return getDistance(point, interpolatePoint(start, end, fraction));
}

function getOrientation([start, end]: Segment, point: Point): number {
  return (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x);
}

/** False for segments that only share an endpoint. */
export function areCrossing(first: Segment, second: Segment): boolean {
  return (
    getOrientation(first, second[0]) * getOrientation(first, second[1]) < 0 &&
    getOrientation(second, first[0]) * getOrientation(second, first[1]) < 0
  );
}

export function getOverlapArea(first: Rectangle, second: Rectangle): number {
  if (first.x >= second.x + second.width || second.x >= first.x + first.width) return 0;
  if (first.y >= second.y + second.height || second.y >= first.y + first.height) return 0;
  const width =
    Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x);
  const height =
    Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y);
  return width * height;
}

/** Where the ray from the centre of a circular or pill-shaped `node` to `point` leaves it. */
export function getBoundaryPoint(node: Rectangle, point: Point): Point {
  const center = getCenter(node);
  const focusOffset = Math.max(0, (node.width - node.height) / 2);
  const focus = { x: clamp(point.x, center.x - focusOffset, center.x + focusOffset), y: center.y };
  return movePoint(focus, getAngle(focus, point), node.height / 2 + 1);
}

/** Positions items of the given widths from left to right, wrapping at `maxWidth`. */
export function wrapItems(widths: readonly number[], gap: number, maxWidth: number) {
  let x = 0;
  let rowIndex = 0;
  return widths.map(width => {
    if (x > 0 && x + width > maxWidth) {
      x = 0;
      rowIndex += 1;
    }
    const position = { x, rowIndex };
    x += width + gap;
    return position;
  });
}
