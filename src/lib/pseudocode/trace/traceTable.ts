import type { Scope } from '../runtime/objects';
import { formatValue } from '../values/formatValue';
import { getChildValues, isObjectValue, type NamedValue, type Value } from '../values/value';
import { Snapshot } from './Snapshot';
import { getStep, type Run, type Step } from './step';

export interface TraceColumn {
  name: string;
  /** The definition that the variable is local to; null for a global variable. */
  scopeName: string | null;
}

export interface TraceTable {
  /** Every variable of the run, in order of first assignment. */
  columns: TraceColumn[];
  /** In order, the steps that have a row: those that assign, change an object or print. */
  stepIndexes: number[];
}

export interface TraceCell extends TraceColumn {
  text: string;
}

export interface TraceRow {
  lineNumber: number;
  /** The variables that were assigned or whose contents changed. */
  cells: TraceCell[];
  /** The printed text without its final newline; null if the step printed nothing. */
  output: string | null;
}

// A cell is cut off long before it shows this many values, so a change beyond them is invisible.
const MAX_SEARCHED_VALUES = 500;

function getScopeName(step: Step, frameId: number | null): string | null {
  return frameId === null ? null : (step.frame?.definition.name ?? null);
}

function hasRow({ variableWrites, event, accesses }: Step): boolean {
  if (variableWrites.length > 0 || event.kind === 'output') return true;
  return accesses.some(access => access.mode !== 'read');
}

/** One pass over the steps that formats nothing. Call `getTraceRow` for the rows on screen. */
export function buildTraceTable(run: Run): TraceTable {
  const columns: TraceColumn[] = [];
  const namesByScope = new Map<string | null, Set<string>>();
  const stepIndexes: number[] = [];
  run.steps.forEach((step, stepIndex) => {
    if (hasRow(step)) stepIndexes.push(stepIndex);
    for (const { name, frameId } of step.variableWrites) {
      const scopeName = getScopeName(step, frameId);
      const names = namesByScope.get(scopeName) ?? new Set();
      if (names.has(name)) continue;
      namesByScope.set(scopeName, names.add(name));
      columns.push({ name, scopeName });
    }
  });
  return { columns, stepIndexes };
}

/** Whether `root` is or contains one of the objects with `objectIds`. */
function reachesObject(root: Value, objectIds: readonly number[]): boolean {
  if (objectIds.length === 0) return false;
  const queue = [root];
  const visitedIds = new Set<number>();
  for (const value of queue) {
    if (!isObjectValue(value) || visitedIds.has(value.id)) continue;
    if (objectIds.includes(value.id)) return true;
    visitedIds.add(value.id);
    const capacity = MAX_SEARCHED_VALUES - queue.length;
    if (capacity > 0) queue.push(...getChildValues(value).slice(0, capacity));
  }
  return false;
}

export function getTraceRow(run: Run, stepIndex: number): TraceRow {
  const step = getStep(run, stepIndex);
  const { frame, event } = step;
  const snapshot = new Snapshot(stepIndex);
  const getVariables = (scope: Scope | null) =>
    scope?.variables.getItemsAfter(stepIndex).map(item => snapshot.getNamedValue(item)) ?? [];

  const createCells = (variables: NamedValue[], frameId: number | null, objectIds: number[]) =>
    variables
      .filter(
        ({ name, value }) =>
          step.variableWrites.some(write => write.name === name && write.frameId === frameId) ||
          reachesObject(value, objectIds)
      )
      .map(({ name, value }) => ({
        name,
        scopeName: getScopeName(step, frameId),
        text: formatValue(value),
      }));

  const changedIds = step.accesses.flatMap(({ mode, container }) =>
    mode === 'read' || typeof container === 'string' ? [] : [container.id]
  );
  const locals = getVariables(frame);
  // A list that was passed in shows under the parameter's name, not again under the global's.
  const isShownLocally = locals.some(({ value }) => reachesObject(value, changedIds));
  return {
    lineNumber: step.lineNumber,
    cells: [
      ...createCells(locals, frame?.id ?? null, isShownLocally ? changedIds : []),
      ...createCells(getVariables(run.history.globals), null, isShownLocally ? [] : changedIds),
    ],
    output: event.kind === 'output' ? event.text : null,
  };
}
