import type { Scope, StatementPair } from './outline';
import { pairStatements } from './pairStatements';

/** The share of their statements that two scopes with different names must have in common. */
const MIN_PAIRED_SHARE = 0.5;

interface ScopePair {
  algorithm: Scope;
  python: Scope;
  statementPairs: StatementPair[];
}

function createScopePair(algorithm: Scope, python: Scope): ScopePair {
  return { algorithm, python, statementPairs: pairStatements(algorithm, python) };
}

function getTotalScore({ statementPairs }: ScopePair): number {
  return statementPairs.reduce((total, { score }) => total + score, 0);
}

function hasSimilarContent({ algorithm, python, statementPairs }: ScopePair): boolean {
  const minPairCount =
    algorithm.name === python.name ? 0 : algorithm.statements.length * MIN_PAIRED_SHARE;
  return statementPairs.length > minPairCount;
}

/**
 * Pairs definitions by name, then the remaining scopes by content. The latter covers a renamed
 * function, and a top level that the other view wraps in `main` or in an ALGORITHM.
 */
export function pairScopes(algorithmScopes: Scope[], pythonScopes: Scope[]): ScopePair[] {
  const scopePairs: ScopePair[] = [];
  const isUnpaired = (scope: Scope) =>
    scopePairs.every(({ algorithm, python }) => algorithm !== scope && python !== scope);
  const addIfUnpaired = (pair: ScopePair) => {
    if (isUnpaired(pair.algorithm) && isUnpaired(pair.python)) scopePairs.push(pair);
  };

  for (const algorithm of algorithmScopes) {
    const [python, duplicate] = pythonScopes.filter(
      ({ name, header }) =>
        header && header.kind === algorithm.header?.kind && name === algorithm.name
    );
    if (python && !duplicate) addIfUnpaired(createScopePair(algorithm, python));
  }

  const remainingPythonScopes = pythonScopes.filter(
    scope => isUnpaired(scope) && scope.header?.kind !== 'record'
  );
  algorithmScopes
    .filter(isUnpaired)
    .flatMap(algorithm => remainingPythonScopes.map(python => createScopePair(algorithm, python)))
    .filter(hasSimilarContent)
    .sort((first, second) => getTotalScore(second) - getTotalScore(first))
    .forEach(addIfUnpaired);
  return scopePairs;
}
