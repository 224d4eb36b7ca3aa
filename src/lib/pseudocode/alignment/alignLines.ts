import { ProgramError } from '../errors';
import type { Program } from '../parser/ast';
import { parseProgram } from '../parser/parseProgram';
import { walkStatements } from '../parser/walk';
import { listStatements, type Scope } from './outline';
import { outlineAlgorithm } from './outlineAlgorithm';
import { outlinePython } from './outlinePython';
import { pairScopes } from './pairScopes';

/** Alignment takes quadratic time, so a view with more statements than this gets no links. */
const MAX_STATEMENT_COUNT = 400;

/** Line numbers start at 1 and name the first line of a statement. */
export interface LineLink {
  algorithmLineNumber: number;
  pythonLineNumber: number;
}

function tryParseProgram(source: string): Program | null {
  try {
    return parseProgram(source);
  } catch (error) {
    if (error instanceof ProgramError) return null;
    throw error;
  }
}

/**
 * Links pseudocode lines to the Python lines that do the same, in pseudocode order. A pseudocode
 * line has at most one link; a Python line has several if it does the work of several statements.
 * A doubtful line has none, and pseudocode that does not parse has none at all. A caller that
 * has already parsed `algorithmSource` passes the result as `program`.
 */
export function alignLines(
  algorithmSource: string,
  pythonSource: string,
  program = tryParseProgram(algorithmSource)
): LineLink[] {
  if (!program) return [];
  const algorithmScopes = outlineAlgorithm(algorithmSource, program);
  const pythonScopes = outlinePython(pythonSource);
  const isTooLong = (scopes: Scope[]) => listStatements(scopes).length > MAX_STATEMENT_COUNT;
  if (isTooLong(algorithmScopes) || isTooLong(pythonScopes)) return [];

  return pairScopes(algorithmScopes, pythonScopes)
    .flatMap(({ algorithm, python, statementPairs }) =>
      algorithm.header && python.header
        ? [{ algorithm: algorithm.header, python: python.header }, ...statementPairs]
        : statementPairs
    )
    .map(({ algorithm, python }) => ({
      algorithmLineNumber: algorithm.lineNumber,
      pythonLineNumber: python.lineNumber,
    }))
    .filter(
      (link, index, links) => link.algorithmLineNumber !== links[index - 1]?.algorithmLineNumber
    )
    .sort((first, second) => first.algorithmLineNumber - second.algorithmLineNumber);
}

/** True if `algorithmSource` parses and each of its OUTPUT statements has a link. */
export function hasLinksForAllOutput(
  algorithmSource: string,
  links: readonly LineLink[],
  program = tryParseProgram(algorithmSource)
): boolean {
  if (!program) return false;
  const outputLineNumbers: number[] = [];
  const statements = [...program.statements, ...program.definitions.flatMap(({ body }) => body)];
  walkStatements(statements, ({ kind, lineNumber }) => {
    if (kind === 'output') outputLineNumbers.push(lineNumber);
  });
  const linkedLineNumbers = new Set(links.map(link => link.algorithmLineNumber));
  return outputLineNumbers.every(lineNumber => linkedLineNumbers.has(lineNumber));
}
