import { hasKind, type MapEntry, type Value } from '@/lib/pseudocode';

import type { AssignmentLookup } from '../analysis/assignments';
import type { Axis } from '../analysis/indexVariables';
import { findValue } from '../analysis/scopeStates';
import type { StepContext } from '../analysis/stepContext';
import type { ResolvedGroup } from '../analysis/variableGroups';
import { findBest } from '../collections';
import {
  getAccessMark,
  isSameKey,
  listEntries,
  listFocusKeys,
  listPointerNames,
  listPointersInto,
  selectPage,
} from './elements';
import { formatLabel, joinTitle } from './labels';
import type { Cell, GridDiagram } from './types';

const MAX_GRID_SIDE = 12;
/** What a backtracking program assigns to clear a square. */
const BLANK_VALUES: readonly Value[] = ['.', ' ', '', null, false];

/** A string or list of strings that shares the grid's index variable on `axis`. */
function findAxisSource(grid: Value, context: StepContext, axis: Axis): Value | undefined {
  const scope = context.scopes.find(({ analysis, bindings }) =>
    bindings.some(({ name, value }) => value === grid && analysis.traversedPaths.has(name))
  );
  const indexVariables = scope?.analysis.indexVariables ?? [];
  const axisNames = indexVariables
    .filter(index => index.axis === axis && findValue(scope, index.containerPath) === grid)
    .map(index => index.name);
  return indexVariables
    .filter(index => axisNames.includes(index.name))
    .map(index => findValue(scope, index.containerPath))
    .find(source => source !== grid && typeof listEntries(source)[0]?.value === 'string');
}

/** Returns a function from a key to its header; a table one longer than `source` starts with ''. */
function createHeaderFormatter(source: Value | undefined, offset: number) {
  const entries = offset === 0 || offset === 1 ? listEntries(source) : [];
  return (key: Value) => {
    const entry = typeof key === 'bigint' ? entries[Number(key) - offset] : undefined;
    return entry ? `${formatLabel(key)} ${formatLabel(entry.value)}` : formatLabel(key);
  };
}

function listColumns(rows: readonly MapEntry[]): readonly MapEntry[] {
  const rowEntries = rows.map(row => listEntries(row.value));
  if (!hasKind(rows[0]?.value, 'map')) return findBest(rowEntries, entries => entries.length) ?? [];
  return [...new Map(rowEntries.flat().map(entry => [entry.key, entry])).values()];
}

/** A list or map of lists, tuples, strings, maps or records. Rows may differ in length. */
export function buildGrid(
  { title, value: grid }: ResolvedGroup,
  context: StepContext,
  isAssigned: AssignmentLookup,
  columnNames: readonly string[]
): GridDiagram {
  const rowPointers = listPointersInto(context, grid, 0);
  const rowPage = selectPage(listEntries(grid), listFocusKeys(context, grid), MAX_GRID_SIDE);
  const columnPointers = [
    ...listPointersInto(context, grid, 1),
    ...rowPage.entries.flatMap(row => listPointersInto(context, row.value)),
  ];
  const columns = listColumns(rowPage.entries);
  const columnKeys = columnPointers.map(pointer => pointer.key);
  const columnPage = selectPage(columns, columnKeys, MAX_GRID_SIDE);

  // Rows may still be missing while the grid is built, so the columns decide the offset.
  const columnSource = findAxisSource(grid, context, 1);
  const offset =
    columnSource === undefined ? -1 : columns.length - listEntries(columnSource).length;
  const formatRowHeader = createHeaderFormatter(findAxisSource(grid, context, 0), offset);
  const formatColumnHeader = createHeaderFormatter(columnSource, offset);

  const hasSinglePosition = rowPointers.length === 1 && columnPointers.length === 1;
  const columnHeaders = columnPage.entries.map(({ key }) => ({
    label: (typeof key === 'bigint' && columnNames[Number(key)]) || formatColumnHeader(key),
    pointerNames: listPointerNames(columnPointers, key),
  }));
  const rows = rowPage.entries.map(row => {
    const pointerNames = listPointerNames(rowPointers, row.key);
    const entries = listEntries(row.value);
    const isRowWritten = getAccessMark(context, grid, row.key) === 'written';
    const cells = columnPage.entries.map(({ key }, columnIndex): Cell | null => {
      const entry = entries.find(candidate => isSameKey(candidate.key, key));
      if (!entry) return null;
      const isInColumn = hasSinglePosition && listPointerNames(columnPointers, key).length > 0;
      const isPointedAt = pointerNames.length > 0 && (isInColumn || hasKind(row.value, 'record'));
      const storedMark =
        isAssigned(row.value, key, context.stepIndex) && !BLANK_VALUES.includes(entry.value)
          ? 'filled'
          : 'none';
      const defaultMark = isPointedAt ? 'referenced' : storedMark;
      return {
        key: String(columnIndex),
        label: formatLabel(entry.value),
        mark: isRowWritten ? 'written' : (getAccessMark(context, row.value, key) ?? defaultMark),
        pointerNames: [],
      };
    });
    return { header: { label: formatRowHeader(row.key), pointerNames }, cells };
  });
  const rowNote = rowPage.note && `${rowPage.note} rows`;
  const columnNote = columnPage.note && `${columnPage.note} columns`;
  return { kind: 'grid', title: joinTitle(title, rowNote, columnNote), columnHeaders, rows };
}
