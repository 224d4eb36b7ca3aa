import { getStepEffects, type Run } from '@/lib/pseudocode';

import type { ContainerId } from './containers';

export interface Swap {
  stepIndex: number;
  listId: number;
  indexes: [number, number];
}

/** The steps that exchange two items of one list. */
export function listSwaps(run: Run): Swap[] {
  return run.steps.flatMap(({ event }, stepIndex): Swap[] => {
    if (!('targets' in event) || event.targets.length !== 2) return [];
    const { isSwap, writes } = getStepEffects(run, stepIndex);
    const [first, second] = writes;
    if (!isSwap || first?.kind !== 'index' || second?.kind !== 'index') return [];
    if (first.objectId !== second.objectId) return [];
    return [{ stepIndex, listId: first.objectId, indexes: [first.index, second.index] }];
  });
}

/**
 * Returns a function from an item's index after `stepIndex` to its index before any swap. As a
 * React key, that makes a swapped item move instead of change its label.
 */
export function traceOriginalIndexes(
  swaps: readonly Swap[],
  listId: ContainerId | null,
  stepIndex: number
): (index: number) => number {
  const originalIndexes = new Map<number, number>();
  const getOriginalIndex = (index: number) => originalIndexes.get(index) ?? index;
  for (const swap of swaps) {
    if (swap.stepIndex > stepIndex) break;
    if (swap.listId !== listId) continue;
    const [first, second] = swap.indexes;
    const firstOrigin = getOriginalIndex(first);
    originalIndexes.set(first, getOriginalIndex(second)).set(second, firstOrigin);
  }
  return getOriginalIndex;
}
