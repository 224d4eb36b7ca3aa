import { getStepEffects, type Run } from '@/lib/pseudocode';

import { convertAccess, getContainerId, type ElementReference } from './containers';
import type { Axis } from './indexVariables';
import type { LoopState } from './loopState';
import { findValue, type ScopeState } from './scopeStates';

export interface Pointer extends ElementReference {
  /** Empty for a FOR EACH loop that unpacks its items. */
  name: string;
  axis: Axis;
  isExclusive?: boolean;
}

/** Where the index variables and FOR EACH loops of `scope` point. */
export function listPointers(
  run: Run,
  scope: ScopeState & LoopState,
  globalScope: ScopeState | undefined
): Pointer[] {
  const { activeLoops, staleNames } = scope;
  const resolvePath = (path: string) => {
    // A local variable shadows a global one even when it is NULL.
    const localValue = findValue(scope, path);
    return localValue === undefined ? findValue(globalScope, path) : localValue;
  };
  const indexPointers = scope.analysis.indexVariables.flatMap(({ containerPath, ...index }) => {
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
