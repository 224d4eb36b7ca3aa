import { getStepEffects, type Run } from '@/lib/pseudocode';

/** A comparison of a character of `pattern` with the one `offset` further along in a longer text. */
export interface Alignment {
  stepIndex: number;
  pattern: string;
  offset: number;
  text: string;
}

export function listAlignments(run: Run): Alignment[] {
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
