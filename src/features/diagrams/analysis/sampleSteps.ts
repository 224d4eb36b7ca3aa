import type { Run, Step } from '@/lib/pseudocode';

import { createRange, removeDuplicates } from '../collections';

const MAX_SAMPLE_COUNT = 120;
/** A long run tends to have large values, which make each sample costly. */
const LONG_RUN = { stepCount: 500, sampleCount: 20 };
const MAX_PEAK_COUNT = 8;

function changesState({ variableWrites, accesses, event }: Step): boolean {
  if (variableWrites.length > 0 || event.kind === 'enter' || event.kind === 'file') return true;
  return accesses.some(access => access.mode !== 'read');
}

/** For the most written objects, the step that writes a list's highest index or a map's last key. */
function listPeakStepIndexes(run: Run): number[] {
  const peaks = new Map<number, { writeCount: number; index: number; stepIndex: number }>();
  run.steps.forEach(({ accesses }, stepIndex) => {
    for (const { mode, container, key } of accesses) {
      if (mode !== 'write' || typeof container === 'string') continue;
      const index = container.kind === 'list' ? Number(key) : 0;
      const peak = peaks.get(container.id) ?? { writeCount: 0, index, stepIndex };
      const position = index >= peak.index ? { index, stepIndex } : peak;
      peaks.set(container.id, { ...position, writeCount: peak.writeCount + 1 });
    }
  });
  return [...peaks.values()]
    .sort((first, second) => second.writeCount - first.writeCount)
    .slice(0, MAX_PEAK_COUNT)
    .map(peak => peak.stepIndex);
}

/** The first and last steps and those that change state; of too many, an even selection. */
export function listSampleStepIndexes(run: Run): number[] {
  const { steps } = run;
  const indexes = steps.flatMap((step, index) =>
    index === 0 || index === steps.length - 1 || changesState(step) ? index : []
  );
  const sampleCount = steps.length > LONG_RUN.stepCount ? LONG_RUN.sampleCount : MAX_SAMPLE_COUNT;
  if (indexes.length <= sampleCount) return indexes;
  const stride = (indexes.length - 1) / (sampleCount - 1);
  const spacedIndexes = createRange(sampleCount).flatMap(
    index => indexes[Math.round(index * stride)] ?? []
  );
  return removeDuplicates([...spacedIndexes, ...listPeakStepIndexes(run)]).sort(
    (first, second) => first - second
  );
}
