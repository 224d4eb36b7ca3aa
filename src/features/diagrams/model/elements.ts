import { hasKind, isObjectValue, type MapEntry, type Value } from '@/lib/pseudocode';

import { getContainerId, type ElementReference } from '../analysis/containers';
import type { Axis } from '../analysis/indexVariables';
import type { Pointer } from '../analysis/pointers';
import type { StepContext } from '../analysis/stepContext';
import { removeDuplicates } from '../collections';
import type { Mark } from './types';

/** The elements of any container, keyed as in `ElementReference`. */
export function listEntries(container: Value | undefined): readonly MapEntry[] {
  const createEntry = (value: Value, index: number) => ({ key: BigInt(index), value });
  if (typeof container === 'string') return Array.from(container, createEntry);
  if (!isObjectValue(container)) return [];
  switch (container.kind) {
    case 'map':
      return container.entries;
    case 'record':
      return container.fields.map(({ name, value }) => ({ key: name, value }));
    case 'set':
      return container.items.map(value => ({ key: value, value }));
    default:
      return container.items.map(createEntry);
  }
}

export function isSameKey(first: Value, second: Value): boolean {
  if (!hasKind(first, 'tuple') || !hasKind(second, 'tuple')) return first === second;
  return (
    first.id === second.id ||
    (first.items.length === second.items.length &&
      first.items.every((item, index) => isSameKey(item, second.items[index] ?? null)))
  );
}

export function getAccessMark(context: StepContext, container: Value, key: Value): Mark | null {
  const containerId = getContainerId(container);
  const isMatch = (access: ElementReference) =>
    access.containerId === containerId && isSameKey(access.key, key);
  if (context.writes.some(isMatch)) return 'written';
  return context.reads.some(isMatch) ? 'read' : null;
}

export function listPointersInto(context: StepContext, container: Value, axis: Axis = 0) {
  const containerId = getContainerId(container);
  return context.pointers.filter(
    pointer => pointer.containerId === containerId && pointer.axis === axis
  );
}

export function listPointerNames(pointers: readonly Pointer[], key: Value): string[] {
  const matches = pointers.filter(pointer => isSameKey(pointer.key, key));
  return removeDuplicates(matches.map(pointer => pointer.name));
}

interface Page {
  entries: readonly MapEntry[];
  /** Says which part is shown; empty if all is. */
  note: string;
}

/** The page of `entries` that holds the first of `focusKeys` found among them. */
export function selectPage(
  entries: readonly MapEntry[],
  focusKeys: readonly Value[],
  pageSize: number
): Page {
  if (entries.length <= pageSize) return { entries, note: '' };
  const focusIndex = focusKeys
    .map(key => entries.findIndex(entry => isSameKey(entry.key, key)))
    .find(index => index >= 0);
  const pageIndex = Math.floor((focusIndex ?? 0) / pageSize);
  const start = Math.min(pageIndex * pageSize, entries.length - pageSize);
  return {
    entries: entries.slice(start, start + pageSize),
    note: `${pageSize} of ${entries.length}`,
  };
}

/** The keys of `container` that the step wrote, read or points at, in that order. */
export function listFocusKeys(context: StepContext, container: Value): Value[] {
  const containerId = getContainerId(container);
  const access = [...context.writes, ...context.reads].find(
    reference => reference.containerId === containerId
  );
  return [...(access ? [access] : []), ...listPointersInto(context, container)].map(
    reference => reference.key
  );
}
