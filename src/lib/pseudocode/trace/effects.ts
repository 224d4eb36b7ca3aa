import { formatExpression } from '../parser/formatExpression';
import type { Value } from '../values/value';
import { Snapshot } from './Snapshot';
import {
  getStep,
  type Operand,
  type RecordedAccess,
  type Run,
  type StepEvent,
  type VariableWrite,
} from './step';

export type ElementAccess =
  | { kind: 'index'; objectId: number; index: number }
  | { kind: 'character'; text: string; index: number }
  | { kind: 'key'; objectId: number; key: Value }
  | { kind: 'field'; objectId: number; field: string };

export interface StepEffects {
  /** A `key` is a map's key or a set's member. `grid[1][2]` reads the row, then its item. */
  reads: ElementAccess[];
  /** Elements that the step changed or added. */
  writes: ElementAccess[];
  /** Elements that the step took out, with the index or key that they had. */
  removals: ElementAccess[];
  /** True for SWAP and for `a, b ← b, a`. */
  isSwap: boolean;
  variableWrites: readonly VariableWrite[];
}

function convertAccess(snapshot: Snapshot, { container, key }: RecordedAccess): ElementAccess {
  if (typeof container === 'string')
    return { kind: 'character', text: container, index: Number(key) };
  const objectId = container.id;
  switch (container.kind) {
    case 'list':
    case 'tuple':
      return { kind: 'index', objectId, index: Number(key) };
    case 'map':
    case 'set':
      return { kind: 'key', objectId, key: snapshot.getValue(key) };
    case 'record':
      return { kind: 'field', objectId, field: String(key) };
  }
}

function isSwapEvent(event: StepEvent, operands: readonly Operand[]): boolean {
  if (event.kind === 'swap') return true;
  if (event.kind !== 'assign' || event.targets.length !== 2) return false;
  const source = operands.find(operand => operand.value === event.value)?.expression;
  if (source?.kind !== 'tuple') return false;
  const reversedTargets = { ...source, elements: event.targets.slice().reverse() };
  return formatExpression(source) === formatExpression(reversedTargets);
}

/** What the step at `stepIndex` read and changed. */
export function getStepEffects(run: Run, stepIndex: number): StepEffects {
  const { accesses, event, operands, variableWrites } = getStep(run, stepIndex);
  const snapshot = new Snapshot(stepIndex);
  const listAccesses = (mode: RecordedAccess['mode']) =>
    accesses.filter(access => access.mode === mode).map(access => convertAccess(snapshot, access));
  return {
    reads: listAccesses('read'),
    writes: listAccesses('write'),
    removals: listAccesses('remove'),
    isSwap: isSwapEvent(event, operands),
    variableWrites,
  };
}
