import type { Builtin } from './Arguments';
import { BIT_BUILTINS } from './bits';
import { COLLECTION_BUILTINS } from './collections';
import { CONVERSION_BUILTINS } from './conversions';
import { FILE_BUILTINS } from './files';
import { HEAP_BUILTINS } from './heaps';
import { LIST_BUILTINS } from './lists';
import { MAP_AND_SET_BUILTINS } from './mapsAndSets';
import { NUMBER_BUILTINS } from './numbers';
import { STRING_BUILTINS } from './strings';

export const BUILTINS: ReadonlyMap<string, Builtin> = new Map(
  Object.entries({
    ...BIT_BUILTINS,
    ...COLLECTION_BUILTINS,
    ...CONVERSION_BUILTINS,
    ...FILE_BUILTINS,
    ...HEAP_BUILTINS,
    ...LIST_BUILTINS,
    ...MAP_AND_SET_BUILTINS,
    ...NUMBER_BUILTINS,
    ...STRING_BUILTINS,
  })
);
