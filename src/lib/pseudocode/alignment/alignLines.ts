import { ProgramError } from '../errors';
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

function tryOutlineAlgorithm(source: string): Scope[] | undefined {
  try {
    return outlineAlgorithm(source);
  } catch (error) {
    if (error instanceof ProgramError) return undefined;
    throw error;
  }
}

/**
 * Links pseudocode lines to the Python lines that do the same, in pseudocode order. A pseudocode
 * line has at most one link; a Python line has several if it does the work of several statements.
 * A doubtful line has none, and pseudocode that does not parse has none at all.
 */
export function alignLines(algorithmSource: string, pythonSource: string): LineLink[] {
  const algorithmScopes = tryOutlineAlgorithm(algorithmSource);
  if (!algorithmScopes) return [];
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
export function hasLinksForAllOutput(algorithmSource: string, links: readonly LineLink[]): boolean {
  const scopes = tryOutlineAlgorithm(algorithmSource);
  if (!scopes) return false;
  const linkedLineNumbers = new Set(links.map(link => link.algorithmLineNumber));
  return listStatements(scopes).every(
    ({ kind, lineNumber }) => kind !== 'output' || linkedLineNumbers.has(lineNumber)
  );
}
