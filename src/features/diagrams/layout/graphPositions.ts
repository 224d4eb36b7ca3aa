import {
  forceLink,
  forceManyBody,
  forceSimulation,
  forceX,
  forceY,
  type SimulationNodeDatum,
} from 'd3-force';

import { createRange, findBest, getSum, removeDuplicates } from '../collections';
import {
  areCrossing,
  getDistance,
  getSegmentDistance,
  movePoint,
  type Point,
  type Rectangle,
  type Segment,
} from './geometry';

const SPIRAL_COUNT = 4;
const TICK_COUNT = 50;
const ROTATION_COUNT = 16;
const LINK_DISTANCE = 60;
const PROXIMITY_WEIGHT = 400;
const CROSSING_WEIGHT = 60;
const LENGTH_VARIANCE_WEIGHT = 10;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** The indexes of two different nodes. */
export type IndexPair = readonly [number, number];

/** Columns by distance from the first node, which few edges cross. */
function createLayeredEmbedding(nodeCount: number, pairs: readonly IndexPair[]): Point[] {
  const depths = new Map<number, number>([[0, 0]]);
  for (const [index, depth] of depths) {
    for (const neighbor of pairs.filter(pair => pair.includes(index)).flat()) {
      if (!depths.has(neighbor)) depths.set(neighbor, depth + 1);
    }
  }
  const order = removeDuplicates([...depths.keys(), ...createRange(nodeCount)]);
  const unreachableDepth = Math.max(...depths.values()) + 1;
  return createRange(nodeCount).map(index => {
    const column = order.filter(other => depths.get(other) === depths.get(index));
    return {
      x: LINK_DISTANCE * (depths.get(index) ?? unreachableDepth),
      y: LINK_DISTANCE * (column.indexOf(index) - (column.length - 1) / 2),
    };
  });
}

function simulateForces(initialPoints: readonly Point[], pairs: readonly IndexPair[]): Point[] {
  const nodes: (SimulationNodeDatum & Point)[] = initialPoints.map(point => ({ ...point }));
  const links = pairs.map(([source, target]) => ({ source, target }));
  forceSimulation(nodes)
    .stop()
    .alphaDecay(0.05)
    .force('link', forceLink(links).distance(LINK_DISTANCE).strength(0.7))
    .force('charge', forceManyBody().strength(-300))
    .force('x', forceX().strength(0.06))
    .force('y', forceY().strength(0.06))
    .tick(TICK_COUNT);
  return nodes;
}

/** Drawings of a graph at no particular size: columns, force layouts and a circle. Deterministic. */
export function listEmbeddings(nodeCount: number, pairs: readonly IndexPair[]): Point[][] {
  const circle = createRange(nodeCount).map(index =>
    movePoint({ x: 0, y: 0 }, (2 * Math.PI * index) / nodeCount, LINK_DISTANCE)
  );
  const layers = createLayeredEmbedding(nodeCount, pairs);
  const spirals = createRange(SPIRAL_COUNT, 1).map(turn =>
    createRange(nodeCount).map(index =>
      movePoint({ x: 0, y: 0 }, index * GOLDEN_ANGLE * turn, 20 * Math.sqrt(index + 1))
    )
  );
  return [layers, ...[layers, ...spirals].map(points => simulateForces(points, pairs)), circle];
}

/** Rotates `points` and stretches them over `area`; a nearly straight line stays straight. */
function fitPoints(points: readonly Point[], angle: number, area: Rectangle): Point[] {
  const fitAxis = (values: number[], start: number, length: number) => {
    const [minimum, maximum] = [Math.min(...values), Math.max(...values)];
    const scale = length / Math.max(maximum - minimum, LINK_DISTANCE);
    return values.map(value => start + length / 2 + (value - (minimum + maximum) / 2) * scale);
  };
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  const xs = fitAxis(
    points.map(({ x, y }) => x * cosine - y * sine),
    area.x,
    area.width
  );
  const ys = fitAxis(
    points.map(({ x, y }) => x * sine + y * cosine),
    area.y,
    area.height
  );
  return xs.map((x, index) => ({ x, y: ys[index] ?? 0 }));
}

/** Penalises crowding, crossings, uneven edges and a first node that is not at the left. */
function getPenalty(
  points: readonly Point[],
  pairs: readonly IndexPair[],
  nodeSize: number
): number {
  const segments = pairs.flatMap(([sourceIndex, targetIndex]): Segment[] => {
    const [source, target] = [points[sourceIndex], points[targetIndex]];
    return source && target ? [[source, target]] : [];
  });
  const getProximityPenalty = (distance: number, minimum: number) =>
    Math.max(0, 1 - distance / minimum) ** 2;
  let penalty = (points[0]?.x ?? 0) / 30 + (points[1]?.y ?? 0) / 300;
  points.forEach((point, index) => {
    penalty +=
      PROXIMITY_WEIGHT *
      getSum(points.slice(0, index), other =>
        getProximityPenalty(getDistance(point, other), 2.4 * nodeSize)
      );
    for (const segment of segments) {
      if (segment.includes(point)) continue;
      penalty +=
        PROXIMITY_WEIGHT * getProximityPenalty(getSegmentDistance(point, segment), 1.3 * nodeSize);
    }
  });
  const meanLength = getSum(segments, segment => getDistance(...segment)) / segments.length;
  segments.forEach((segment, index) => {
    penalty += LENGTH_VARIANCE_WEIGHT * (getDistance(...segment) / meanLength - 1) ** 2;
    penalty +=
      CROSSING_WEIGHT *
      segments.slice(0, index).filter(other => areCrossing(segment, other)).length;
  });
  return penalty;
}

/** Node centres within `area`, from the embedding and rotation that is easiest to read. */
export function positionGraph(
  embeddings: readonly Point[][],
  pairs: readonly IndexPair[],
  area: Rectangle,
  nodeSize: number
): Point[] {
  const candidates = embeddings.flatMap(points =>
    createRange(ROTATION_COUNT).map(index =>
      fitPoints(points, (2 * Math.PI * index) / ROTATION_COUNT, area)
    )
  );
  return findBest(candidates, points => -getPenalty(points, pairs, nodeSize)) ?? [];
}
