import { formatCount } from '../../format/formatCount';
import { throwRuntimeError } from '../errors';
import { describeValue, formatBriefly } from '../values/formatValue';
import { isObjectValue } from '../values/value';
import type { Memory } from './Memory';
import { requireInteger } from './numbers';
import type { RuntimeList, RuntimeTuple, RuntimeValue } from './objects';

export function isListOrTuple(value: RuntimeValue): value is RuntimeList | RuntimeTuple {
  return isObjectValue(value) && (value.kind === 'list' || value.kind === 'tuple');
}

/** Checks `index` against a sequence of `length` items, which errors call `noun`. */
export function requireIndex(index: RuntimeValue, length: number, noun: string): number {
  const position = Number(requireInteger(index, 'An index'));
  if (position >= 0 && position < length) return position;
  const range = length === 1 ? 'has only index 0' : `has indexes 0 to ${length - 1}`;
  return throwRuntimeError(
    `There is no index ${formatBriefly(index)}: this ${noun} ${length === 0 ? 'is empty' : range}.`
  );
}

export function setListItem(
  memory: Memory,
  list: RuntimeList,
  index: number,
  item: RuntimeValue
): void {
  list.store.setItem(index, item);
  memory.recorder.recordAccess('write', list, index);
}

export function insertListItem(
  memory: Memory,
  list: RuntimeList,
  item: RuntimeValue,
  index = list.items.length
): void {
  memory.insertIntoStore(list.store, item, index);
  memory.recorder.recordAccess('write', list, index);
}

export function removeListItem(memory: Memory, list: RuntimeList, index: number): RuntimeValue {
  const item = list.items[index] ?? null;
  memory.budget.countScan(list.items.length - index);
  list.store.removeItem(index);
  memory.recorder.recordAccess('remove', list, index);
  return item;
}

/** What a loop over `value` visits: characters, items or keys. Undefined for any other value. */
export function getIterableItems(
  memory: Memory,
  value: RuntimeValue
): readonly RuntimeValue[] | undefined {
  if (typeof value === 'string') {
    memory.budget.countOperations(value.length);
    return Array.from(value);
  }
  if (!isObjectValue(value) || value.kind === 'record') return undefined;
  if (value.kind !== 'map') return value.items;
  memory.budget.countOperations(value.entries.length);
  return value.entries.map(entry => entry.key);
}

export function unpackValue(memory: Memory, value: RuntimeValue, count: number): RuntimeValue[] {
  const items = getIterableItems(memory, value);
  if (items?.length === count) return items.slice();
  return throwRuntimeError(
    `Can't split ${describeValue(value)} into ${formatCount(count, 'value')}.`
  );
}
