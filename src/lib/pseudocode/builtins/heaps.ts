import { applyComparison } from '../runtime/compare';
import type { Memory } from '../runtime/Memory';
import type { RuntimeList, RuntimeValue } from '../runtime/objects';
import { insertListItem, removeListItem, setListItem } from '../runtime/sequences';
import type { BuiltinTable } from './Arguments';

/** Stores `item` at `startIndex` or above it, moving larger ancestors down. */
function siftUp(memory: Memory, heap: RuntimeList, startIndex: number, item: RuntimeValue): void {
  let index = startIndex;
  while (index > 0) {
    const parentIndex = Math.floor((index - 1) / 2);
    const parent = heap.items[parentIndex] ?? null;
    if (!applyComparison(memory, '<', item, parent)) break;
    setListItem(memory, heap, index, parent);
    index = parentIndex;
  }
  setListItem(memory, heap, index, item);
}

/**
 * Promotes the smaller child (the right one on a tie) from the root down to a leaf, and returns the
 * leaf's index. Going all the way down and then sifting up gives the same layout as Python's heapq.
 */
function promoteChildren(memory: Memory, heap: RuntimeList): number {
  let index = 0;
  for (;;) {
    const left = heap.items[2 * index + 1];
    const right = heap.items[2 * index + 2];
    if (left === undefined) return index;
    const isLeftSmaller = right === undefined || applyComparison(memory, '<', left, right);
    setListItem(memory, heap, index, isLeftSmaller ? left : right);
    index = 2 * index + (isLeftSmaller ? 1 : 2);
  }
}

export const HEAP_BUILTINS: BuiltinTable = {
  HEAP_PUSH: {
    arity: 2,
    run: (args, memory) => {
      const heap = args.getObject(0, 'list');
      insertListItem(memory, heap, args.getValue(1));
      siftUp(memory, heap, heap.items.length - 1, args.getValue(1));
    },
  },
  HEAP_POP: {
    arity: 1,
    run: (args, memory) => {
      const heap = args.getNonEmptyList(0);
      const smallest = heap.items[0];
      const last = removeListItem(memory, heap, heap.items.length - 1);
      if (heap.items.length > 0) siftUp(memory, heap, promoteChildren(memory, heap), last);
      return smallest;
    },
  },
};
