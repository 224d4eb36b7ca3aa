import {
  getProgramState,
  getStepEffects,
  type ProgramState,
  type Run,
  type Step,
  type VariableWrite,
} from '@/lib/pseudocode';

import { createRange } from '../collections';
import type { ScopeAnalysis } from './analyzeScopes';
import {
  convertAccess,
  getLoopState,
  listPointers,
  type ElementReference,
  type LoopState,
  type Pointer,
} from './pointers';
import { listScopeStates, type ScopeState } from './scopeStates';

const MAX_SAMPLE_COUNT = 120;

/** Everything that the diagrams of one step are built from. */
export interface StepContext {
  stepIndex: number;
  state: ProgramState;
  /** The running scope first and the global scope last. */
  scopes: (ScopeState & LoopState)[];
  pointers: Pointer[];
  reads: ElementReference[];
  writes: ElementReference[];
  variableWrites: readonly VariableWrite[];
}

export function createStepContext(
  run: Run,
  analyses: ReadonlyMap<string, ScopeAnalysis>,
  stepIndex: number
): StepContext {
  const state = getProgramState(run, stepIndex);
  const { reads, writes, variableWrites } = getStepEffects(run, stepIndex);
  const scopes = listScopeStates(state, analyses).map(scope => ({
    ...scope,
    ...getLoopState(run, stepIndex, scope),
  }));

  // A container shows the pointers of the innermost scope that has any into it.
  const pointers: Pointer[] = [];
  for (const scope of scopes) {
    const claimedIds = new Set(pointers.map(pointer => pointer.containerId));
    const candidates = listPointers(run, scope, scopes.at(-1), scope);
    pointers.push(...candidates.filter(pointer => !claimedIds.has(pointer.containerId)));
  }
  return {
    stepIndex,
    state,
    scopes,
    pointers,
    reads: reads.map(convertAccess),
    writes: writes.map(convertAccess),
    variableWrites,
  };
}

function changesState({ variableWrites, accesses, event }: Step): boolean {
  if (variableWrites.length > 0 || event.kind === 'enter' || event.kind === 'file') return true;
  return accesses.some(access => access.mode !== 'read');
}

/** The steps that change the program's state; of a long run, an evenly spaced selection. */
export function listSampleStepIndexes(run: Run): number[] {
  const indexes = run.steps.flatMap((step, index) =>
    index === 0 || changesState(step) ? index : []
  );
  if (indexes.length <= MAX_SAMPLE_COUNT) return indexes;
  const stride = (indexes.length - 1) / (MAX_SAMPLE_COUNT - 1);
  return createRange(MAX_SAMPLE_COUNT).flatMap(index => indexes[Math.round(index * stride)] ?? []);
}
