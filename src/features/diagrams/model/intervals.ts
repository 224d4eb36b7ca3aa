import { hasKind, type Value } from '@/lib/pseudocode';

import type { StepContext } from '../analysis/stepContext';
import type { ResolvedGroup } from '../analysis/variableGroups';
import { listEntries } from './elements';
import { getMagnitude } from './labels';
import { buildSequence } from './sequence';
import type { IntervalsDiagram } from './types';

export const MAX_INTERVAL_COUNT = 16;

/** A pair of finite numbers, in either order. */
export function parseInterval(value: Value): { start: number; end: number } | null {
  if (!hasKind(value, 'tuple') || value.items.length !== 2) return null;
  const endpoints = value.items.map(item => getMagnitude(item) ?? NaN);
  if (!endpoints.every(Number.isFinite)) return null;
  return { start: Math.min(...endpoints), end: Math.max(...endpoints) };
}

export function buildIntervals(
  group: ResolvedGroup,
  context: StepContext,
  domain: IntervalsDiagram['domain']
): IntervalsDiagram {
  const entries = listEntries(group.value);
  const intervals = buildSequence(group, context, []).cells.flatMap((cell, index) => {
    const interval = parseInterval(entries[index]?.value ?? null);
    if (!interval) return [];
    const mark = cell.pointerNames.length > 0 ? 'current' : cell.mark;
    return {
      ...interval,
      key: cell.key,
      label: `${interval.start}–${interval.end}`,
      mark,
      pointerNames: [],
    };
  });
  return { kind: 'intervals', title: group.title, intervals, domain };
}
