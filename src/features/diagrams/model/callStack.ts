import { summarizeValue, type Call, type FrameState, type NamedValue } from '@/lib/pseudocode';

import type { StepContext } from '../analysis/stepContext';
import { joinTitle } from './labels';
import type { Row, RowsDiagram } from './types';

const MAX_ROW_COUNT = 12;

type RowContent = Pick<Row, 'label' | 'detail' | 'mark'>;

function formatVariables(variables: readonly NamedValue[]): string {
  return variables.map(({ name, value }) => `${name}=${summarizeValue(value)}`).join(', ');
}

function describeFrame(
  frame: FrameState,
  calls: readonly Call[],
  context: StepContext
): RowContent {
  const parameterCount = frame.definition.parameters.length;
  const label = `${frame.name}(${formatVariables(frame.variables.slice(0, parameterCount))})`;
  const locals = formatVariables(frame.variables.slice(parameterCount));
  const call = calls[frame.id];
  const returnValue = call?.endStepIndex === context.stepIndex ? call.returnValue : undefined;
  if (returnValue !== undefined) {
    return { label, detail: `returns ${summarizeValue(returnValue)}`, mark: 'completed' };
  }
  return frame === context.state.callStack.at(-1)
    ? { label, detail: locals, mark: 'current' }
    : { label, detail: locals || 'waiting', mark: 'none' };
}

/** The running scope's latest finished call, that call's latest call, and so on. */
function listPoppedCalls(calls: readonly Call[], { state, stepIndex }: StepContext): Call[] {
  const poppedCalls: Call[] = [];
  for (let depth = state.callStack.length; depth < MAX_ROW_COUNT; depth += 1) {
    const callerId = (poppedCalls.at(-1) ?? state.callStack.at(-1))?.id ?? -1;
    const latest = calls.findLast(call => call.depth === depth && call.startStepIndex <= stepIndex);
    if (!latest || latest.id < callerId) break;
    poppedCalls.push(latest);
  }
  return poppedCalls;
}

function describePoppedCall({ name, args, returnValue }: Call): RowContent {
  const detail = returnValue === undefined ? 'ended' : `returned ${summarizeValue(returnValue)}`;
  return { label: `${name}(${formatVariables(args)})`, detail, mark: 'excluded' };
}

/** One row for each frame, outermost first, then the frames that have just been popped. */
export function buildCallStack(calls: readonly Call[], context: StepContext): RowsDiagram {
  const { callStack } = context.state;
  const frames = callStack.slice(-MAX_ROW_COUNT);
  const rows = [
    ...frames.map(frame => describeFrame(frame, calls, context)),
    ...listPoppedCalls(calls, context).map(describePoppedCall),
  ].map((content, index) => ({
    ...content,
    key: String(index),
    caption: index < frames.length ? String(callStack.length - frames.length + index + 1) : '',
    pointerNames: [],
  }));
  const title = joinTitle('Call stack', frames.length === 0 ? 'empty' : '');
  return { kind: 'rows', title, rows, focusIndex: frames.length - 1 };
}
