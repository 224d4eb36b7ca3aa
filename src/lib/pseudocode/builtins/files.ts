import { getOpenFile } from '../runtime/files';
import type { BuiltinTable } from './Arguments';

export const FILE_BUILTINS: BuiltinTable = {
  EOF: {
    arity: 1,
    run: (args, memory) => {
      const { position, contents } = getOpenFile(memory, args.getString(0), ['READ', 'RANDOM']);
      return position >= contents.items.length;
    },
  },
};
