import {
  hasKind,
  isObjectValue,
  type NamedValue,
  type ProgramState,
  type Value,
} from '@/lib/pseudocode';

import type { ScopeAnalysis } from './analyzeScopes';
import { isLinkedRecord } from './linkFields';
import { GLOBAL_SCOPE_NAME } from './scopeSyntax';

/** Of a deeper call stack, only this many outermost and innermost frames are inspected. */
const MAX_FRAMES_PER_END = 10;

export interface Binding extends NamedValue {
  /** Identifies the variable in the source: the same in every call of its definition. */
  variableId: string;
}

export interface ScopeState {
  analysis: ScopeAnalysis;
  /** Null for the global scope. */
  frameId: number | null;
  bindings: Binding[];
}

/** A record that wraps other objects, as `Queue(items, front)` does, becomes its fields. */
function expandWrapper(variable: NamedValue): NamedValue[] {
  const { name, value } = variable;
  if (!hasKind(value, 'record') || isLinkedRecord(value)) return [variable];
  if (!value.fields.some(field => isObjectValue(field.value))) return [variable];
  return value.fields.map(field => ({ name: `${name}.${field.name}`, value: field.value }));
}

/** The running scope first, then its callers, then the global scope. */
export function listScopeStates(
  { callStack, globals }: ProgramState,
  analyses: ReadonlyMap<string, ScopeAnalysis>
): ScopeState[] {
  const frames = callStack.filter(
    (_, depth) => depth < MAX_FRAMES_PER_END || depth >= callStack.length - MAX_FRAMES_PER_END
  );
  const globalFrame = { id: null, name: GLOBAL_SCOPE_NAME, variables: globals };
  return [...frames.reverse(), globalFrame].flatMap(frame => {
    const analysis = analyses.get(frame.name);
    const bindings = frame.variables
      .flatMap(expandWrapper)
      .map(({ name, value }) => ({ name, value, variableId: `${frame.name}:${name}` }));
    return analysis ? { analysis, frameId: frame.id, bindings } : [];
  });
}

export function findValue(scope: ScopeState | undefined, name: string): Value | undefined {
  return scope?.bindings.find(binding => binding.name === name)?.value;
}

/** The running scope's variables, then the globals that its source refers to. */
export function listVisibleBindings(scopes: readonly ScopeState[]): Binding[] {
  const [current, ...outerScopes] = scopes;
  if (!current) return [];
  const globals = outerScopes.at(-1)?.bindings.filter(({ name }) => {
    const [rootName = name] = name.split('.');
    return current.analysis.referencedNames.has(rootName) && findValue(current, name) === undefined;
  });
  return [...current.bindings, ...(globals ?? [])];
}
