import type { Expression, Statement, Target } from './ast';

/** The blocks directly inside `statement`, in source order. */
export function getChildBlocks(statement: Statement): Statement[][] {
  switch (statement.kind) {
    case 'if':
    case 'case': {
      const blocks = statement.branches.map(branch => branch.body);
      const lastClause = statement.kind === 'if' ? statement.elseClause : statement.otherwiseClause;
      return lastClause ? [...blocks, lastClause.body] : blocks;
    }
    case 'try':
      return [statement.body, statement.exceptClause.body];
    default:
      return 'body' in statement ? [statement.body] : [];
  }
}

/** What `statement` and its clauses assign to, without its child blocks. */
export function getStatementTargets(statement: Statement): Target[] {
  if ('targets' in statement) return statement.targets;
  if ('target' in statement) return [statement.target];
  if (statement.kind === 'swap') return [statement.left, statement.right];
  const exceptTarget = statement.kind === 'try' && statement.exceptClause.target;
  return exceptTarget ? [exceptTarget] : [];
}

function getEvaluatedExpressions(statement: Statement): Expression[] {
  if ('file' in statement) {
    return 'value' in statement ? [statement.file, statement.value] : [statement.file];
  }
  switch (statement.kind) {
    case 'assign':
    case 'raise':
    case 'return':
      return statement.value ? [statement.value] : [];
    case 'call':
      return [statement.call];
    case 'if':
      return statement.branches.map(branch => branch.condition);
    case 'case':
      return [statement.subject, ...statement.branches.flatMap(branch => branch.values)];
    case 'for':
      return [statement.start, statement.end, ...(statement.step ? [statement.step] : [])];
    case 'forEach':
      return [statement.iterable];
    case 'while':
      return [statement.condition];
    case 'repeat':
      return [statement.untilClause.condition];
    case 'output':
      return statement.values;
    default:
      return [];
  }
}

/** The root expressions of `statement` and its clauses, targets first, without its child blocks. */
export function getStatementExpressions(statement: Statement): Expression[] {
  return [...getStatementTargets(statement), ...getEvaluatedExpressions(statement)];
}

export function getChildExpressions(expression: Expression): Expression[] {
  switch (expression.kind) {
    case 'literal':
    case 'variable':
      return [];
    case 'list':
    case 'tuple':
    case 'set':
      return expression.elements;
    case 'map':
      return expression.entries.flatMap(({ key, value }) => [key, value]);
    case 'index':
      return [expression.object, expression.index];
    case 'field':
      return [expression.object];
    case 'call':
    case 'new':
      return expression.args;
    case 'unary':
      return [expression.operand];
    case 'binary':
    case 'logical':
      return [expression.left, expression.right];
    case 'comparison':
      return [expression.left, ...expression.links.map(link => link.right)];
  }
}

/** Visits `statements` and those nested in them, in source order. */
export function walkStatements(
  statements: readonly Statement[],
  visit: (statement: Statement) => void
): void {
  for (const statement of statements) {
    visit(statement);
    for (const block of getChildBlocks(statement)) walkStatements(block, visit);
  }
}

/** Visits `expression`, then its subexpressions in source order. */
export function walkExpression(
  expression: Expression,
  visit: (expression: Expression) => void
): void {
  visit(expression);
  for (const child of getChildExpressions(expression)) walkExpression(child, visit);
}
