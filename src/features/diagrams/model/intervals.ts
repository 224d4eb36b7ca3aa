import { hasKind, type Value } from '@/lib/pseudocode';

import { findValue } from '../analysis/scopeStates';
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

/** The interval from `low` to `high`, which a program builds before it adds it to its result. */
function listOpenIntervals({ scopes }: StepContext): IntervalsDiagram['intervals'] {
  const start = getMagnitude(findValue(scopes[0], 'low')) ?? NaN;
  const end = getMagnitude(findValue(scopes[0], 'high')) ?? NaN;
  if (!Number.isFinite(end - start)) return [];
  return [
    {
      start,
      end,
      key: 'open',
      label: `${start}–${end}`,
      mark: 'referenced',
      pointerNames: ['low', 'high'],
    },
  ];
}

export function buildIntervals(
  group: ResolvedGroup,
  context: StepContext,
  domain: IntervalsDiagram['domain'],
  showsOpenInterval: boolean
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
  return {
    kind: 'intervals',
    title: group.title,
    intervals: [...intervals, ...(showsOpenInterval ? listOpenIntervals(context) : [])],
    domain,
  };
}
