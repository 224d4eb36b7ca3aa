import type { Run, Step } from '@/lib/pseudocode';

import type { LoopSpan } from './analyzeScopes';
import { findValue, type ScopeState } from './scopeStates';

/** Bounds the search for a loop's header step in a long run. */
const MAX_LOOKBACK_STEPS = 1000;

interface ActiveLoop extends LoopSpan {
  /** The step that began the current iteration. */
  headerStepIndex: number;
}

export interface LoopState {
  /** The loops that are in an iteration, outermost first. */
  activeLoops: ActiveLoop[];
  /** Variables that only keep the last value of a loop that has ended. */
  staleNames: string[];
}

export function getLoopState(run: Run, stepIndex: number, scope: ScopeState): LoopState {
  const findLastStepIndex = (isMatch: (step: Step) => boolean) => {
    for (let index = stepIndex; index >= Math.max(0, stepIndex - MAX_LOOKBACK_STEPS); index -= 1) {
      const step = run.steps[index];
      if (step && (step.frame?.id ?? null) === scope.frameId && isMatch(step)) return index;
    }
    return -1;
  };
  const isIteration = (index: number) => run.steps[index]?.event.kind === 'iterate';
  const { loops } = scope.analysis;
  const lineNumber = run.steps[findLastStepIndex(() => true)]?.lineNumber ?? 0;
  const activeLoops = loops
    .filter(loop => loop.firstLineNumber <= lineNumber && lineNumber <= loop.lastLineNumber)
    .map(loop => ({
      ...loop,
      headerStepIndex: findLastStepIndex(step => step.lineNumber === loop.firstLineNumber),
    }))
    .filter(loop => isIteration(loop.headerStepIndex));
  const staleNames = loops
    .flatMap(loop => loop.targetNames)
    .filter(name => findValue(scope, name) !== undefined)
    .filter(name => !activeLoops.some(loop => loop.targetNames.includes(name)))
    .filter(name =>
      isIteration(findLastStepIndex(step => step.variableWrites.some(write => write.name === name)))
    );
  return { activeLoops, staleNames };
}
