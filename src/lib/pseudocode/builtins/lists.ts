import { compareValues } from '../runtime/compare';
import { insertListItem, removeListItem, requireIndex } from '../runtime/sequences';
import type { BuiltinTable } from './Arguments';

export const LIST_BUILTINS: BuiltinTable = {
  APPEND: {
    arity: 2,
    run: (args, memory) => insertListItem(memory, args.getObject(0, 'list'), args.getValue(1)),
  },
  EXTEND: {
    arity: 2,
    run: (args, memory) => {
      const list = args.getObject(0, 'list');
      // Copied, because a list may be extended with itself.
      for (const item of args.getItems(1).slice()) insertListItem(memory, list, item);
    },
  },
  INSERT: {
    arity: 3,
    run: (args, memory) => {
      const list = args.getObject(0, 'list');
      const index = Math.min(Number(args.getInteger(1)), list.items.length);
      if (index < 0) args.throwMismatch(1, 'an index of 0 or more');
      insertListItem(memory, list, args.getValue(2), index);
    },
  },
  POP: {
    arity: 1,
    maxArity: 2,
    run: (args, memory) => {
      const list = args.getNonEmptyList(0);
      const { length } = list.items;
      const index = args.hasValue(1) ? requireIndex(args.getValue(1), length, 'list') : length - 1;
      return removeListItem(memory, list, index);
    },
  },
  POP_FIRST: {
    arity: 1,
    run: (args, memory) => removeListItem(memory, args.getNonEmptyList(0), 0),
  },
  SORTED: {
    arity: 1,
    run: (args, memory) => {
      const items = args.getItems(0).slice();
      return memory.createList(items.sort((left, right) => compareValues(memory, left, right)));
    },
  },
  REVERSED: {
    arity: 1,
    run: (args, memory) => memory.createList(args.getItems(0).slice().reverse()),
  },
};
