import type { StepContext } from '../analysis/stepContext';
import type { Swap } from '../analysis/swaps';
import type { ResolvedGroup } from '../analysis/variableGroups';
import { findValue } from '../analysis/scopeStates';
import { listEntries } from './elements';
import { formatLabel, joinTitle } from './labels';
import { buildSequence } from './sequence';
import type { Mark, NodeDiagram } from './types';

/** In heap sort, the heap is the part of the list before a `size` parameter or up to `end`. */
function findHeapSize({ scopes: [scope], pointers }: StepContext): number {
  const name = scope?.analysis.parameters.find(parameter => /^(heap_)?size$/.test(parameter));
  const size = name && findValue(scope, name);
  if (typeof size === 'bigint') return Number(size);
  const end = pointers.find(pointer => pointer.name === 'end')?.key;
  return typeof end === 'bigint' ? Number(end) + 1 : Infinity;
}

/** A list in level order as a binary tree; `rootIndex` is 0 or 1. */
export function buildHeapTree(
  group: ResolvedGroup,
  context: StepContext,
  swaps: readonly Swap[],
  rootIndex: number
): NodeDiagram {
  const heapSize = rootIndex === 0 ? findHeapSize(context) : Infinity;
  const getMark = (cellMark: Mark, index: number): Mark => {
    if (index >= heapSize) return 'completed';
    return cellMark === 'excluded' ? 'none' : cellMark;
  };
  const nodes = buildSequence(group, context, swaps)
    .cells.slice(rootIndex)
    .map((cell, index) => ({
      ...cell,
      id: String(index),
      mark: getMark(cell.mark, index),
    }));
  const edges = nodes.slice(1).map((node, index) => ({
    sourceId: String(Math.floor(index / 2)),
    targetId: node.id,
    label: '',
    mark: index + 1 >= heapSize ? ('excluded' as const) : ('none' as const),
    side: index % 2 === 0 ? ('left' as const) : ('right' as const),
  }));
  return {
    kind: 'tree',
    title: joinTitle(group.title, 'as a tree'),
    nodes,
    edges,
    isDirected: false,
  };
}

/** A list or map from each element to its parent. A root's parent is itself or no element. */
export function buildParentForest(group: ResolvedGroup, context: StepContext): NodeDiagram {
  const nodes = buildSequence(group, context, []).cells.map(cell => ({
    ...cell,
    id: cell.caption,
    key: cell.caption,
    label: cell.caption,
  }));
  const edges = listEntries(group.value)
    .map(({ key, value }) => ({
      sourceId: formatLabel(value),
      targetId: formatLabel(key),
      label: '',
      mark: 'none' as const,
    }))
    .filter(
      edge => edge.sourceId !== edge.targetId && nodes.some(({ id }) => id === edge.sourceId)
    );
  return {
    kind: 'tree',
    title: joinTitle(group.title, 'as trees'),
    nodes,
    edges,
    isDirected: true,
  };
}
