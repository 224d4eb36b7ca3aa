import { throwRuntimeError } from '../errors';
import type { Memory } from '../runtime/Memory';
import { convertToNumber, type Numeric } from '../runtime/numbers';
import type { RuntimeList, RuntimeObject, RuntimeValue } from '../runtime/objects';
import { getIterableItems } from '../runtime/sequences';
import { describeValue } from '../values/formatValue';
import { hasKind, isNumeric } from '../values/value';

export interface Builtin {
  /** The number of required arguments. */
  arity: number;
  maxArity?: number;
  /** Returning nothing gives NULL. */
  run(args: Arguments, memory: Memory): RuntimeValue | void;
}

export type BuiltinTable = Record<string, Builtin>;

/** The arguments of one built-in call. Each getter checks the type and names the built-in. */
export class Arguments {
  constructor(
    private readonly builtinName: string,
    readonly values: readonly RuntimeValue[],
    private readonly memory: Memory
  ) {}

  throwMismatch(index: number, expected: string): never {
    const received = describeValue(this.getValue(index));
    return throwRuntimeError(`${this.builtinName} needs ${expected}, but got ${received}.`);
  }

  hasValue(index: number): boolean {
    return index < this.values.length;
  }

  getValue(index: number): RuntimeValue {
    return this.values[index] ?? null;
  }

  getNumber(index: number): Numeric {
    const value = this.getValue(index);
    return isNumeric(value) ? convertToNumber(value) : this.throwMismatch(index, 'a number');
  }

  getInteger(index: number): bigint {
    const value = this.getValue(index);
    if (typeof value === 'bigint' || typeof value === 'boolean') return BigInt(value);
    return this.throwMismatch(index, 'an integer');
  }

  getString(index: number): string {
    const value = this.getValue(index);
    if (typeof value !== 'string') return this.throwMismatch(index, 'a string');
    this.memory.budget.countOperations(value.length);
    return value;
  }

  getObject<Kind extends RuntimeObject['kind']>(index: number, kind: Kind) {
    const value = this.getValue(index);
    return hasKind(value, kind) ? value : this.throwMismatch(index, `a ${kind}`);
  }

  getNonEmptyList(index: number): RuntimeList {
    const list = this.getObject(index, 'list');
    if (list.items.length > 0) return list;
    return throwRuntimeError(`${this.builtinName} can't take an item from an empty list.`);
  }

  /** The characters, items or keys of the argument, counted as visited. */
  getItems(index: number): readonly RuntimeValue[] {
    const items = getIterableItems(this.memory, this.getValue(index));
    if (!items) return this.throwMismatch(index, 'a collection or a string');
    this.memory.budget.countOperations(items.length);
    return items;
  }
}
