import { ProgramError } from '../errors';
import type { Expression, Program, Statement } from '../parser/ast';
import { isLiteral } from '../parser/findInputs';
import { formatExpression } from '../parser/formatExpression';
import { parseExpressionOrTuple } from '../parser/parseExpression';
import { TokenStream } from '../parser/TokenStream';

export interface ProgramInput {
  name: string;
  /** The program's own value, as a pseudocode literal on one line. */
  defaultText: string;
}

export function listInputs(program: Program): ProgramInput[] {
  return program.inputs.map(({ name, statement }) => ({
    name,
    defaultText: formatExpression(statement.value),
  }));
}

/** Throws a ProgramError unless `text` is exactly one literal, so an input can never add code. */
export function parseLiteral(text: string): Expression {
  const stream = new TokenStream(text);
  const expression = parseExpressionOrTuple(stream);
  stream.expectLineEnd();
  if (stream.peek().kind === 'sourceEnd' && isLiteral(expression)) return expression;
  return stream.throwError('Write out one value, such as 3, "text" or [1, 2].');
}

export function resolveInputOverrides(
  program: Program,
  literalsByName: Readonly<Record<string, string>>
): Map<Statement, Expression> {
  const overrides = new Map<Statement, Expression>();
  for (const [name, text] of Object.entries(literalsByName)) {
    const statement = program.inputs.find(input => input.name === name)?.statement;
    if (!statement) throw new ProgramError('syntax', `There is no input called ${name}.`, 1);
    try {
      overrides.set(statement, parseLiteral(text));
    } catch (error) {
      if (!(error instanceof ProgramError)) throw error;
      const message = `Check the input ${name}. ${error.message}`;
      throw new ProgramError(error.kind, message, statement.lineNumber);
    }
  }
  return overrides;
}
