import { throwRuntimeError } from '../errors';
import { checkLimit, LIMITS } from '../limits';
import { describeValue } from '../values/formatValue';
import { isNumeric } from '../values/value';
import type { Budget } from './Budget';
import type { Memory } from './Memory';
import type { HashKey, RuntimeMap, RuntimeSet, RuntimeValue } from './objects';

// Starts every encoded key, so that ordinary strings can be their own keys.
const ENCODED_KEY_PREFIX = '\0';

function getNumberKey(value: bigint | number | boolean): HashKey {
  const real = Number(value);
  const isLargeInteger =
    !Number.isSafeInteger(real) && (typeof value === 'bigint' || Number.isInteger(real));
  return isLargeInteger ? `${ENCODED_KEY_PREFIX}i${BigInt(value).toString(16)}` : real;
}

function encodeKey(budget: Budget, value: RuntimeValue, depth: number): HashKey {
  if (isNumeric(value)) return getNumberKey(value);
  if (value === null) return null;
  if (typeof value === 'string') {
    budget.countScan(value.length);
    return value.startsWith(ENCODED_KEY_PREFIX) ? `${ENCODED_KEY_PREFIX}s${value}` : value;
  }
  if (value.kind !== 'tuple') {
    throwRuntimeError(
      `A map key or set member must be a number, a string or a tuple, not ${describeValue(value)}.`
    );
  }
  checkLimit(LIMITS.valueDepth, depth);
  let key = `${ENCODED_KEY_PREFIX}t`;
  for (const item of value.items) {
    const itemKey = getHashKey(budget, item, depth + 1);
    key += typeof itemKey === 'string' ? `${itemKey.length}:${itemKey}` : `${itemKey},`;
  }
  return key;
}

function getHashKey(budget: Budget, value: RuntimeValue, depth = 0): HashKey {
  const key = encodeKey(budget, value, depth);
  budget.countOperations(typeof key === 'string' && key !== value ? key.length : 1);
  return key;
}

/** The position of `key` in the map's entries or the set's items. Records the read if present. */
export function findKey(
  memory: Memory,
  table: RuntimeMap | RuntimeSet,
  key: RuntimeValue
): number | undefined {
  const index = table.indexByKey.get(getHashKey(memory.budget, key));
  if (index !== undefined) memory.recorder.recordAccess('read', table, key);
  return index;
}

export function getMapValue(
  memory: Memory,
  map: RuntimeMap,
  key: RuntimeValue
): RuntimeValue | undefined {
  const index = findKey(memory, map, key);
  return index === undefined ? undefined : map.entries[index]?.value;
}

export function setMapValue(
  memory: Memory,
  map: RuntimeMap,
  key: RuntimeValue,
  value: RuntimeValue
): void {
  const hashKey = getHashKey(memory.budget, key);
  const index = map.indexByKey.get(hashKey) ?? map.entries.length;
  const existingEntry = map.entries[index];
  if (existingEntry) map.store.setItem(index, { key: existingEntry.key, value });
  else memory.insertIntoStore(map.store, { key, value });
  map.indexByKey.set(hashKey, index);
}

/** Returns false if `member` was already present. */
export function addMember(memory: Memory, set: RuntimeSet, member: RuntimeValue): boolean {
  const hashKey = getHashKey(memory.budget, member);
  if (set.indexByKey.has(hashKey)) return false;
  set.indexByKey.set(hashKey, set.items.length);
  memory.insertIntoStore(set.store, member);
  return true;
}

export function createSet(memory: Memory, members: readonly RuntimeValue[]): RuntimeSet {
  const set = memory.createEmptySet();
  for (const member of members) addMember(memory, set, member);
  return set;
}

/** Returns false if `key` is absent. */
export function removeKey(
  memory: Memory,
  table: RuntimeMap | RuntimeSet,
  key: RuntimeValue
): boolean {
  const { indexByKey, store } = table;
  const hashKey = getHashKey(memory.budget, key);
  const removedIndex = indexByKey.get(hashKey);
  if (removedIndex === undefined) return false;
  memory.budget.countOperations(indexByKey.size);
  store.removeItem(removedIndex);
  indexByKey.delete(hashKey);
  indexByKey.forEach((index, otherKey) => {
    if (index > removedIndex) indexByKey.set(otherKey, index - 1);
  });
  memory.recorder.recordAccess('remove', table, key);
  return true;
}
