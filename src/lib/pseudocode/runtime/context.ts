import type { Definition, Expression, RecordDefinition, Statement } from '../parser/ast';
import type { Recorder } from '../trace/Recorder';
import type { Memory } from './Memory';
import type { Scope } from './objects';

/** How a statement ended. A returned value is stored in the frame. */
export type Completion = 'normal' | 'break' | 'continue' | 'return';

export interface Callable {
  definition: Definition;
  localNames: ReadonlySet<string>;
}

/** The state of one run. */
export interface Context {
  memory: Memory;
  recorder: Recorder;
  globals: Scope;
  callables: Map<string, Callable>;
  records: Map<string, RecordDefinition>;
  /** The learner's values, by the input assignment whose value they replace. */
  inputOverrides: Map<Statement, Expression>;
  stdin: Iterator<string, undefined>;
  /** Passed in because blocks, loops and calls recurse into one another across modules. */
  executeBlock(context: Context, statements: readonly Statement[]): Completion;
}
