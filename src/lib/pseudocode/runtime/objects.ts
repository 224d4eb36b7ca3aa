import type { Definition, Expression, FileMode, Scalar } from '../parser/ast';
import type { TrackedArray } from '../trace/TrackedArray';

// Each runtime object is also a `Value` with its current contents. Changes go through `store`.

/** A JavaScript Map key that is the same for values that are equal in Python. */
export type HashKey = string | number | null;

export interface RuntimeSequence<Kind extends 'list' | 'tuple' | 'set'> {
  kind: Kind;
  id: number;
  items: readonly RuntimeValue[];
  store: TrackedArray<RuntimeValue>;
}

export type RuntimeList = RuntimeSequence<'list'>;
export type RuntimeTuple = RuntimeSequence<'tuple'>;

export interface RuntimeSet extends RuntimeSequence<'set'> {
  indexByKey: Map<HashKey, number>;
}

export interface RuntimeEntry {
  key: RuntimeValue;
  value: RuntimeValue;
}

export interface RuntimeMap {
  kind: 'map';
  id: number;
  entries: readonly RuntimeEntry[];
  store: TrackedArray<RuntimeEntry>;
  indexByKey: Map<HashKey, number>;
}

export interface Binding {
  name: string;
  value: RuntimeValue;
}

export interface RuntimeRecord {
  kind: 'record';
  id: number;
  typeName: string;
  fields: readonly Binding[];
  store: TrackedArray<Binding>;
}

export type RuntimeObject = RuntimeList | RuntimeTuple | RuntimeSet | RuntimeMap | RuntimeRecord;
export type RuntimeValue = Scalar | RuntimeObject;

export interface Scope {
  variables: TrackedArray<Binding>;
  indexByName: Map<string, number>;
}

/** One call of a definition. `id` is its index among all calls of the run. */
export interface Frame extends Scope {
  id: number;
  definition: Definition;
  localNames: ReadonlySet<string>;
  args: readonly Binding[];
  /** As written on the calling line. */
  argumentExpressions: readonly Expression[];
  caller: Frame | null;
  /** 0 for a call from the top level. */
  depth: number;
  startStepIndex: number;
  endStepIndex: number | null;
  returnValue: RuntimeValue | undefined;
}

/** Replaced on each change of `mode` or `position`; `contents` has its own history. */
export interface RuntimeFile {
  name: string;
  mode: FileMode | null;
  position: number;
  contents: TrackedArray<RuntimeValue>;
}
