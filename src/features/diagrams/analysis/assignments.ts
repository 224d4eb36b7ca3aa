import { isObjectValue, type Run, type Value } from '@/lib/pseudocode';

/** Tells whether a statement has assigned `list[index]` by the end of step `stepIndex`. */
export type AssignmentLookup = (list: Value, index: Value, stepIndex: number) => boolean;

export function createAssignmentLookup(run: Run): AssignmentLookup {
  const getElementKey = (list: Value, index: Value) => `${isObjectValue(list) && list.id}:${index}`;
  const firstStepIndexes = new Map<string, number>();
  run.steps.forEach(({ event, accesses }, stepIndex) => {
    if (event.kind !== 'assign') return;
    for (const { mode, container, key } of accesses) {
      if (mode !== 'write') continue;
      const elementKey = getElementKey(container, key);
      if (!firstStepIndexes.has(elementKey)) firstStepIndexes.set(elementKey, stepIndex);
    }
  });
  return (list, index, stepIndex) =>
    (firstStepIndexes.get(getElementKey(list, index)) ?? Infinity) <= stepIndex;
}
