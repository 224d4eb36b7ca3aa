import type { Expression, ExpressionOf, FileStatement, Program, Target } from '../parser/ast';
import type { Frame, RuntimeFile, RuntimeObject, RuntimeValue, Scope } from '../runtime/objects';
import type { TrackedArray } from './TrackedArray';

/** What a step did, as syntax nodes and values. `describeStep` turns it into a sentence. */
export type StepEvent =
  | { kind: 'assign' | 'iterate' | 'input'; targets: readonly Target[]; value: RuntimeValue }
  | { kind: 'swap' | 'loopEnd' | 'awaitInput'; targets: readonly Target[] }
  | { kind: 'condition'; condition: Expression; outcome: boolean }
  | { kind: 'case'; subject: RuntimeValue }
  | { kind: 'when'; subject: RuntimeValue; values: readonly Expression[]; outcome: boolean }
  | { kind: 'call' | 'enter'; callee: Frame }
  | { kind: 'builtin'; call: ExpressionOf<'call'>; result: RuntimeValue }
  | { kind: 'return'; value: RuntimeValue | undefined }
  | { kind: 'repeat' | 'break' | 'continue' | 'try' | 'except' }
  | { kind: 'output'; text: string }
  | { kind: 'error'; text: string }
  | { kind: 'file'; statement: FileStatement; fileName: string; value: RuntimeValue };

export interface Operand {
  expression: Expression;
  value: RuntimeValue;
}

export interface RecordedAccess {
  mode: 'read' | 'write' | 'remove';
  container: RuntimeObject | string;
  /** A position (as a number), a key or a field name, according to `container`. */
  key: RuntimeValue;
}

export interface VariableWrite {
  name: string;
  /** Null for a global variable. */
  frameId: number | null;
}

export interface Step {
  lineNumber: number;
  /**
   * True when execution comes back to a line that made a call: `x ← F(1)` is a `call` step, the
   * steps of F, then a continuation that assigns. Python's line trace has no such event.
   */
  isContinuation: boolean;
  event: StepEvent;
  /** Null at the top level. */
  frame: Frame | null;
  operands: readonly Operand[];
  accesses: readonly RecordedAccess[];
  variableWrites: readonly VariableWrite[];
  /** The length of the run's output after this step. */
  outputLength: number;
}

export interface Run {
  /** After `awaitingInput`, run again with one more of `stdinLines`; earlier steps stay the same. */
  status: 'completed' | 'failed' | 'awaitingInput';
  output: string;
  steps: readonly Step[];
  error?: { lineNumber: number; message: string };
  /** Null after a syntax error. */
  program: Program | null;
  /** For the functions in this directory; screens read state through those. */
  history: { globals: Scope; frames: readonly Frame[]; files: TrackedArray<RuntimeFile> };
}

export function getStep({ steps }: Run, stepIndex: number): Step {
  const step = steps[stepIndex];
  if (step) return step;
  throw new RangeError(`stepIndex must be in [0, ${steps.length}), received ${stepIndex}`);
}
