import { getChildValues, hasKind, isObjectValue, type Value } from '@/lib/pseudocode';

import { isLinkedRecord } from '../analysis/linkFields';
import { getContainerId } from '../analysis/containers';
import type { RunProfile } from '../analysis/runProfile';
import type { VariableGroup } from '../analysis/variableGroups';
import { findBest, getSum, removeDuplicates } from '../collections';
import { MAX_TREE_NODE_COUNT } from '../model/limits';
import { MAX_INTERVAL_COUNT, parseInterval } from '../model/intervals';
import { getMagnitude } from '../model/labels';
import { parseGraph } from '../model/parseGraph';

const MAX_PEG_COUNT = 5;
const MAX_DISC_SIZE = 12;
/** A shorter tuple fits in one cell. */
const MIN_TUPLE_ROW_LENGTH = 3;

export type Shape =
  'graph' | 'heap' | 'forest' | 'towers' | 'grid' | 'intervals' | 'numbers' | 'cells' | 'text';

export interface ClassifiedGroup extends VariableGroup {
  shape: Shape;
  /** The group's value with the most elements; the latest of equals. */
  largestValue: Value;
  accessCount: number;
}

function listChildren(value: Value): readonly Value[] {
  return isObjectValue(value) ? getChildValues(value) : [];
}

function isGraph({ names }: VariableGroup, value: Value): boolean {
  const isCandidate = hasKind(value, 'map') || names.some(name => /edge|graph/.test(name));
  return isCandidate && Boolean(parseGraph(value)?.edges.length);
}

/** True for three or more lists that hold distinct small sizes, each in decreasing order. */
function isTowers(value: Value): boolean {
  const pegs = listChildren(value);
  if (pegs.length < 3 || pegs.length > MAX_PEG_COUNT) return false;
  const sizes = pegs.map(peg => listChildren(peg).map(disc => getMagnitude(disc) ?? NaN));
  return (
    pegs.every(peg => hasKind(peg, 'list')) &&
    removeDuplicates(sizes.flat()).length === sizes.flat().length &&
    sizes.every(peg =>
      peg.every((size, level) => size > 0 && size < (peg[level - 1] ?? MAX_DISC_SIZE + 1))
    )
  );
}

function hasIntervalLoop({ analyses }: RunProfile): boolean {
  return [...analyses.values()].some(({ loops }) =>
    loops.some(({ targetNames }) => targetNames.length === 2 && targetNames.includes('start'))
  );
}

/** True for a variable such as `row`, whose value another diagram already contains. */
function isNested(value: Value, largestValues: readonly Value[]): boolean {
  return (
    isObjectValue(value) &&
    largestValues.some(other =>
      listChildren(other).some(child => getContainerId(child) === value.id)
    )
  );
}

/** True for a list of long tuples that the program builds from empty and then traverses. */
function isTupleTable({ values, isTraversed }: VariableGroup, rows: readonly Value[]): boolean {
  const isLongTuple = (row: Value) =>
    hasKind(row, 'tuple') && row.items.length >= MIN_TUPLE_ROW_LENGTH;
  return isTraversed && listChildren(values[0] ?? null).length === 0 && rows.every(isLongTuple);
}

function findShape(group: VariableGroup, value: Value, profile: RunProfile): Shape {
  if (typeof value === 'string') return group.isTraversed ? 'cells' : 'text';
  const children = listChildren(value);
  if (hasKind(value, 'tuple')) return 'text';
  if (children.length === 0) return 'cells';
  if (isGraph(group, value)) return 'graph';
  if (children.length <= MAX_TREE_NODE_COUNT) {
    if (hasKind(value, 'list') && group.heapRootIndex !== undefined) return 'heap';
    const isParentTable = group.names.some(name => /(^|\.)parents?$/.test(name));
    if (isParentTable && !children.some(isObjectValue)) return 'forest';
  }
  if (hasKind(value, 'map') && group.values.every(isTowers)) return 'towers';
  const isRow = (child: Value) =>
    typeof child === 'string' || hasKind(child, 'tuple')
      ? group.hasColumnIndex
      : isObjectValue(child) && child.kind !== 'set' && !isLinkedRecord(child);
  if (children.every(isRow) || isTupleTable(group, children)) return 'grid';
  if (!hasKind(value, 'list')) return 'cells';
  if (children.length <= MAX_INTERVAL_COUNT && children.every(parseInterval)) {
    return hasIntervalLoop(profile) ? 'intervals' : 'cells';
  }
  return children.every(child => getMagnitude(child) !== null) ? 'numbers' : 'cells';
}

/** A group has one shape for the whole run, so a list that starts empty does not change diagram. */
export function classifyGroups(profile: RunProfile): ClassifiedGroup[] {
  const countElements = (value: Value) =>
    (typeof value === 'string' ? value : listChildren(value)).length;
  const largestValues = profile.groups.map(
    group => findBest(group.values.slice().reverse(), countElements) ?? null
  );
  return profile.groups.map((group, index) => {
    const largestValue = largestValues[index] ?? null;
    const isText = largestValue === null || isNested(largestValue, largestValues);
    const containerIds = removeDuplicates(group.values.map(getContainerId));
    return {
      ...group,
      largestValue,
      shape: isText ? 'text' : findShape(group, largestValue, profile),
      accessCount: getSum(containerIds, id => profile.accessCounts.get(id) ?? 0),
    };
  });
}
