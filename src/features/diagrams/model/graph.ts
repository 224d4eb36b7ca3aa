import { formatValue, type Value } from '@/lib/pseudocode';

import type { StepContext } from '../analysis/stepContext';
import type { ResolvedGroup } from '../analysis/variableGroups';
import { removeDuplicates } from '../collections';
import { getAccessMark, listEntries } from './elements';
import { findGraphOverlays, type GraphOverlays } from './graphOverlays';
import { formatLabel, joinTitle } from './labels';
import { parseGraph, type GraphEdge } from './parseGraph';
import type { DiagramEdge, DiagramNode, Mark, NodeDiagram } from './types';

function getNodeMark(node: Value, { currentNodes }: GraphOverlays, isVisited: boolean): Mark {
  if (currentNodes[0] === node) return 'current';
  if (currentNodes[1] === node) return 'referenced';
  return isVisited ? 'completed' : 'none';
}

function buildNode(node: Value, overlays: GraphOverlays, context: StepContext): DiagramNode {
  const { nodeVariables, visited, distances } = overlays;
  const isVisited = listEntries(visited?.value).some(entry => entry.value === node);
  const distance = listEntries(distances?.value).find(entry => entry.key === node);
  return {
    id: formatValue(node),
    key: formatValue(node),
    label: formatLabel(node),
    mark: getNodeMark(node, overlays, isVisited),
    pointerNames: nodeVariables.filter(({ value }) => value === node).map(({ name }) => name),
    badge: distances &&
      distance && {
        label: formatLabel(distance.value),
        mark: getAccessMark(context, distances.value, node) ?? 'none',
      },
  };
}

/** One drawn edge for each pair of nodes; parallel edges share it and list their labels. */
function buildEdges(
  edges: readonly GraphEdge[],
  isDirected: boolean,
  { currentNodes, selectedEdges }: GraphOverlays,
  context: StepContext
): DiagramEdge[] {
  return edges.flatMap(edge => {
    const joinsSameNodes = ({ source, target }: { source?: Value; target?: Value }) =>
      (source === edge.source && target === edge.target) ||
      (!isDirected && source === edge.target && target === edge.source);
    const parallelEdges = edges.filter(joinsSameNodes);
    if (parallelEdges[0] !== edge) return [];
    const marks: (Mark | null | false)[] = [
      ...parallelEdges.map(({ container, key }) => getAccessMark(context, container, key)),
      joinsSameNodes({ source: currentNodes[0], target: currentNodes[1] }) && 'current',
      selectedEdges.some(joinsSameNodes) && 'completed',
    ];
    return {
      sourceId: formatValue(edge.source),
      targetId: formatValue(edge.target),
      label: removeDuplicates(parallelEdges.map(({ label }) => label)).join(','),
      mark: marks.find(Boolean) || 'none',
    };
  });
}

export function buildGraph(
  { title, value }: ResolvedGroup,
  context: StepContext,
  isDirected: boolean
): NodeDiagram | null {
  const graph = parseGraph(value);
  if (!graph) return null;
  const overlays = findGraphOverlays(value, graph, context);
  return {
    kind: 'graph',
    title: joinTitle(title, overlays.distances ? `■ ${overlays.distances.name}` : ''),
    nodes: graph.nodes.map(node => buildNode(node, overlays, context)),
    edges: buildEdges(graph.edges, isDirected, overlays, context),
    isDirected,
  };
}
