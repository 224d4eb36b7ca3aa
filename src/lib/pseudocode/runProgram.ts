import { ProgramError } from './errors';
import { resolveInputOverrides } from './inputs/programInputs';
import { LIMITS } from './limits';
import type { Program } from './parser/ast';
import { parseProgram } from './parser/parseProgram';
import { createFrame, executeFrame } from './runtime/calls';
import type { Callable, Context } from './runtime/context';
import { executeBlock, InputRequest } from './runtime/execute';
import { Memory } from './runtime/Memory';
import type { Binding, Scope } from './runtime/objects';
import { findLocalNames } from './runtime/variables';
import { Recorder } from './trace/Recorder';
import type { Run } from './trace/step';

export interface RunOptions {
  /** Pseudocode literals by input name: `{ numbers: '[3, 1, 2]' }`. */
  inputs?: Readonly<Record<string, string>>;
  /** One line for each INPUT, in order. */
  stdinLines?: readonly string[];
}

function createCallables({ definitions }: Program): Map<string, Callable> {
  return new Map(
    definitions.map(definition => [
      definition.name,
      { definition, localNames: findLocalNames(definition) },
    ])
  );
}

function executeProgram(context: Context, { statements }: Program): void {
  if (statements.length > 0) {
    executeBlock(context, statements);
    return;
  }
  const [algorithm, secondAlgorithm] = Array.from(context.callables.values()).filter(
    ({ definition }) => definition.keyword === 'ALGORITHM'
  );
  if (!algorithm || secondAlgorithm || algorithm.definition.parameters.length > 0) {
    const message = 'There is nothing to run. Add a line that calls an algorithm.';
    throw new ProgramError('syntax', message, algorithm?.definition.lineNumber ?? 1);
  }
  executeFrame(context, createFrame(context, algorithm, [], []));
}

/** Makes an error during execution the last step, so that the stepper shows its line and state. */
function recordFailure(recorder: Recorder, { message, lineNumber }: ProgramError): Run['error'] {
  if (lineNumber !== undefined) return { lineNumber, message };
  if (recorder.steps.length < LIMITS.steps.maximum) {
    recorder.recordStep({ kind: 'error', text: message });
  }
  return { lineNumber: recorder.line.lineNumber, message };
}

function convertToProgramError(error: unknown): ProgramError {
  if (error instanceof ProgramError) return error;
  // Calls, blocks and expressions within their own limits can still fill the stack together.
  if (/call stack size|stack overflow/i.test(String(error))) {
    return new ProgramError('limit', 'Stopped because calls and blocks are nested too deeply.');
  }
  throw error;
}

/** Runs `source` and records every step. A fault in the program is a `failed` run, not a throw. */
export function runProgram(source: string, { inputs = {}, stdinLines = [] }: RunOptions = {}): Run {
  const recorder = new Recorder();
  const memory = new Memory(recorder);
  const globals: Scope = { variables: memory.createStore<Binding>([]), indexByName: new Map() };
  let program: Program | null = null;
  let outcome: Pick<Run, 'status' | 'error'> = { status: 'completed' };
  try {
    program = parseProgram(source);
    const context: Context = {
      memory,
      recorder,
      globals,
      callables: createCallables(program),
      records: new Map(program.records.map(record => [record.name, record])),
      inputOverrides: resolveInputOverrides(program, inputs),
      stdin: stdinLines.values(),
      executeBlock,
    };
    executeProgram(context, program);
  } catch (error) {
    outcome =
      error instanceof InputRequest
        ? { status: 'awaitingInput' }
        : { status: 'failed', error: recordFailure(recorder, convertToProgramError(error)) };
  }
  const { output, steps, frames } = recorder;
  return { ...outcome, output, steps, program, history: { globals, frames, files: memory.files } };
}
