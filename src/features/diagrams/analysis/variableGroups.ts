import type { Value } from '@/lib/pseudocode';

import { removeDuplicates } from '../collections';
import type { ScopeAnalysis } from './analyzeScopes';
import { isLinkedRecord } from './linkFields';
import { getContainerId } from './containers';
import type { Binding, ScopeState } from './scopeStates';
import type { StepContext } from './stepContext';

/**
 * Variables of different scopes that name one container, as an argument and its parameter do. A
 * group has one diagram, which therefore stays in position across calls.
 */
export interface VariableGroup {
  variableIds: string[];
  names: string[];
  scopeNames: string[];
  /** The values that the variables hold in the sampled steps. */
  values: Value[];
  isTraversed: boolean;
  hasRowIndex: boolean;
  hasColumnIndex: boolean;
  heapRootIndex: number | undefined;
}

function createGroup(
  { variableId, name }: Binding,
  scope: ScopeState,
  analyses: readonly ScopeAnalysis[]
): VariableGroup {
  // Any definition can use a global. An upper-case one is a lookup constant, not working data.
  const isShared = scope.frameId === null && name !== name.toUpperCase();
  const accessingScopes = isShared
    ? analyses.filter(({ parameters }) => !parameters.includes(name))
    : [scope.analysis];
  const indexes = accessingScopes
    .flatMap(analysis => analysis.indexVariables)
    .filter(index => index.containerPath === name);
  return {
    variableIds: [variableId],
    names: [name],
    scopeNames: [scope.analysis.name],
    values: [],
    isTraversed: accessingScopes.some(analysis => analysis.traversedPaths.has(name)),
    hasRowIndex: indexes.some(index => index.axis === 0),
    hasColumnIndex: indexes.some(index => index.axis === 1),
    heapRootIndex: accessingScopes
      .find(analysis => analysis.heapRootIndexes.has(name))
      ?.heapRootIndexes.get(name),
  };
}

function mergeGroup(target: VariableGroup, source: VariableGroup): void {
  target.variableIds.push(...source.variableIds);
  target.names.push(...source.names);
  target.scopeNames.push(...source.scopeNames);
  target.values.push(...source.values);
  target.isTraversed ||= source.isTraversed;
  target.hasRowIndex ||= source.hasRowIndex;
  target.hasColumnIndex ||= source.hasColumnIndex;
  target.heapRootIndex ??= source.heapRootIndex;
}

/** The groups of the variables that hold collections, strings or plain records, oldest first. */
export function findVariableGroups(
  samples: readonly StepContext[],
  analyses: readonly ScopeAnalysis[]
): VariableGroup[] {
  const groupsByVariableId = new Map<string, VariableGroup>();
  for (const { scopes } of samples) {
    const groupsByValue = new Map<Value, VariableGroup>();
    for (const scope of scopes.slice().reverse()) {
      for (const binding of scope.bindings) {
        const { variableId, value } = binding;
        if (getContainerId(value) === null || isLinkedRecord(value)) continue;
        let group = groupsByVariableId.get(variableId);
        if (!group) {
          group = createGroup(binding, scope, analyses);
          const alias = groupsByValue.get(value);
          const isParameter = scope.analysis.parameters.includes(binding.name.split('.')[0] ?? '');
          if (alias && isParameter && !alias.scopeNames.includes(scope.analysis.name)) {
            mergeGroup(alias, group);
            group = alias;
          }
          groupsByVariableId.set(variableId, group);
        }
        if (groupsByValue.has(value)) continue;
        groupsByValue.set(value, group);
        group.values.push(value);
      }
    }
  }
  return mergeReturnedGroups(removeDuplicates([...groupsByVariableId.values()]));
}

/** Joins a variable that receives a call's result to the local variable that built that object. */
function mergeReturnedGroups(groups: VariableGroup[]): VariableGroup[] {
  const mergedGroups: VariableGroup[] = [];
  for (const group of groups) {
    const containerId = getContainerId(group.values[0]);
    const holdsObject = (value: Value) => getContainerId(value) === containerId;
    const origin = mergedGroups.find(
      ({ values, scopeNames }) =>
        typeof containerId === 'number' &&
        holdsObject(values.at(-1) ?? null) &&
        !scopeNames.some(name => group.scopeNames.includes(name))
    );
    if (origin && group.values.every(holdsObject)) mergeGroup(origin, group);
    else mergedGroups.push(group);
  }
  return mergedGroups;
}

export interface ResolvedGroup {
  /** Every name of the value, innermost first: `items = numbers`. */
  title: string;
  value: Value;
}

/** The value of the group's innermost variable, or null if none is in scope. */
export function resolveGroup(group: VariableGroup, { scopes }: StepContext): ResolvedGroup | null {
  // Of a recursive definition, only the innermost call counts.
  const bindings = scopes
    .filter(scope => scopes.find(({ analysis }) => analysis === scope.analysis) === scope)
    .flatMap(scope => scope.bindings);
  const member = bindings.find(binding => group.variableIds.includes(binding.variableId));
  if (!member || getContainerId(member.value) === null) return null;
  const { name, value } = member;
  const aliases = typeof value === 'string' ? [] : bindings.filter(other => other.value === value);
  return {
    title: removeDuplicates([name, ...aliases.map(alias => alias.name)]).join(' = '),
    value,
  };
}
