import { clamp, getMaximum, removeDuplicates } from '../collections';
import type { DiagramNode, NodeDiagram } from '../model/types';
import { connectNodes, createLoop } from './curves';
import { centerRectangle, type Point } from './geometry';
import { listEmbeddings, positionGraph, type IndexPair } from './graphPositions';
import { createNodeScene, resolveEdges } from './nodeScene';
import { measureText, type LayoutFactory } from './scene';

const MAX_NODE_WIDTH = 76;
const OPPOSITE_EDGE_BEND = 26;
const LOOP_MARGIN = 28;
const BADGE_MARGIN = 11;

function measureLabel({ label }: DiagramNode): number {
  return measureText(label.length) + 10;
}

/** Positions are computed once, for every node and edge that the run ever has. */
export const createGraphLayout: LayoutFactory<NodeDiagram> = (samples, width) => {
  const allNodes = samples.flatMap(sample => sample.diagram.nodes);
  const allEdges = samples.flatMap(sample => sample.diagram.edges);
  const ids = removeDuplicates(allNodes.map(node => node.id));
  const pairsByKey = new Map<string, IndexPair>();
  for (const { sourceId, targetId } of allEdges) {
    const indexes = [ids.indexOf(sourceId), ids.indexOf(targetId)];
    const pair = [Math.min(...indexes), Math.max(...indexes)] as const;
    if (sourceId !== targetId) pairsByKey.set(pair.join(), pair);
  }
  const pairs = [...pairsByKey.values()];
  const labelWidth = getMaximum(allNodes, measureLabel);
  const hasLoops = allEdges.some(edge => edge.sourceId === edge.targetId);
  const badgeMargin = allNodes.some(node => node.badge) ? BADGE_MARGIN : 0;

  const centersByHeight = new Map<number, Point[]>();
  const getCenters = (height: number, nodeWidth: number, nodeHeight: number) => {
    const x = nodeWidth / 2 + width * (ids.length > 3 ? 0.05 : 0.15);
    const y = nodeHeight / 2 + (hasLoops ? LOOP_MARGIN : badgeMargin);
    const area = { x, y, width: width - 2 * x, height: height - 2 * y };
    const centers =
      centersByHeight.get(height) ??
      positionGraph(listEmbeddings(ids.length, pairs), pairs, area, (nodeWidth + nodeHeight) / 2);
    centersByHeight.set(height, centers);
    return centers;
  };

  const minHeight = Math.max(96, 24 * (ids.length - 2));
  return {
    minWidth: ids.length * 36,
    minHeight,
    maxHeight: minHeight + 110,
    createScene: (diagram, height) => {
      const nodeHeight = clamp(height / 4.2, 24, ids.length > 8 || labelWidth > 36 ? 26 : 36);
      const size = { width: clamp(labelWidth, nodeHeight, MAX_NODE_WIDTH), height: nodeHeight };
      const centers = getCenters(height, size.width, size.height);
      const nodes = diagram.nodes.flatMap(node => {
        const center = centers[ids.indexOf(node.id)];
        const nodeWidth = clamp(measureLabel(node), nodeHeight, size.width);
        return center ? { ...node, ...centerRectangle(center, { ...size, width: nodeWidth }) } : [];
      });
      const edges = resolveEdges(diagram.edges, nodes).map(({ source, target, ...edge }) => {
        if (source === target) {
          return {
            ...edge,
            curve: createLoop(source, source.y < height / 2 ? -Math.PI / 2 : Math.PI / 2),
          };
        }
        const hasOpposite = diagram.edges.some(
          ({ sourceId, targetId }) => sourceId === target.id && targetId === source.id
        );
        return {
          ...edge,
          curve: connectNodes(source, target, hasOpposite ? OPPOSITE_EDGE_BEND : 0),
        };
      });
      return createNodeScene(nodes, edges, { width, height }, diagram);
    },
  };
};
