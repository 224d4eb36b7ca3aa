import type { OutlineStatement, StatementPair } from './outline';

/** Holds each accepted pair in both directions. */
type Counterparts = Map<OutlineStatement | undefined, OutlineStatement>;

/** The enclosing headers that decide whether and how often `statement` runs, innermost first. */
function getControllingHeaders(statement: OutlineStatement, counterparts: Counterparts) {
  const headers: OutlineStatement[] = [];
  for (let header = statement.parent; header; header = header.parent) {
    // One view may omit an `else` after a `return`, or fold it into `elif`.
    const isOmittedElse =
      header.kind === 'else' &&
      !counterparts.has(header) &&
      counterparts.has(header.previousClause);
    if (header.kind !== 'try' && header.kind !== 'match' && !isOmittedElse) headers.push(header);
  }
  return headers;
}

function hasSameNesting({ algorithm, python }: StatementPair, counterparts: Counterparts): boolean {
  if (counterparts.get(algorithm.previousClause) !== python.previousClause) return false;
  // A statement on its header's line, such as a loop target, is reached whenever the header is.
  if (python.parent?.lineNumber === python.lineNumber && !counterparts.has(python.parent)) {
    return false;
  }
  const algorithmHeaders = getControllingHeaders(algorithm, counterparts);
  const pythonHeaders = getControllingHeaders(python, counterparts);
  return (
    algorithmHeaders.length === pythonHeaders.length &&
    algorithmHeaders.every((header, index) => {
      const pythonHeader = pythonHeaders[index];
      if (counterparts.has(header)) return counterparts.get(header) === pythonHeader;
      return !counterparts.has(pythonHeader) && header.kind === pythonHeader?.kind;
    })
  );
}

/** Keeps the pairs whose statements lie in corresponding blocks. `pairs` is in source order. */
export function filterByNesting(pairs: StatementPair[]): StatementPair[] {
  const counterparts: Counterparts = new Map();
  const acceptedPairs: StatementPair[] = [];
  for (const pair of pairs) {
    if (!hasSameNesting(pair, counterparts)) continue;
    counterparts.set(pair.algorithm, pair.python).set(pair.python, pair.algorithm);
    acceptedPairs.push(pair);
  }
  // Two `else` clauses with no statement in common may follow opposite conditions.
  const parents = new Set(acceptedPairs.map(({ algorithm }) => algorithm.parent));
  return acceptedPairs.filter(
    ({ algorithm }) => algorithm.kind !== 'else' || parents.has(algorithm)
  );
}
