import { ProgramError } from '../errors';
import type { StatementOf, WhenClause } from '../parser/ast';
import { assignTargets } from './assignment';
import { areEqual } from './compare';
import type { Completion, Context } from './context';
import { evaluateExpression, testCondition } from './evaluate';
import type { RuntimeValue } from './objects';

export function executeIf(context: Context, statement: StatementOf<'if'>): Completion {
  for (const branch of statement.branches) {
    if (testCondition(context, branch)) return context.executeBlock(context, branch.body);
  }
  return context.executeBlock(context, statement.elseClause?.body ?? []);
}

function testWhenClause(context: Context, clause: WhenClause, subject: RuntimeValue): boolean {
  context.recorder.beginLine(clause.lineNumber);
  let outcome = false;
  for (const value of clause.values) {
    outcome = areEqual(context.memory, subject, evaluateExpression(context, value));
    if (outcome) break;
  }
  context.recorder.recordStep({ kind: 'when', subject, values: clause.values, outcome });
  return outcome;
}

export function executeCase(context: Context, statement: StatementOf<'case'>): Completion {
  const subject = evaluateExpression(context, statement.subject);
  context.recorder.recordStep({ kind: 'case', subject });
  for (const branch of statement.branches) {
    if (testWhenClause(context, branch, subject)) return context.executeBlock(context, branch.body);
  }
  return context.executeBlock(context, statement.otherwiseClause?.body ?? []);
}

export function executeTry(
  context: Context,
  { body, exceptClause }: StatementOf<'try'>
): Completion {
  const { recorder } = context;
  const { frame } = recorder;
  recorder.recordStep({ kind: 'try' });
  try {
    return context.executeBlock(context, body);
  } catch (error) {
    if (!(error instanceof ProgramError) || error.kind !== 'runtime') throw error;
    recorder.recordStep({ kind: 'error', text: error.message });
    recorder.unwindTo(frame);
    recorder.beginLine(exceptClause.lineNumber);
    if (exceptClause.target) assignTargets(context, [exceptClause.target], error.message);
    recorder.recordStep({ kind: 'except' });
    return context.executeBlock(context, exceptClause.body);
  }
}
