import { hasKind, type Value } from '@/lib/pseudocode';

import type { Binding } from '../analysis/scopeStates';
import type { StepContext } from '../analysis/stepContext';
import { listEntries } from './elements';
import { getMagnitude } from './labels';
import { parseGraph, type Graph } from './parseGraph';

const VISITED_NAME = /visited|seen|done|closed|settled|finished|order|in_tree/;
const DISTANCE_NAME = /dist|cost|degree|^g(_|$)/;
const PREDECESSOR_NAME = /^(parents?|previous|prev|predecessors?|came_from)$/;
const SELECTED_EDGES_NAME = /tree|mst|chosen|selected|forest/;

/** The variables whose contents are drawn on a graph. */
export interface GraphOverlays {
  /** Variables that hold one node, oldest first. */
  nodeVariables: Binding[];
  /** The node being expanded and, while an edge is examined, that edge's other end. */
  currentNodes: Value[];
  visited: Binding | undefined;
  distances: Binding | undefined;
  /** A predecessor map or a spanning tree, and its edges. */
  selection: Binding | undefined;
  selectedEdges: { source: Value; target: Value }[];
}

export function findGraphOverlays(value: Value, graph: Graph, context: StepContext): GraphOverlays {
  const isNode = (candidate: Value) => graph.nodes.includes(candidate);
  const scope =
    context.scopes.find(
      ({ bindings, frameId }) => frameId !== null && bindings.some(item => item.value === value)
    ) ?? context.scopes[0];
  const loopNames =
    scope?.activeLoops.flatMap(loop => (loop.isForEach ? loop.targetNames : [])) ?? [];
  // An integer is a node only in a variable that is used as one, not in any counter or weight.
  const isUsedAsNode = (name: string) =>
    loopNames.includes(name) || context.pointers.some(pointer => pointer.name === name);
  const nodeVariables = (scope?.bindings ?? [])
    .filter(({ name }) => !scope?.staleNames.includes(name))
    .filter(
      item => isNode(item.value) && (typeof item.value === 'string' || isUsedAsNode(item.name))
    );
  const workingVariables = nodeVariables.filter(
    ({ name }) => loopNames.includes(name) || !/^(start|source|goal|target|end)/.test(name)
  );

  const collections = context.scopes
    .flatMap(({ bindings }) => bindings)
    .filter(binding => binding.value !== value && typeof binding.value === 'object');
  const nodeMaps = collections.filter(
    item => hasKind(item.value, 'map') && item.value.entries.every(entry => isNode(entry.key))
  );
  const numericMaps = nodeMaps.filter(item =>
    listEntries(item.value).every(entry => getMagnitude(entry.value) !== null)
  );
  const nodeSets = collections.filter(
    item =>
      (hasKind(item.value, 'set') || hasKind(item.value, 'list')) && item.value.items.every(isNode)
  );
  const edgeList = collections.find(
    ({ name, value }) => SELECTED_EDGES_NAME.test(name) && parseGraph(value)
  );
  // Beside an edge list, `parent` is a union-find structure and not a set of paths.
  const predecessors = nodeMaps.find(
    ({ name }) => PREDECESSOR_NAME.test(name) && (hasKind(value, 'map') || name !== 'parent')
  );
  return {
    nodeVariables,
    currentNodes: workingVariables.slice(0, 2).map(variable => variable.value),
    visited: nodeSets.find(({ name }) => VISITED_NAME.test(name)),
    distances: numericMaps.find(({ name }) => DISTANCE_NAME.test(name)),
    selection: edgeList ?? predecessors,
    selectedEdges:
      (edgeList && parseGraph(edgeList.value)?.edges) ??
      listEntries(predecessors?.value).map(entry => ({ source: entry.value, target: entry.key })),
  };
}
