import { hasKind, type Value } from '@/lib/pseudocode';

import { getContainerId } from '../analysis/containers';
import type { Pointer } from '../analysis/pointers';
import type { StepContext } from '../analysis/stepContext';
import { traceOriginalIndexes, type Swap } from '../analysis/swaps';
import type { ResolvedGroup } from '../analysis/variableGroups';
import {
  getAccessMark,
  listEntries,
  listFocusKeys,
  listPointerNames,
  listPointersInto,
  selectPage,
} from './elements';
import { formatLabel, getMagnitude, joinTitle } from './labels';
import type { SequenceDiagram } from './types';

/** A longer sequence shows only `PAGE_SIZE` cells. */
const MAX_CELL_COUNT = 60;
const PAGE_SIZE = 20;

const RANGE_NAMES = [
  ['low', 'high'],
  ['lo', 'hi'],
  ['left', 'right'],
  ['start', 'end'],
  ['first', 'last'],
];

function findRange(pointers: readonly Pointer[]): { low: bigint; high: bigint } | null {
  for (const names of RANGE_NAMES) {
    const [low, high] = names.map(
      name => pointers.find(pointer => pointer.name === name && !pointer.isExclusive)?.key
    );
    if (typeof low === 'bigint' && typeof high === 'bigint') return { low, high };
  }
  return null;
}

function getCaptionKind(value: Value): SequenceDiagram['captionKind'] {
  if (hasKind(value, 'set')) return 'none';
  return hasKind(value, 'map') || hasKind(value, 'record') ? 'key' : 'index';
}

/** A list, string, map, set or record as one run of cells. */
export function buildSequence(
  { title, value: container }: ResolvedGroup,
  context: StepContext,
  swaps: readonly Swap[]
): SequenceDiagram {
  const captionKind = getCaptionKind(container);
  const pointers = listPointersInto(context, container);
  const indexPointers = pointers.filter(
    ({ key }) => captionKind === 'index' && typeof key === 'bigint'
  );
  const range = findRange(indexPointers);
  const focusKeys = listFocusKeys(context, container);
  const allEntries = listEntries(container);
  const pageSize = allEntries.length > MAX_CELL_COUNT ? PAGE_SIZE : MAX_CELL_COUNT;
  const { entries, note } = selectPage(allEntries, focusKeys, pageSize);
  const getOriginalIndex = traceOriginalIndexes(
    swaps,
    getContainerId(container),
    context.stepIndex
  );
  const firstIndex = captionKind === 'index' ? Number(entries[0]?.key ?? 0) : 0;

  const cells = entries.map(({ key, value }, offset) => {
    const index = firstIndex + offset;
    const isExcluded = range !== null && (index < range.low || index > range.high);
    const defaultMark = value === true ? 'filled' : 'none';
    return {
      key: String(getOriginalIndex(index)),
      label: formatLabel(value),
      mark: getAccessMark(context, container, key) ?? (isExcluded ? 'excluded' : defaultMark),
      pointerNames: listPointerNames(pointers, key),
      caption: captionKind === 'none' ? '' : formatLabel(key),
      magnitude: getMagnitude(value),
    } as const;
  });
  return {
    kind: 'sequence',
    title: joinTitle(title, note),
    cells,
    captionKind,
    hasSwaps: swaps.some(swap => swap.listId === getContainerId(container)),
    pointerNamesBefore: listPointerNames(indexPointers, BigInt(firstIndex - 1)),
    pointerNamesAfter: listPointerNames(indexPointers, BigInt(firstIndex + cells.length)),
  };
}
