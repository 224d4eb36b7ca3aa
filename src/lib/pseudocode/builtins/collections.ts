import { throwRuntimeError } from '../errors';
import { areEqual, compareValues } from '../runtime/compare';
import { copyValue } from '../runtime/elements';
import { removeKey } from '../runtime/hashTables';
import type { Memory } from '../runtime/Memory';
import type { RuntimeValue } from '../runtime/objects';
import { isListOrTuple, removeListItem } from '../runtime/sequences';
import { getCharacters } from '../runtime/strings';
import { describeValue, formatBriefly } from '../values/formatValue';
import { hasKind, isObjectValue } from '../values/value';
import type { Arguments, Builtin, BuiltinTable } from './Arguments';

function getLength(args: Arguments, { budget }: Memory): bigint {
  const value = args.getValue(0);
  if (typeof value === 'string') return BigInt(getCharacters(budget, value).length);
  if (isObjectValue(value) && value.kind !== 'record') return BigInt(value.store.items.length);
  return args.throwMismatch(0, 'a collection or a string');
}

function sliceSequence(args: Arguments, memory: Memory): RuntimeValue {
  const value = args.getValue(0);
  const start = Number(args.getInteger(1));
  const end = args.hasValue(2) ? Number(args.getInteger(2)) : Infinity;
  if (isListOrTuple(value)) return memory.createSequence(value.kind, value.items.slice(start, end));
  if (typeof value !== 'string') return args.throwMismatch(0, 'a list or a string');
  const characters = getCharacters(memory.budget, value).slice(start, end);
  return memory.budget.countString(Array.isArray(characters) ? characters.join('') : characters);
}

/** Returns false if the value is absent. */
function removeValue(args: Arguments, memory: Memory): boolean {
  const collection = args.getValue(0);
  const value = args.getValue(1);
  if (hasKind(collection, 'map') || hasKind(collection, 'set')) {
    return removeKey(memory, collection, value);
  }
  if (!hasKind(collection, 'list')) return args.throwMismatch(0, 'a list, a set or a map');
  const index = collection.items.findIndex(item => areEqual(memory, item, value));
  if (index >= 0) removeListItem(memory, collection, index);
  return index >= 0;
}

/** `direction` is -1 for the minimum and 1 for the maximum. The first of equal values wins. */
function createExtremumBuiltin(direction: -1 | 1): Builtin {
  return {
    arity: 1,
    maxArity: Infinity,
    run: (args, memory) => {
      const values = args.hasValue(1) ? args.values : args.getItems(0);
      if (values.length === 0) return args.throwMismatch(0, 'at least one item');
      return values.reduce((extremum, value) =>
        direction * compareValues(memory, value, extremum) > 0 ? value : extremum
      );
    },
  };
}

export const COLLECTION_BUILTINS: BuiltinTable = {
  LENGTH: { arity: 1, run: getLength },
  SLICE: { arity: 2, maxArity: 3, run: sliceSequence },
  COPY: { arity: 1, run: (args, memory) => copyValue(memory, args.getValue(0)) },
  MIN: createExtremumBuiltin(-1),
  MAX: createExtremumBuiltin(1),
  REMOVE: {
    arity: 2,
    run: (args, memory) => {
      if (removeValue(args, memory)) return;
      const valueText = formatBriefly(args.getValue(1));
      throwRuntimeError(
        `Can't remove ${valueText}: it is not in ${describeValue(args.getValue(0))}.`
      );
    },
  },
};
