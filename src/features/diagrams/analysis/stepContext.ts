import {
  getProgramState,
  getStepEffects,
  type ProgramState,
  type Run,
  type VariableWrite,
} from '@/lib/pseudocode';

import type { ScopeAnalysis } from './analyzeScopes';
import { convertAccess, type ElementReference } from './containers';
import { getLoopState, type LoopState } from './loopState';
import { listPointers, type Pointer } from './pointers';
import { listScopeStates, type ScopeState } from './scopeStates';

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
    const isUnshadowed = ({ containerId, axis }: Pointer) =>
      !pointers.some(pointer => pointer.containerId === containerId && pointer.axis === axis);
    pointers.push(...listPointers(run, scope, scopes.at(-1)).filter(isUnshadowed));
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

/** The same values with nothing pointed at, read or written. */
export function removeActivity(context: StepContext): StepContext {
  const scopes = context.scopes.map(scope => ({
    ...scope,
    staleNames: scope.bindings.map(binding => binding.name),
  }));
  return { ...context, scopes, pointers: [], reads: [], writes: [], variableWrites: [] };
}
