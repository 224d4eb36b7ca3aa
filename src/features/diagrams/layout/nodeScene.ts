import { clamp, findBest, getSum } from '../collections';
import type { DiagramEdge, DiagramNode, NodeDiagram } from '../model/types';
import { createEdge, getCurvePoint, listCurveObstacles, type Curve } from './curves';
import { centerRectangle, getCenter, getOverlapArea, type Rectangle, type Size } from './geometry';
import {
  CAPTION_FONT_SIZE,
  CAPTION_HEIGHT,
  EMPTY_LABEL,
  fitFontSize,
  fitText,
  measureText,
  VALUE_FONT_SIZE,
  type Scene,
  type SceneBox,
} from './scene';

const EDGE_LABEL_FRACTIONS = [0.5, 0.4, 0.6, 0.3, 0.7, 0.2];
const POINTER_GAPS = [3, 20];
const RIGHT = [1, 0] as const;
/** Directions from a node, in order of preference. */
const SIDES = [[-1, 0], RIGHT, [0, -1], [0, 1]] as const;
const CORNERS = [
  [0.8, -0.8],
  [-0.8, -0.8],
  [0.8, 0.8],
  [-0.8, 0.8],
] as const;

export type PositionedNode = DiagramNode & Rectangle;
type PositionedEdge = DiagramEdge & { curve: Curve };

export function createNodeBox({ key, label, mark, x, y, width, height }: PositionedNode): SceneBox {
  const fontSize = fitFontSize(label.length, width - 5, Math.min(VALUE_FONT_SIZE, height * 0.58));
  const text = fitText(label, width - 2, fontSize);
  return { key, x, y, width, height, mark, fontSize, label: text, radius: height / 2 };
}

/** Attaches its two nodes to each edge. */
export function resolveEdges(edges: readonly DiagramEdge[], nodes: readonly PositionedNode[]) {
  return edges.flatMap(edge => {
    const source = nodes.find(({ id }) => id === edge.sourceId);
    const target = nodes.find(({ id }) => id === edge.targetId);
    return source && target ? { ...edge, source, target } : [];
  });
}

export function measureBadge(label: string): Size {
  return { width: Math.max(16, measureText(label.length) + 6), height: 15 };
}

export function createBadgeBox({ id, badge }: DiagramNode, frame: Rectangle): SceneBox {
  const mark = !badge || badge.mark === 'none' ? 'badge' : badge.mark;
  const label = badge?.label ?? '';
  return { ...frame, key: `${id}:badge`, label, mark, fontSize: CAPTION_FONT_SIZE, radius: 4 };
}

/** The rectangles of `size` that lie `gap` away from `node` in each of `directions`. */
function listAdjacentFrames(
  node: Rectangle,
  size: Size,
  gap: number,
  directions: readonly (readonly [number, number])[]
): Rectangle[] {
  const { x, y } = getCenter(node);
  const offsetX = (node.width + size.width) / 2 + gap;
  const offsetY = (node.height + size.height) / 2 + gap / 2;
  return directions.map(([dx, dy]) =>
    centerRectangle({ x: x + dx * offsetX, y: y + dy * offsetY }, size)
  );
}

/** Draws a tree or graph, with edge labels, badges and pointers where they cover the least. */
export function createNodeScene(
  nodes: readonly PositionedNode[],
  edges: readonly PositionedEdge[],
  { width, height }: Size,
  { kind, isDirected }: NodeDiagram
): Scene {
  const obstacles: Rectangle[] = [...nodes];
  const edgeObstacles = edges.map(edge => listCurveObstacles(edge.curve));
  const allocateFrame = (candidates: Rectangle[], lines = edgeObstacles): Rectangle => {
    const allObstacles = [...obstacles, ...lines.flat()];
    const frames = candidates.map(frame => ({
      ...frame,
      x: clamp(frame.x, 0, width - frame.width),
      y: clamp(frame.y, 0, height - frame.height),
    }));
    // Rounding lets the order of the candidates, not floating-point error, settle a tie.
    const frame = findBest(
      frames,
      candidate => -Math.round(getSum(allObstacles, other => getOverlapArea(candidate, other)))
    );
    if (!frame) throw new RangeError('candidates must not be empty');
    obstacles.push(frame);
    return frame;
  };

  const edgeLabels = edges.flatMap(({ label, curve }, edgeIndex) => {
    if (!label) return [];
    const text = fitText(label, width / 3);
    const size = { width: measureText(text.length) + 4, height: CAPTION_HEIGHT - 2 };
    const frames = EDGE_LABEL_FRACTIONS.map(fraction =>
      centerRectangle(getCurvePoint(curve, fraction), size)
    );
    const otherLines = edgeObstacles.filter((_, index) => index !== edgeIndex);
    return { ...allocateFrame(frames, otherLines), text, role: 'edge' as const };
  });
  const badges = nodes.flatMap(node => {
    if (!node.badge) return [];
    const frames = listAdjacentFrames(
      node,
      measureBadge(node.badge.label),
      kind === 'tree' ? -2 : 0,
      kind === 'tree' ? [RIGHT] : CORNERS
    );
    return createBadgeBox(node, allocateFrame(frames));
  });
  const pointerLabels = nodes.flatMap(node => {
    if (node.pointerNames.length === 0) return [];
    const text = fitText(node.pointerNames.join(','), width / 2);
    const size = { width: measureText(text.length), height: CAPTION_HEIGHT };
    const frames = POINTER_GAPS.flatMap(gap =>
      listAdjacentFrames(node, size, gap, [...SIDES, ...CORNERS])
    );
    return { ...allocateFrame(frames), text, role: 'pointer' as const };
  });
  return {
    boxes: [...nodes.map(createNodeBox), ...badges],
    labels: nodes.length > 0 ? [...edgeLabels, ...pointerLabels] : [EMPTY_LABEL],
    edges: edges.map(edge => createEdge(edge.curve, edge.mark, isDirected)),
  };
}
