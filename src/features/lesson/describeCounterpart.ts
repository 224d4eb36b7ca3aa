import type { LessonView } from '@/features/preferences/preferencesStore';
import { extractStatement } from '@/lib/syntax/extractStatement';
import type { Token } from '@/lib/syntax/token';

const LANGUAGE_NAMES: Record<LessonView, string> = { algorithm: 'pseudocode', python: 'Python' };

export interface Counterpart {
  label: string;
  /** Empty if the selected line has no link. */
  statement: Token[][];
  announcement: string;
}

/** Describes line `lineNumber` of `view`, which is undefined if the selected line has no link. */
export function describeCounterpart(
  view: LessonView,
  lines: readonly Token[][],
  lineNumber: number | undefined
): Counterpart {
  const statement = lineNumber ? extractStatement(lines, lineNumber) : [];
  const statementText = statement.flatMap(tokens => tokens.map(({ text }) => text)).join('');
  const label = lineNumber
    ? `In ${LANGUAGE_NAMES[view]}, line ${lineNumber}`
    : `No matching line in ${LANGUAGE_NAMES[view]}`;
  return { label, statement, announcement: `${label}. ${statementText}` };
}
