import { throwRuntimeError } from '../errors';
import type { Expression, Statement, StatementOf, Target } from '../parser/ast';
import { describeValue } from '../values/formatValue';
import { hasKind } from '../values/value';
import { assignTargets } from './assignment';
import type { Completion, Context } from './context';
import { evaluateExpression, testCondition } from './evaluate';
import { requireInteger } from './numbers';
import type { RuntimeValue } from './objects';
import { getIterableItems } from './sequences';

/** `beginIteration` records the header's step and returns false when the loop is over. */
function runLoop(
  context: Context,
  body: Statement[],
  beginIteration: (iterationIndex: number) => boolean
): Completion {
  for (let iterationIndex = 0; beginIteration(iterationIndex); iterationIndex += 1) {
    const completion = context.executeBlock(context, body);
    if (completion === 'break') break;
    if (completion === 'return') return completion;
  }
  return 'normal';
}

/** Assigns each result of `getValue` to `targets`, until that is undefined. */
function runForLoop(
  context: Context,
  { lineNumber, body }: StatementOf<'for' | 'forEach'>,
  targets: Target[],
  getValue: (iterationIndex: number) => RuntimeValue | undefined
): Completion {
  const { recorder } = context;
  return runLoop(context, body, iterationIndex => {
    if (iterationIndex > 0) recorder.beginLine(lineNumber);
    const value = getValue(iterationIndex);
    if (value === undefined) {
      recorder.recordStep({ kind: 'loopEnd', targets });
      return false;
    }
    assignTargets(context, targets, value);
    recorder.recordStep({ kind: 'iterate', targets, value });
    return true;
  });
}

export function executeFor(context: Context, statement: StatementOf<'for'>): Completion {
  const evaluateInteger = (expression: Expression, subject: string) =>
    requireInteger(evaluateExpression(context, expression), subject);
  const start = evaluateInteger(statement.start, 'The start of a FOR loop');
  const end = evaluateInteger(statement.end, 'The end of a FOR loop');
  const step = statement.step ? evaluateInteger(statement.step, 'STEP') : 1n;
  if (step === 0n) throwRuntimeError("STEP can't be 0, or the loop would never end.");

  return runForLoop(context, statement, [statement.target], iterationIndex => {
    const value = start + step * BigInt(iterationIndex);
    const isInRange = step > 0n ? value <= end : value >= end;
    return isInRange ? value : undefined;
  });
}

export function executeForEach(context: Context, statement: StatementOf<'forEach'>): Completion {
  const iterable = evaluateExpression(context, statement.iterable);
  const items = getIterableItems(context.memory, iterable);
  const container = typeof iterable === 'string' || typeof iterable === 'object' ? iterable : null;
  if (!items || container === null)
    throwRuntimeError(`Can't loop over ${describeValue(iterable)}.`);
  const table = hasKind(container, 'map') || hasKind(container, 'set') ? container : null;
  const initialLength = items.length;

  // A list's `items` are live, so the loop also visits what its body appends, as in Python.
  return runForLoop(context, statement, statement.targets, index => {
    if (table && table.indexByKey.size !== initialLength) {
      throwRuntimeError(`This ${table.kind} changed size while the loop was going through it.`);
    }
    const item = items[index];
    if (item !== undefined) context.recorder.recordAccess('read', container, table ? item : index);
    return item;
  });
}

export function executeWhile(context: Context, statement: StatementOf<'while'>): Completion {
  return runLoop(context, statement.body, () => testCondition(context, statement));
}

export function executeRepeat(context: Context, statement: StatementOf<'repeat'>): Completion {
  return runLoop(context, statement.body, iterationIndex => {
    if (iterationIndex > 0 && testCondition(context, statement.untilClause)) return false;
    context.recorder.beginLine(statement.lineNumber);
    context.recorder.recordStep({ kind: 'repeat' });
    return true;
  });
}
