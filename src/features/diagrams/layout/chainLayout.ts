import { clamp, getMaximum } from '../collections';
import type { NodeDiagram } from '../model/types';
import { createChainOrdering } from './chainOrder';
import { connectNodes, createEdge, createLoop, type Curve } from './curves';
import { centerRectangle, getCenter, type Rectangle } from './geometry';
import {
  createBadgeBox,
  createNodeBox,
  measureBadge,
  resolveEdges,
  type PositionedNode,
} from './nodeScene';
import { stackPointerLabels } from './pointerLabels';
import { CAPTION_HEIGHT, createCenteredLabel, measureText, type LayoutFactory } from './scene';

const NODE_HEIGHT = 36;
const MIN_LINK_LENGTH = 16;
const MAX_LINK_LENGTH = 36;
const MIN_ARC_HEIGHT = 20;
const MAX_ARC_HEIGHT = 40;
const DOUBLE_LINK_BEND = 10;

/** A link that passes over other nodes. */
function createArc(source: Rectangle, target: Rectangle, arcHeight: number): Curve {
  const inset = Math.sign(target.x - source.x) * 6;
  const start = { x: getCenter(source).x + inset, y: source.y };
  const end = { x: getCenter(target).x - inset, y: target.y - 1 };
  const rise = inset > 0 ? 1.4 * arcHeight : 1.9 * arcHeight;
  return { start, end, control: { x: (start.x + end.x) / 2, y: start.y - rise } };
}

export const createChainLayout: LayoutFactory<NodeDiagram> = (samples, width) => {
  const getOrder = createChainOrdering(samples);
  const maxCount = getMaximum(
    samples,
    ({ diagram, stepIndex }) => getOrder(diagram, stepIndex).length,
    1
  );
  const labelLength = getMaximum(samples, ({ diagram }) =>
    getMaximum(diagram.nodes, node => node.label.length)
  );
  const minNodeWidth = Math.max(26, measureText(labelLength) + 10);
  const minPitch = minNodeWidth + MIN_LINK_LENGTH;
  const columnCount = clamp(Math.floor(width / minPitch), 1, maxCount);
  const rowCount = Math.ceil(maxCount / columnCount);
  const nodeWidth = clamp(width / columnCount - 24, minNodeWidth, minNodeWidth + 14);
  const pitch = Math.min(width / columnCount, nodeWidth + MAX_LINK_LENGTH);
  const left = (width - columnCount * pitch + pitch - nodeWidth) / 2;

  const positionNodes = (
    diagram: NodeDiagram,
    stepIndex: number,
    getTop: (rowIndex: number) => number
  ) => {
    const ids = getOrder(diagram, stepIndex);
    return diagram.nodes.map((node): PositionedNode => {
      const index = ids.indexOf(node.id);
      const rowIndex = Math.floor(index / columnCount);
      // Every second row runs backwards, which keeps the link between two rows short.
      const columnIndex =
        rowIndex % 2 === 0 ? index % columnCount : columnCount - 1 - (index % columnCount);
      return {
        ...node,
        x: left + columnIndex * pitch,
        y: getTop(rowIndex),
        width: nodeWidth,
        height: NODE_HEIGHT,
      };
    });
  };
  const listPointerLabels = (nodes: readonly PositionedNode[]) => {
    const anchors = nodes.flatMap(node =>
      node.pointerNames.map(name => ({
        arrow: '↑' as const,
        name,
        x: getCenter(node).x,
        y: node.y + NODE_HEIGHT + 2,
      }))
    );
    return stackPointerLabels(anchors, 2 * pitch, width);
  };
  const bodyHeight = getMaximum(samples, ({ diagram, stepIndex }) => {
    const labels = listPointerLabels(positionNodes(diagram, stepIndex, () => 0));
    return getMaximum(labels, label => label.y + label.height, NODE_HEIGHT);
  });

  return {
    minWidth: Infinity,
    minHeight: rowCount * (MIN_ARC_HEIGHT + bodyHeight),
    maxHeight: rowCount * (MAX_ARC_HEIGHT + bodyHeight),
    createScene: (diagram, height, stepIndex) => {
      const rowHeight = height / rowCount;
      const arcHeight = rowHeight - bodyHeight;
      const nodes = positionNodes(diagram, stepIndex, rowIndex => rowIndex * rowHeight + arcHeight);
      const isDoublyLinked = diagram.edges.some(edge => edge.side === 'previous');
      const isDistant = (source: Rectangle, target: Rectangle) =>
        source.y === target.y && Math.abs(source.x - target.x) > 1.5 * pitch;
      const createCurve = (source: Rectangle, target: Rectangle) => {
        if (source === target) return createLoop(source, -Math.PI / 2);
        if (isDistant(source, target)) return createArc(source, target, arcHeight);
        return connectNodes(source, target, isDoublyLinked ? DOUBLE_LINK_BEND : 0);
      };
      const links = resolveEdges(diagram.edges, nodes);
      const edges = links.map(({ source, target, mark }) =>
        createEdge(createCurve(source, target), mark, true)
      );
      const badges = nodes.flatMap(node => {
        const corner = { x: node.x + node.width - 4, y: node.y - 1 };
        return node.badge
          ? createBadgeBox(node, centerRectangle(corner, measureBadge(node.badge.label)))
          : [];
      });
      const tailLabels = nodes
        .filter(node => node.isTail && !node.badge)
        .filter(
          node => !links.some(({ source, target }) => target === node && isDistant(source, target))
        )
        .map(node =>
          createCenteredLabel(
            'next ∅',
            'caption',
            { x: getCenter(node).x, y: node.y - CAPTION_HEIGHT - 1 },
            width
          )
        );
      return {
        boxes: [...nodes.map(node => ({ ...createNodeBox(node), radius: 10 })), ...badges],
        labels: [...tailLabels, ...listPointerLabels(nodes)],
        edges,
      };
    },
  };
};
