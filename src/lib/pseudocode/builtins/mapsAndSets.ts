import { addMember, createSet, getMapValue } from '../runtime/hashTables';
import type { Memory } from '../runtime/Memory';
import type { RuntimeEntry, RuntimeValue } from '../runtime/objects';
import type { Builtin, BuiltinTable } from './Arguments';

function createMapViewBuiltin(
  select: (entry: RuntimeEntry, memory: Memory) => RuntimeValue
): Builtin {
  return {
    arity: 1,
    run: (args, memory) =>
      memory.createList(args.getObject(0, 'map').entries.map(entry => select(entry, memory))),
  };
}

export const MAP_AND_SET_BUILTINS: BuiltinTable = {
  KEYS: createMapViewBuiltin(entry => entry.key),
  VALUES: createMapViewBuiltin(entry => entry.value),
  ITEMS: createMapViewBuiltin(({ key, value }, memory) =>
    memory.createSequence('tuple', [key, value])
  ),
  GET: {
    arity: 2,
    maxArity: 3,
    run: (args, memory) => {
      const value = getMapValue(memory, args.getObject(0, 'map'), args.getValue(1));
      return value === undefined ? args.getValue(2) : value;
    },
  },
  SET: {
    arity: 0,
    maxArity: 1,
    run: (args, memory) => createSet(memory, args.hasValue(0) ? args.getItems(0) : []),
  },
  ADD: {
    arity: 2,
    run: (args, memory) => {
      const set = args.getObject(0, 'set');
      const member = args.getValue(1);
      memory.recorder.recordAccess(addMember(memory, set, member) ? 'write' : 'read', set, member);
    },
  },
};
