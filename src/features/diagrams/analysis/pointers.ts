import {
  getStepEffects,
  isObjectValue,
  type ElementAccess,
  type Run,
  type Step,
  type Value,
} from '@/lib/pseudocode';

import type { LoopSpan } from './analyzeScopes';
import type { Axis } from './indexVariables';
import { findValue, type ScopeState } from './scopeStates';

/** Bounds the search for a loop's header step in a long run. */
const MAX_LOOKBACK_STEPS = 1000;

/** An object's ID, or the text of a string, which has no identity. */
export type ContainerId = number | string;

/** One element of a container. An index is a bigint and a field name is a string. */
export interface ElementReference {
  containerId: ContainerId;
  key: Value;
}

export interface Pointer extends ElementReference {
  /** Empty for a FOR EACH loop that unpacks its items. */
  name: string;
  axis: Axis;
  isExclusive?: boolean;
}

export interface ActiveLoop extends LoopSpan {
  /** The step that began the current iteration. */
  headerStepIndex: number;
}

export function getContainerId(value: Value | undefined): ContainerId | null {
  if (isObjectValue(value)) return value.id;
  return typeof value === 'string' ? value : null;
}

export function convertAccess(access: ElementAccess): ElementReference {
  const containerId = access.kind === 'character' ? access.text : access.objectId;
  if ('index' in access) return { containerId, key: BigInt(access.index) };
  return { containerId, key: access.kind === 'key' ? access.key : access.field };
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

/** Where the index variables and FOR EACH loops of `scope` point. */
export function listPointers(
  run: Run,
  scope: ScopeState,
  globalScope: ScopeState | undefined,
  { activeLoops, staleNames }: LoopState
): Pointer[] {
  const indexPointers = scope.analysis.indexVariables.flatMap(({ containerPath, ...index }) => {
    const resolvePath = (path: string) => findValue(scope, path) ?? findValue(globalScope, path);
    const containerId = getContainerId(resolvePath(containerPath));
    const key = resolvePath(index.name);
    return containerId === null || key === undefined ? [] : { ...index, containerId, key };
  });
  let pointers: Pointer[] = indexPointers.filter(({ name }) => !staleNames.includes(name));
  const loopPointers: Pointer[] = [];
  for (const { isForEach, headerStepIndex, targetNames, referencedPaths } of activeLoops) {
    const access = isForEach && getStepEffects(run, headerStepIndex).reads.at(-1);
    if (!access) continue;
    const element = convertAccess(access);
    // An index that a loop over the container never mentions is left over from earlier code.
    pointers = pointers.filter(
      ({ containerId, name }) => containerId !== element.containerId || referencedPaths.has(name)
    );
    loopPointers.push({
      ...element,
      name: targetNames.length === 1 ? targetNames.join() : '',
      axis: 0,
    });
  }
  return [...pointers, ...loopPointers];
}
