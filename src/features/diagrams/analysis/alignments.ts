import { getProgramState, getStepEffects, type Run } from '@/lib/pseudocode';

import type { SliceComparison } from './analyzeScopes';
import type { RunProfile } from './runProfile';
import { findValue, listScopeStates } from './scopeStates';

/** From `stepIndex` on, `pattern` is compared with the part of `text` that starts at `offset`. */
interface Alignment {
  stepIndex: number;
  pattern: string;
  offset: number;
  text: string;
}

function listCharacterAlignments(run: Run): Alignment[] {
  return run.steps.flatMap(({ event, accesses }, stepIndex) => {
    if (event.kind !== 'condition' || accesses.length !== 2) return [];
    const [first, second] = getStepEffects(run, stepIndex).reads;
    if (first?.kind !== 'character' || second?.kind !== 'character') return [];
    if (first.text.length === second.text.length) return [];
    const [text, pattern] =
      first.text.length > second.text.length ? [first, second] : [second, first];
    const offset = text.index - pattern.index;
    return offset < 0 ? [] : { stepIndex, pattern: pattern.text, offset, text: text.text };
  });
}

function listSliceAlignments(
  { run, analyses }: RunProfile,
  { textPath, startPath, patternPath }: SliceComparison
): Alignment[] {
  return run.steps.flatMap(({ variableWrites }, stepIndex) => {
    if (!variableWrites.some(write => write.name === startPath)) return [];
    const [scope] = listScopeStates(getProgramState(run, stepIndex), analyses);
    const text = findValue(scope, textPath);
    const start = findValue(scope, startPath);
    const pattern = findValue(scope, patternPath);
    if (typeof text !== 'string' || typeof pattern !== 'string') return [];
    if (typeof start !== 'bigint' || start < 0 || start > text.length) return [];
    return { stepIndex, pattern, offset: Number(start), text };
  });
}

/** The run's comparisons of a pattern with characters or slices of a text, in step order. */
export function listAlignments(profile: RunProfile): Alignment[] {
  const sliceAlignments = [...profile.analyses.values()]
    .flatMap(analysis => analysis.sliceComparisons)
    .flatMap(comparison => listSliceAlignments(profile, comparison));
  return [...listCharacterAlignments(profile.run), ...sliceAlignments].sort(
    (first, second) => first.stepIndex - second.stepIndex
  );
}
