import { formatValue, hasKind, truncateText, type Value } from '@/lib/pseudocode';

import { isLinkedRecord, listDataFields } from '../analysis/linkFields';

const MAX_LABEL_LENGTH = 20;
const MAX_REAL_DIGITS = 6;

/** Shortens `['A', 'B']` to `[A, B]`. A string that is not a plain word keeps its quotes. */
export function removeQuotes(text: string): string {
  return text.replace(/"(?:[^"\\]|\\.)*"|'(?:[^'\\]|\\.)*'/g, literal =>
    /^'(?!True'|False'|None'|inf')\p{L}+'$/u.test(literal) ? literal.slice(1, -1) : literal
  );
}

/** A value as a cell shows it: text without quotes, `∞`, `T`, `F` and `∅`. */
export function formatLabel(value: Value): string {
  if (value === null) return '∅';
  if (typeof value === 'boolean') return value ? 'T' : 'F';
  if (value === '') return "''";
  if (typeof value === 'string') return truncateText(value, MAX_LABEL_LENGTH).replace(/\n/g, '\\n');
  if (typeof value === 'number') {
    if (Math.abs(value) === Infinity) return value > 0 ? '∞' : '-∞';
    const rounded = Number(value.toPrecision(MAX_REAL_DIGITS));
    return `${Object.is(rounded, value) ? '' : '≈'}${formatValue(rounded)}`;
  }
  if (hasKind(value, 'record') && isLinkedRecord(value)) {
    const data = listDataFields(value).find(field => typeof field.value !== 'object');
    return `→${data ? formatLabel(data.value) : value.typeName}`;
  }
  const text = formatValue(value, { maxLength: 2 * MAX_LABEL_LENGTH });
  const isPair = hasKind(value, 'tuple') && value.items.length > 1;
  return truncateText(removeQuotes(isPair ? text.replace(/^\(|\)$/g, '') : text), MAX_LABEL_LENGTH);
}

export function getMagnitude(value: Value | undefined): number | null {
  const isNumber = typeof value === 'bigint' || (typeof value === 'number' && !Number.isNaN(value));
  return isNumber ? Number(value) : null;
}

export function joinTitle(...parts: string[]): string {
  return parts.filter(Boolean).join(' · ');
}
