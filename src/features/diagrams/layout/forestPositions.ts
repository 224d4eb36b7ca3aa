import { hierarchy, tree } from 'd3-hierarchy';

import { getMaximum } from '../collections';
import type { NodeDiagram } from '../model/types';

const SIBLING_GAP = 5;

interface Branch {
  /** Null for the root above the forest, and for the absent sibling of an only child. */
  id: string | null;
  children: Branch[];
}

export interface ForestPositions {
  /** `x` is the node's centre, measured from the forest's left side. */
  positions: Map<string, { x: number; depth: number }>;
  width: number;
  levelCount: number;
}

/** A node with two parents, as occurs during a rotation, goes under the first one reached. */
function createForest({ nodes, edges }: NodeDiagram): Branch {
  const visitedIds = new Set<string>();
  const createBranch = (id: string): Branch => {
    const childEdges = edges.filter(edge => {
      if (edge.sourceId !== id || visitedIds.has(edge.targetId)) return false;
      visitedIds.add(edge.targetId);
      return true;
    });
    const children = childEdges.map(edge => createBranch(edge.targetId));
    const onlySide = childEdges.length === 1 ? childEdges[0]?.side : undefined;
    if (onlySide) children.splice(onlySide === 'left' ? 1 : 0, 0, { id: null, children: [] });
    return { id, children };
  };
  const roots = nodes.filter(node => !edges.some(edge => edge.targetId === node.id));
  // What is left after the roots' trees lies on a cycle.
  const children = [...roots, ...nodes].flatMap(({ id }) => {
    if (visitedIds.has(id)) return [];
    visitedIds.add(id);
    return createBranch(id);
  });
  return { id: null, children };
}

export function positionForest(
  diagram: NodeDiagram,
  getNodeWidth: (id: string | null) => number
): ForestPositions {
  const layoutTree = tree<Branch>()
    .nodeSize([1, 1])
    .separation(
      (first, second) =>
        (getNodeWidth(first.data.id) + getNodeWidth(second.data.id)) / 2 + SIBLING_GAP
    );
  const points = layoutTree(hierarchy(createForest(diagram)))
    .descendants()
    .flatMap(({ data: { id }, x, depth }) => (id === null ? [] : { id, x, depth: depth - 1 }));
  const left = Math.min(...points.map(({ id, x }) => x - getNodeWidth(id) / 2));
  return {
    positions: new Map(points.map(({ id, x, depth }) => [id, { x: x - left, depth }])),
    width: getMaximum(points, ({ id, x }) => x + getNodeWidth(id) / 2 - left),
    levelCount: getMaximum(points, point => point.depth + 1),
  };
}
