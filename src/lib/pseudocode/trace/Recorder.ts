import { checkLimit, LIMITS } from '../limits';
import type { Expression } from '../parser/ast';
import type { Frame, RuntimeValue } from '../runtime/objects';
import type { Operand, RecordedAccess, Step, StepEvent, VariableWrite } from './step';

// More than a sentence or a diagram can show; the cap bounds the size of a step.
const MAX_RECORDED_READS = 32;

interface ActiveLine {
  lineNumber: number;
  hasStep: boolean;
  operands: Operand[];
}

const EMPTY: readonly never[] = [];

/** An array that grew by `push` has spare capacity, which would be most of a step's memory. */
function copyCompactly<Item>(items: Item[]): readonly Item[] {
  return items.length === 0 ? EMPTY : items.slice();
}

/** Collects the effects of the step in progress, which `recordStep` closes. It formats no text. */
export class Recorder {
  readonly steps: Step[] = [];
  readonly frames: Frame[] = [];
  frame: Frame | null = null;
  line: ActiveLine = { lineNumber: 1, hasStep: false, operands: [] };
  output = '';
  private accesses: RecordedAccess[] = [];
  private variableWrites: VariableWrite[] = [];

  beginLine(lineNumber: number): void {
    this.line = { lineNumber, hasStep: false, operands: [] };
  }

  recordOperand(expression: Expression, value: RuntimeValue): void {
    const { operands } = this.line;
    if (operands.length < MAX_RECORDED_READS) operands.push({ expression, value });
  }

  recordAccess(
    mode: RecordedAccess['mode'],
    container: RecordedAccess['container'],
    key: RuntimeValue
  ): void {
    if (mode === 'read' && this.accesses.length >= MAX_RECORDED_READS) return;
    this.accesses.push({ mode, container, key });
  }

  recordVariableWrite(name: string, frameId: number | null): void {
    this.variableWrites.push({ name, frameId });
  }

  recordOutputStep(text: string): void {
    checkLimit(LIMITS.steps, this.steps.length + 1);
    checkLimit(LIMITS.outputLength, this.output.length + text.length + 1);
    this.output += `${text}\n`;
    this.recordStep({ kind: 'output', text });
  }

  recordStep(event: StepEvent): void {
    checkLimit(LIMITS.steps, this.steps.length + 1);
    this.steps.push({
      lineNumber: this.line.lineNumber,
      isContinuation: this.line.hasStep,
      event,
      frame: this.frame,
      operands: copyCompactly(this.line.operands),
      accesses: copyCompactly(this.accesses),
      variableWrites: copyCompactly(this.variableWrites),
      outputLength: this.output.length,
    });
    this.line.hasStep = true;
    this.accesses = [];
    this.variableWrites = [];
  }

  /** Ends every call above `frame` at the latest step. */
  unwindTo(frame: Frame | null): void {
    while (this.frame && this.frame !== frame) {
      this.frame.endStepIndex = this.steps.length - 1;
      this.frame = this.frame.caller;
    }
  }
}
