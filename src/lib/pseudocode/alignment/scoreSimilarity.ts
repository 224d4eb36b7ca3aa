import type { OutlineKind, OutlineStatement } from './outline';
import { TERM_KINDS, type TermKind } from './terms';

const MIN_SCORE = 40;
const SAME_VARIABLE_ORDER_BONUS = 5;

const TERM_WEIGHTS: Record<TermKind, number> = {
  variable: 4,
  text: 4,
  function: 2,
  constant: 2,
  operator: 1,
  // Used only in `conflictingTerms`.
  comparison: 0,
};

interface ScoringRule {
  /** The weight of having the same statement kind, on the scale of TERM_WEIGHTS. */
  kindWeight: number;
  /** Two statements differ if both have terms of one of these kinds and share none of them. */
  decisiveTerms: TermKind[];
  /** Two statements also differ if, for one of these kinds, each has a term that the other lacks. */
  conflictingTerms?: TermKind[];
}

/** Kinds without a rule of their own, such as `break` and `seek`, are rare enough to match on. */
const DEFAULT_RULE: ScoringRule = { kindWeight: 12, decisiveTerms: [] };

const SCORING_RULES: Partial<Record<OutlineKind, ScoringRule>> = {
  assignment: { kindWeight: 4, decisiveTerms: ['text'], conflictingTerms: ['constant'] },
  call: { kindWeight: 0, decisiveTerms: ['variable', 'text', 'function'] },
  condition: {
    kindWeight: 0,
    decisiveTerms: ['variable', 'text'],
    conflictingTerms: ['constant', 'comparison'],
  },
  loop: { kindWeight: 1, decisiveTerms: ['variable'] },
  output: { kindWeight: 0, decisiveTerms: ['variable', 'text'] },
  return: {
    kindWeight: 0,
    decisiveTerms: ['variable', 'text'],
    conflictingTerms: ['constant', 'operator'],
  },
};

/** True for `total ← 0` and `total = sum(items)`, which does the work of the loop that follows. */
function isInitializerOf(first: OutlineStatement, second: OutlineStatement): boolean {
  const isInitialValue = first.terms.constant.length > 0 && first.terms.function.length === 0;
  const isCallResult = second.terms.constant.length === 0 && second.terms.function.length > 0;
  return first.kind === 'assignment' && isInitialValue && isCallResult;
}

/**
 * The weighted share of terms that two statements have in common (their Dice coefficient), as an
 * integer percentage, or 0 if they must not be linked.
 */
export function scoreSimilarity(first: OutlineStatement, second: OutlineStatement): number {
  if (first.kind !== second.kind || first.target !== second.target) return 0;
  if (isInitializerOf(first, second) || isInitializerOf(second, first)) return 0;

  const { kindWeight, decisiveTerms, conflictingTerms } = SCORING_RULES[first.kind] ?? DEFAULT_RULE;
  let sharedWeight = kindWeight;
  let meanWeight = kindWeight;
  for (const kind of TERM_KINDS) {
    const firstTerms = first.terms[kind];
    const secondTerms = second.terms[kind];
    const sharedCount = firstTerms.filter(term => secondTerms.includes(term)).length;
    const isDisjoint = sharedCount === 0 && firstTerms.length > 0 && secondTerms.length > 0;
    if (isDisjoint && decisiveTerms.includes(kind)) return 0;
    const hasConflict = sharedCount < firstTerms.length && sharedCount < secondTerms.length;
    if (hasConflict && conflictingTerms?.includes(kind)) return 0;
    sharedWeight += TERM_WEIGHTS[kind] * sharedCount;
    meanWeight += (TERM_WEIGHTS[kind] * (firstTerms.length + secondTerms.length)) / 2;
  }

  const score = meanWeight === 0 ? 100 : Math.round((100 * sharedWeight) / meanWeight);
  if (score < MIN_SCORE) return 0;
  const hasSameOrder = first.terms.variable.join() === second.terms.variable.join();
  return hasSameOrder ? score + SAME_VARIABLE_ORDER_BONUS : score;
}
