import { hasKind, isObjectValue, type MapEntry, type Value } from '@/lib/pseudocode';

import { removeDuplicates } from '../collections';
import { listEntries } from './elements';
import { formatLabel, getMagnitude } from './labels';

const MAX_GRAPH_NODE_COUNT = 14;
const MAX_GRAPH_EDGE_COUNT = 60;

export interface GraphEdge {
  source: Value;
  target: Value;
  label: string;
  /** The collection that stores the edge, and the edge's key in it. */
  container: Value;
  key: Value;
}

export interface Graph {
  nodes: Value[];
  edges: GraphEdge[];
}

function isNodeValue(value: Value | undefined): value is string | bigint {
  return typeof value === 'string' || typeof value === 'bigint';
}

/** Reads `"B"`, `("B", 4)`, `"B": 4`, or a state machine's `symbol: "B"`. */
function parseNeighbor(container: Value, { key, value }: MapEntry, nodes: Value[]) {
  if (hasKind(container, 'map')) {
    const isTransition = typeof value === 'string' && nodes.includes(value);
    if (isTransition) return { target: value, label: formatLabel(key) };
    return { target: key, label: formatLabel(value) };
  }
  if (!hasKind(value, 'tuple')) return { target: value, label: '' };
  return { target: value.items[0] ?? null, label: formatLabel(value.items[1] ?? null) };
}

function parseAdjacencyMap(entries: readonly MapEntry[]): Graph | null {
  if (entries.length > MAX_GRAPH_NODE_COUNT) return null;
  if (!entries.every(({ value }) => isObjectValue(value) && value.kind !== 'record')) return null;
  const nodes = entries.map(entry => entry.key);
  const edges = entries.flatMap(({ key: source, value: container }) =>
    listEntries(container).map(entry => ({
      source,
      container,
      key: entry.key,
      ...parseNeighbor(container, entry, nodes),
    }))
  );
  const innerEdgeCount = edges.filter(edge => nodes.includes(edge.target)).length;
  return 3 * innerEdgeCount >= edges.length ? { nodes, edges } : null;
}

/** Reads `("A", "B")`, `("A", "B", 4)` and `(4, "A", "B")`. */
function parseEdgeList(container: Value, entries: readonly MapEntry[]): Graph | null {
  const edges: GraphEdge[] = [];
  for (const { key, value } of entries) {
    if (!hasKind(value, 'tuple') || value.items.length > 3) return null;
    const [first, second, third] = value.items;
    const [source, target, weight] =
      typeof third === 'string' ? [second, third, first] : value.items;
    if (!isNodeValue(source) || !isNodeValue(target) || typeof source !== typeof target)
      return null;
    if (weight !== undefined && getMagnitude(weight) === null) return null;
    const label = weight === undefined ? '' : formatLabel(weight);
    edges.push({ source, target, label, container, key });
  }
  return { nodes: [], edges };
}

/** Null if `value` is neither an adjacency map nor an edge list, or is too large to draw. */
export function parseGraph(value: Value): Graph | null {
  if (!hasKind(value, 'map') && !hasKind(value, 'list')) return null;
  const entries = listEntries(value);
  const graph = value.kind === 'map' ? parseAdjacencyMap(entries) : parseEdgeList(value, entries);
  if (!graph || graph.edges.length > MAX_GRAPH_EDGE_COUNT) return null;
  const endpoints = graph.edges.flatMap(edge => [edge.source, edge.target]);
  const nodes = removeDuplicates([...graph.nodes, ...endpoints]);
  const isDrawable = nodes.length <= MAX_GRAPH_NODE_COUNT && nodes.every(isNodeValue);
  return isDrawable ? { nodes, edges: graph.edges } : null;
}

/** True if every edge has a reverse edge with the same weight. A transition is never two-way. */
export function isSymmetric({ edges }: Graph): boolean {
  const isTransition = ({ container, key, target }: GraphEdge) =>
    hasKind(container, 'map') && key !== target;
  if (edges.some(isTransition)) return false;
  return edges.every(({ source, target, label }) =>
    edges.some(edge => edge.source === target && edge.target === source && edge.label === label)
  );
}
