import {
  getStatementExpressions,
  walkExpression,
  walkStatements,
  type Expression,
  type Program,
  type Statement,
} from '@/lib/pseudocode';

/** No definition can have this name. */
export const GLOBAL_SCOPE_NAME = '';

/** The top level or one definition, with its nested statements and expressions flattened. */
export interface ScopeSyntax {
  name: string;
  parameters: readonly string[];
  statements: Statement[];
  expressions: Expression[];
}

export function flattenScope(name: string, parameters: string[], body: Statement[]): ScopeSyntax {
  const statements: Statement[] = [];
  const expressions: Expression[] = [];
  walkStatements(body, statement => statements.push(statement));
  for (const root of statements.flatMap(getStatementExpressions)) {
    walkExpression(root, expression => expressions.push(expression));
  }
  return { name, parameters, statements, expressions };
}

export function listScopeSyntax(program: Program): ScopeSyntax[] {
  return [
    flattenScope(GLOBAL_SCOPE_NAME, [], program.statements),
    ...program.definitions.map(({ name, parameters, body }) =>
      flattenScope(name, parameters, body)
    ),
  ];
}

/** `items` or `queue.items`; null for any other expression. */
export function getPath(expression: Expression | undefined): string | null {
  if (expression?.kind === 'variable') return expression.name;
  if (expression?.kind !== 'field') return null;
  const objectPath = getPath(expression.object);
  return objectPath && `${objectPath}.${expression.name}`;
}
