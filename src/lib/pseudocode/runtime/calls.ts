import { formatCount } from '../../format/formatCount';
import { Arguments } from '../builtins/Arguments';
import { BUILTINS } from '../builtins/builtins';
import { throwRuntimeError } from '../errors';
import { checkLimit, LIMITS } from '../limits';
import type { Expression, ExpressionOf } from '../parser/ast';
import type { Callable, Context } from './context';
import type { Binding, Frame, RuntimeValue } from './objects';
import { writeVariable } from './variables';

function checkArgumentCount(name: string, count: number, minimum: number, maximum: number): void {
  if (count >= minimum && count <= maximum) return;
  const bound = count < minimum ? 'at least ' : 'at most ';
  const expected = formatCount(count < minimum ? minimum : maximum, 'value');
  throwRuntimeError(
    `${name} takes ${minimum === maximum ? '' : bound}${expected}, but got ${count}.`
  );
}

function bindArguments(calleeName: string, names: string[], values: RuntimeValue[]): Binding[] {
  checkArgumentCount(calleeName, values.length, names.length, names.length);
  return names.map((name, index) => ({ name, value: values[index] ?? null }));
}

export function createFrame(
  { recorder, memory }: Context,
  { definition, localNames }: Callable,
  argumentExpressions: readonly Expression[],
  values: RuntimeValue[]
): Frame {
  const depth = recorder.frame ? recorder.frame.depth + 1 : 0;
  checkLimit(LIMITS.callDepth, depth + 1);
  return {
    id: recorder.frames.length,
    definition,
    localNames,
    args: bindArguments(definition.name, definition.parameters, values),
    argumentExpressions,
    variables: memory.createStore<Binding>([]),
    indexByName: new Map(),
    caller: recorder.frame,
    depth,
    startStepIndex: recorder.steps.length,
    endStepIndex: null,
    returnValue: undefined,
  };
}

export function executeFrame(context: Context, frame: Frame): RuntimeValue {
  const { recorder } = context;
  const callingLine = recorder.line;
  // The `call` step, if there is one, was recorded after the frame was created.
  frame.startStepIndex = recorder.steps.length;
  recorder.frame = frame;
  recorder.beginLine(frame.definition.lineNumber);
  for (const { name, value } of frame.args) writeVariable(context, name, value);
  recorder.recordStep({ kind: 'enter', callee: frame });
  recorder.frames.push(frame);

  // An error leaves the frame in place, so that its step shows where it happened.
  context.executeBlock(context, frame.definition.body);
  recorder.unwindTo(frame.caller);
  recorder.line = callingLine;
  return frame.returnValue ?? null;
}

export function callFunction(
  context: Context,
  { name, args }: ExpressionOf<'call'>,
  values: RuntimeValue[]
): RuntimeValue {
  const callable = context.callables.get(name);
  if (callable) {
    const callee = createFrame(context, callable, args, values);
    context.recorder.recordStep({ kind: 'call', callee });
    return executeFrame(context, callee);
  }
  const builtin = BUILTINS.get(name);
  if (!builtin) {
    const hint = context.records.has(name) ? ` To make a record, write NEW ${name}.` : '';
    throwRuntimeError(`There is no function called ${name}.${hint}`);
  }
  const { memory } = context;
  checkArgumentCount(name, values.length, builtin.arity, builtin.maxArity ?? builtin.arity);
  const result = builtin.run(new Arguments(name, values, memory), memory) ?? null;
  return typeof result === 'bigint' ? memory.budget.countInteger(result) : result;
}

export function instantiateRecord(
  context: Context,
  name: string,
  values: RuntimeValue[]
): RuntimeValue {
  const record = context.records.get(name);
  if (!record) throwRuntimeError(`There is no record called ${name}.`);
  return context.memory.createRecord(name, bindArguments(name, record.fields, values));
}
