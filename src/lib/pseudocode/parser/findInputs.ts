import { LINE_BREAK } from '../../syntax/token';
import type { Expression, InputDeclaration, Statement } from './ast';
import { getChildExpressions } from './walk';

export interface TopLevelStatement {
  statement: Statement;
  lastLineNumber: number;
}

/** True for a value written out in full, such as `-1`, `[(1, "a")]` or `SET()`. */
export function isLiteral(expression: Expression): boolean {
  switch (expression.kind) {
    case 'literal':
    case 'list':
    case 'tuple':
    case 'set':
    case 'map':
      return getChildExpressions(expression).every(isLiteral);
    case 'unary': {
      const { operator, operand } = expression;
      if (operator === 'NOT' || operand.kind !== 'literal') return false;
      return typeof operand.value === 'bigint' || typeof operand.value === 'number';
    }
    case 'call':
      return expression.name === 'SET' && expression.args.length === 0;
    default:
      return false;
  }
}

/** The inputs end at a blank line, a repeated name or any statement but a literal assignment. */
export function findInputs(source: string, topLevel: TopLevelStatement[]): InputDeclaration[] {
  const lines = source.split(LINE_BREAK);
  const inputs = new Map<string, InputDeclaration>();
  let previousLineNumber = Infinity;
  for (const { statement, lastLineNumber } of topLevel) {
    if (statement.kind !== 'assign' || !isLiteral(statement.value)) break;
    const [target, secondTarget] = statement.targets;
    if (target?.kind !== 'variable' || secondTarget || inputs.has(target.name)) break;
    const linesBetween = lines.slice(previousLineNumber, statement.lineNumber - 1);
    if (!linesBetween.every(line => line.trim().startsWith('//'))) break;
    inputs.set(target.name, { name: target.name, statement });
    previousLineNumber = lastLineNumber;
  }
  return Array.from(inputs.values());
}
