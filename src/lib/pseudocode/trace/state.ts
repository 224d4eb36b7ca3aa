import type { Definition, FileMode } from '../parser/ast';
import type { Frame, RuntimeFile } from '../runtime/objects';
import { formatValue } from '../values/formatValue';
import type { NamedValue } from '../values/value';
import { Snapshot } from './Snapshot';
import { getStep, type Run } from './step';

export interface FrameState {
  /** The call's index in `listCalls`. */
  readonly id: number;
  readonly name: string;
  readonly definition: Definition;
  /** Parameters, then other local variables in order of first assignment. */
  readonly variables: readonly NamedValue[];
}

export interface FileState {
  readonly name: string;
  /** Null while the file is closed. */
  readonly mode: FileMode | null;
  /** The index in `lines` of the next read or write. */
  readonly position: number;
  /** Lines of text, or one formatted record a line; an unwritten record is an empty line. */
  readonly lines: readonly string[];
}

export interface ProgramState {
  /** Outermost call first; empty at the top level. A RETURN step still has its frame. */
  readonly callStack: readonly FrameState[];
  readonly globals: readonly NamedValue[];
  readonly output: string;
  readonly files: readonly FileState[];
}

function getFrameState(snapshot: Snapshot, frame: Frame): FrameState {
  const loadVariables = snapshot.createLoader(frame.variables, variable =>
    snapshot.getNamedValue(variable)
  );
  return {
    id: frame.id,
    name: frame.definition.name,
    definition: frame.definition,
    get variables() {
      return loadVariables();
    },
  };
}

function getFileState(
  snapshot: Snapshot,
  { name, mode, position, contents }: RuntimeFile
): FileState {
  const loadLines = snapshot.createLoader(contents, item => {
    if (item === null) return '';
    return typeof item === 'string' ? item : formatValue(snapshot.getValue(item));
  });
  return {
    name,
    mode,
    position,
    get lines() {
      return loadLines();
    },
  };
}

/** The state after the step at `stepIndex`. */
export function getProgramState(run: Run, stepIndex: number): ProgramState {
  const step = getStep(run, stepIndex);
  const { globals, files } = run.history;
  const snapshot = new Snapshot(stepIndex);
  const frames: FrameState[] = [];
  for (let frame = step.frame; frame; frame = frame.caller) {
    frames.push(getFrameState(snapshot, frame));
  }
  return {
    callStack: frames.reverse(),
    globals: globals.variables.getItemsAfter(stepIndex).map(item => snapshot.getNamedValue(item)),
    output: run.output.slice(0, step.outputLength),
    files: files.getItemsAfter(stepIndex).map(file => getFileState(snapshot, file)),
  };
}
