import { alignSequences } from './alignSequences';
import { filterByNesting } from './filterByNesting';
import type { OutlineStatement, Scope, StatementPair } from './outline';
import { scoreSimilarity } from './scoreSimilarity';

/** Pairs the statements of two scopes in order, and drops the doubtful pairs. */
export function pairStatements(algorithmScope: Scope, pythonScope: Scope): StatementPair[] {
  const candidates = algorithmScope.statements.map(algorithm =>
    pythonScope.statements.map(python => ({
      algorithm,
      python,
      score: scoreSimilarity(algorithm, python),
    }))
  );
  const scores = candidates.map(row => row.map(candidate => candidate.score));
  const pairs = alignSequences(scores).flatMap(([row, column]) => candidates[row]?.[column] ?? []);
  return filterByNesting(dropOutscoredPairs(pairs, candidates.flat()));
}

/**
 * Where the views order two similar statements differently, keeping the order pairs each with the
 * wrong one. The sign is an unused candidate that scores higher for both of its statements.
 */
function dropOutscoredPairs(pairs: StatementPair[], candidates: StatementPair[]): StatementPair[] {
  const pairedScores = new Map<OutlineStatement, number>();
  for (const { algorithm, python, score } of pairs) {
    pairedScores.set(algorithm, score).set(python, score);
  }
  const outscoredStatements = new Set<OutlineStatement>();
  for (const { algorithm, python, score } of candidates) {
    if (score > (pairedScores.get(algorithm) ?? 0) && score > (pairedScores.get(python) ?? 0)) {
      outscoredStatements.add(algorithm).add(python);
    }
  }
  return pairs.filter(
    ({ algorithm, python }) =>
      !outscoredStatements.has(algorithm) && !outscoredStatements.has(python)
  );
}
