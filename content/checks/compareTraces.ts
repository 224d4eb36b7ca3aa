import type { LineLink } from '@/lib/pseudocode/alignment/alignLines';

import { formatLine } from './formatLine';
import type { LessonSources } from './lessonFiles';

/** CPython traces `case _:`, but its counterpart OTHERWISE is not a step. */
const WILDCARD_CASE = /^\s*case\s+_\s*:/;

function collapseRepeats(lineNumbers: number[]): number[] {
  return lineNumbers.filter((lineNumber, index) => lineNumber !== lineNumbers[index - 1]);
}

/** Describes the first point at which the views reach different linked statements, if any. */
export function findTraceMismatch(
  sources: LessonSources,
  links: LineLink[],
  algorithmTrace: number[],
  pythonTrace: number[]
): string | undefined {
  const pythonLines = sources.python.split('\n');
  const counterparts = new Map(
    links
      .filter(link => !WILDCARD_CASE.test(pythonLines[link.pythonLineNumber - 1] ?? ''))
      .map(link => [link.algorithmLineNumber, link.pythonLineNumber])
  );
  const linkedLineNumbers = new Set(counterparts.values());
  const expectedTrace = collapseRepeats(
    algorithmTrace.flatMap(lineNumber => counterparts.get(lineNumber) ?? [])
  );
  const actualTrace = collapseRepeats(
    pythonTrace.filter(lineNumber => linkedLineNumbers.has(lineNumber))
  );

  const formatStep = (lineNumber: number | undefined) =>
    lineNumber === undefined ? 'no statement' : `Python ${formatLine(sources.python, lineNumber)}`;
  for (let index = 0; index < Math.max(expectedTrace.length, actualTrace.length); index++) {
    if (expectedTrace[index] === actualTrace[index]) continue;
    return [
      'linked statements are reached in a different order',
      `after ${formatStep(actualTrace[index - 1])}`,
      `the pseudocode's links lead to ${formatStep(expectedTrace[index])}`,
      `but CPython runs ${formatStep(actualTrace[index])}`,
    ].join('\n');
  }
  return undefined;
}
