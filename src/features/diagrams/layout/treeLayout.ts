import { clamp, findBest, getMaximum } from '../collections';
import type { NodeDiagram } from '../model/types';
import { connectNodes } from './curves';
import { positionForest, type ForestPositions } from './forestPositions';
import { centerRectangle } from './geometry';
import { createNodeScene, resolveEdges } from './nodeScene';
import { measureText, type LayoutFactory } from './scene';

const MIN_NODE_SIZE = 18;
const MAX_NODE_SIZE = 32;
const MIN_LEVEL_GAP = 6;
const ARROW_LEVEL_GAP = 14;
const MAX_LEVEL_PITCH = 58;
const MAX_SPREAD = 3;
/** Room at each side for the pointers of the outermost nodes. */
const POINTER_MARGIN = 30;

function isSubforest(part: NodeDiagram, whole: NodeDiagram): boolean {
  return (
    part.nodes.every(node => whole.nodes.some(({ id }) => id === node.id)) &&
    part.edges.every(edge =>
      whole.edges.some(
        ({ sourceId, targetId }) => sourceId === edge.sourceId && targetId === edge.targetId
      )
    )
  );
}

function getShapeKey({ nodes, edges }: NodeDiagram): string {
  const links = edges.map(({ sourceId, targetId, side }) => [sourceId, targetId, side]);
  return JSON.stringify([nodes.map(node => node.id), links]);
}

/** A directed diagram is a parent forest, whose arrows run from child to parent. */
export const createTreeLayout: LayoutFactory<NodeDiagram> = (samples, width) => {
  const diagrams = samples.map(sample => sample.diagram);
  const allNodes = diagrams.flatMap(diagram => diagram.nodes);
  const labelLengths = new Map<string | null, number>();
  for (const { id, label } of allNodes) {
    labelLengths.set(id, Math.max(label.length, labelLengths.get(id) ?? 0));
  }
  const getNodeWidth = (id: string | null) =>
    Math.max(MIN_NODE_SIZE, measureText(labelLengths.get(id) ?? 2) + 8);

  // A growing tree is drawn in the positions of its complete form, so that no node moves.
  const largest = findBest(diagrams, ({ nodes, edges }) => nodes.length + edges.length);
  const forestsByShape = new Map<string, ForestPositions>();
  const getForest = (diagram: NodeDiagram) => {
    const shape =
      largest && !diagram.isDirected && isSubforest(diagram, largest) ? largest : diagram;
    const key = getShapeKey(shape);
    const forest = forestsByShape.get(key) ?? positionForest(shape, getNodeWidth);
    forestsByShape.set(key, forest);
    return forest;
  };
  const forests = diagrams.map(getForest);
  const maxLevelCount = getMaximum(forests, forest => forest.levelCount, 1);
  const maxForestWidth = getMaximum(forests, forest => forest.width);
  const levelGap = largest?.isDirected ? ARROW_LEVEL_GAP : MIN_LEVEL_GAP;
  const margin = allNodes.some(node => node.pointerNames.length > 0) ? POINTER_MARGIN : 0;
  const hasSwaps = allNodes.some(node => node.key !== node.id);

  return {
    minWidth: maxForestWidth + 2 * margin,
    minHeight: maxLevelCount * (MIN_NODE_SIZE + levelGap) - levelGap,
    maxHeight: (maxLevelCount - 1) * MAX_LEVEL_PITCH + MAX_NODE_SIZE,
    createScene: (diagram, height) => {
      const forest = getForest(diagram);
      const levelCount = Math.max(maxLevelCount, forest.levelCount);
      const forestWidth = Math.max(maxForestWidth, forest.width, 1);
      const spread = clamp(
        (width - 2 * margin) / forestWidth,
        Math.min(1, width / forestWidth),
        MAX_SPREAD
      );
      const preferredSize = ((height + levelGap) / levelCount - levelGap) * 0.9;
      const nodeSize = Math.min(
        clamp(preferredSize, MIN_NODE_SIZE, MAX_NODE_SIZE),
        MIN_NODE_SIZE * Math.max(1, spread)
      );
      const levelPitch = (height - nodeSize) / Math.max(1, levelCount - 1);

      const nodes = diagram.nodes.map(node => {
        const { x, depth } = forest.positions.get(node.id) ?? { x: 0, depth: 0 };
        const center = {
          x: width / 2 + (x - forest.width / 2) * spread,
          y: nodeSize / 2 + depth * levelPitch,
        };
        const labelWidth = getNodeWidth(node.id) * Math.min(spread, 1.2);
        return {
          ...node,
          ...centerRectangle(center, {
            width: Math.max(nodeSize * Math.min(1, spread), labelWidth),
            height: nodeSize,
          }),
        };
      });
      const edges = resolveEdges(diagram.edges, nodes).map(({ source, target, ...edge }) => ({
        ...edge,
        curve: diagram.isDirected ? connectNodes(target, source) : connectNodes(source, target),
      }));
      const scene = createNodeScene(nodes, edges, { width, height }, diagram);

      return { ...scene, boxes: scene.boxes.map(box => ({ ...box, isAnimated: hasSwaps })) };
    },
  };
};
