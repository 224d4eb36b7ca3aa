import { throwRuntimeError } from '../errors';
import { checkLimit, LIMITS } from '../limits';
import type { FileStatement, Statement, StatementOf } from '../parser/ast';
import { convertToText } from '../values/formatValue';
import { assignTargets, swapTargets } from './assignment';
import { executeCase, executeIf, executeTry } from './branches';
import type { Completion, Context } from './context';
import { evaluateAll, evaluateExpression } from './evaluate';
import { applyFileStatement, requireFileName } from './files';
import { executeFor, executeForEach, executeRepeat, executeWhile } from './loops';

/** Thrown to stop the run at an INPUT that has no line to read. */
export class InputRequest {}

function executeAssign(context: Context, statement: StatementOf<'assign'>): Completion {
  const { targets } = statement;
  const expression = context.inputOverrides.get(statement) ?? statement.value;
  const value = evaluateExpression(context, expression);
  assignTargets(context, targets, value);
  context.recorder.recordStep({ kind: 'assign', targets, value });
  return 'normal';
}

function executeSwap(context: Context, { left, right }: StatementOf<'swap'>): Completion {
  swapTargets(context, left, right);
  context.recorder.recordStep({ kind: 'swap', targets: [left, right] });
  return 'normal';
}

function executeCall(context: Context, { call }: StatementOf<'call'>): Completion {
  const result = evaluateExpression(context, call);
  // The call of a definition has had its step, and nothing remains to do after it returns.
  if (!context.callables.has(call.name))
    context.recorder.recordStep({ kind: 'builtin', call, result });
  return 'normal';
}

function executeReturn(context: Context, statement: StatementOf<'return'>): Completion {
  const { recorder } = context;
  const value = statement.value ? evaluateExpression(context, statement.value) : undefined;
  recorder.recordStep({ kind: 'return', value });
  if (recorder.frame) recorder.frame.returnValue = value;
  return 'return';
}

function executeRaise(context: Context, { value }: StatementOf<'raise'>): never {
  const message = convertToText(evaluateExpression(context, value));
  return throwRuntimeError(context.memory.budget.countString(message));
}

function executeInput(context: Context, { target }: StatementOf<'input'>): Completion {
  const targets = [target];
  const line = context.stdin.next().value;
  if (line === undefined) {
    context.recorder.recordStep({ kind: 'awaitInput', targets });
    throw new InputRequest();
  }
  assignTargets(context, targets, context.memory.budget.countString(line));
  context.recorder.recordStep({ kind: 'input', targets, value: line });
  return 'normal';
}

function executeOutput(context: Context, { values }: StatementOf<'output'>): Completion {
  let totalLength = 0;
  const texts = evaluateAll(context, values).map(value => {
    const text = convertToText(value, LIMITS.outputLength);
    totalLength += text.length;
    checkLimit(LIMITS.outputLength, totalLength);
    return text;
  });
  context.recorder.recordOutputStep(texts.join(' '));
  return 'normal';
}

function executeFileStatement(context: Context, statement: FileStatement): Completion {
  const fileName = requireFileName(evaluateExpression(context, statement.file));
  const operand = 'value' in statement ? evaluateExpression(context, statement.value) : null;
  const value = applyFileStatement(context.memory, statement, fileName, operand);
  if ('target' in statement) assignTargets(context, [statement.target], value);
  context.recorder.recordStep({ kind: 'file', statement, fileName, value });
  return 'normal';
}

function executeStatement(context: Context, statement: Statement): Completion {
  switch (statement.kind) {
    case 'assign':
      return executeAssign(context, statement);
    case 'if':
      return executeIf(context, statement);
    case 'call':
      return executeCall(context, statement);
    case 'return':
      return executeReturn(context, statement);
    case 'swap':
      return executeSwap(context, statement);
    case 'for':
      return executeFor(context, statement);
    case 'forEach':
      return executeForEach(context, statement);
    case 'while':
      return executeWhile(context, statement);
    case 'repeat':
      return executeRepeat(context, statement);
    case 'case':
      return executeCase(context, statement);
    case 'try':
      return executeTry(context, statement);
    case 'raise':
      return executeRaise(context, statement);
    case 'input':
      return executeInput(context, statement);
    case 'output':
      return executeOutput(context, statement);
    case 'break':
    case 'continue':
      context.recorder.recordStep({ kind: statement.kind });
      return statement.kind;
    case 'global':
      // A declaration: findLocalNames has applied it.
      return 'normal';
    default:
      return executeFileStatement(context, statement);
  }
}

export function executeBlock(context: Context, statements: readonly Statement[]): Completion {
  for (const statement of statements) {
    context.recorder.beginLine(statement.lineNumber);
    context.memory.budget.countOperations(1);
    const completion = executeStatement(context, statement);
    if (completion !== 'normal') return completion;
  }
  return 'normal';
}
