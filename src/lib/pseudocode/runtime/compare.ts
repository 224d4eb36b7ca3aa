import { throwRuntimeError } from '../errors';
import { checkLimit, LIMITS } from '../limits';
import type { ComparisonOperator } from '../parser/ast';
import { describeValue } from '../values/formatValue';
import { hasKind, isNumeric, isObjectValue } from '../values/value';
import { findKey, getMapValue } from './hashTables';
import type { Memory } from './Memory';
import { compareNumbers, convertToNumber } from './numbers';
import type { RuntimeObject, RuntimeValue } from './objects';
import { isListOrTuple } from './sequences';
import { compareStrings } from './strings';

type Items = readonly RuntimeValue[];

/** The first index at which the items differ, or else the length of the shorter array. */
function findMismatch(memory: Memory, left: Items, right: Items, depth: number): number {
  for (let index = 0; ; index += 1) {
    const leftItem = left[index];
    const rightItem = right[index];
    if (leftItem === undefined || rightItem === undefined) return index;
    if (!areEqual(memory, leftItem, rightItem, depth + 1)) return index;
  }
}

function haveEqualContents(
  memory: Memory,
  left: RuntimeObject,
  right: RuntimeObject,
  depth: number
): boolean {
  checkLimit(LIMITS.valueDepth, depth);
  if (left.kind !== right.kind || left.store.items.length !== right.store.items.length)
    return false;
  if (isListOrTuple(left) && isListOrTuple(right)) {
    return findMismatch(memory, left.items, right.items, depth) === left.items.length;
  }
  if (left.kind === 'set' && right.kind === 'set') {
    return left.items.every(member => findKey(memory, right, member) !== undefined);
  }
  // Records are equal only to themselves.
  if (left.kind !== 'map' || right.kind !== 'map') return false;
  for (const { key, value } of left.entries) {
    const rightValue = getMapValue(memory, right, key);
    if (rightValue === undefined || !areEqual(memory, value, rightValue, depth + 1)) return false;
  }
  return true;
}

export function areEqual(
  memory: Memory,
  left: RuntimeValue,
  right: RuntimeValue,
  depth = 0
): boolean {
  memory.budget.countScan(typeof left === 'string' ? left.length + 1 : 1);
  if (left === right) return true;
  if (isObjectValue(left) && isObjectValue(right)) {
    return haveEqualContents(memory, left, right, depth);
  }
  if (typeof left === typeof right || !isNumeric(left) || !isNumeric(right)) return false;
  return compareNumbers(convertToNumber(left), convertToNumber(right)) === 0;
}

/** Negative, zero or positive, as for `Array.prototype.sort`; NaN if either number is NaN. */
export function compareValues(
  memory: Memory,
  left: RuntimeValue,
  right: RuntimeValue,
  depth = 0
): number {
  memory.budget.countOperations(1);
  if (isNumeric(left) && isNumeric(right)) {
    return compareNumbers(convertToNumber(left), convertToNumber(right));
  }
  if (typeof left === 'string' && typeof right === 'string') {
    return compareStrings(memory.budget, left, right);
  }
  if (!isListOrTuple(left) || !isListOrTuple(right) || left.kind !== right.kind) {
    throwRuntimeError(
      `Can't tell which is larger: ${describeValue(left)} or ${describeValue(right)}.`
    );
  }
  checkLimit(LIMITS.valueDepth, depth);
  const index = findMismatch(memory, left.items, right.items, depth);
  const leftItem = left.items[index];
  const rightItem = right.items[index];
  if (leftItem === undefined || rightItem === undefined) {
    return left.items.length - right.items.length;
  }
  return compareValues(memory, leftItem, rightItem, depth + 1);
}

function containsValue(memory: Memory, container: RuntimeValue, value: RuntimeValue): boolean {
  if (hasKind(container, 'map') || hasKind(container, 'set')) {
    return findKey(memory, container, value) !== undefined;
  }
  if (isListOrTuple(container)) {
    const index = container.items.findIndex(item => areEqual(memory, item, value));
    if (index >= 0) memory.recorder.recordAccess('read', container, index);
    return index >= 0;
  }
  if (typeof container !== 'string' || typeof value !== 'string') {
    throwRuntimeError(`Can't look for ${describeValue(value)} in ${describeValue(container)}.`);
  }
  const startCount = Math.max(0, container.length - value.length + 1);
  memory.budget.countScan(startCount * value.length);
  return container.includes(value);
}

export function applyComparison(
  memory: Memory,
  operator: ComparisonOperator,
  left: RuntimeValue,
  right: RuntimeValue
): boolean {
  switch (operator) {
    case '=':
      return areEqual(memory, left, right);
    case '≠':
      return !areEqual(memory, left, right);
    case '<':
      return compareValues(memory, left, right) < 0;
    case '≤':
      return compareValues(memory, left, right) <= 0;
    case '>':
      return compareValues(memory, left, right) > 0;
    case '≥':
      return compareValues(memory, left, right) >= 0;
    case 'IN':
      return containsValue(memory, right, left);
    case 'NOT IN':
      return !containsValue(memory, right, left);
  }
}
