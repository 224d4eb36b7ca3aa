import type { Frame } from '../runtime/objects';
import type { NamedValue, Value } from '../values/value';
import { formatArguments, getArguments } from './formatArguments';
import { Snapshot } from './Snapshot';
import type { Run } from './step';

/** One call of a definition. Its values are rebuilt when read, so a long list is cheap. */
export class Call {
  /** The index in `listCalls`, and the `id` of the call's frame. */
  readonly id: number;
  readonly name: string;
  /** 0 for a call from the top level. */
  readonly depth: number;
  /** The step on the definition's line. */
  readonly startStepIndex: number;
  /** The last step inside the call; null if the run stopped before the call ended. */
  readonly endStepIndex: number | null;

  constructor(private readonly frame: Frame) {
    this.id = frame.id;
    this.name = frame.definition.name;
    this.depth = frame.depth;
    this.startStepIndex = frame.startStepIndex;
    this.endStepIndex = frame.endStepIndex;
  }

  /** As they were when the call began. */
  get args(): NamedValue[] {
    return getArguments(this.frame);
  }

  /** The text between the call's parentheses, with large collections by name. */
  get argumentsText(): string {
    return formatArguments(this.frame);
  }

  /** As it was when the call ended; undefined if the call returned no value. */
  get returnValue(): Value | undefined {
    const { returnValue, endStepIndex } = this.frame;
    if (returnValue === undefined || endStepIndex === null) return undefined;
    return new Snapshot(endStepIndex).getValue(returnValue);
  }
}

/** Every call of the run, in order of `startStepIndex`. */
export function listCalls(run: Run): Call[] {
  return run.history.frames.map(frame => new Call(frame));
}
