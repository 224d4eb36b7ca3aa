import {
  formatValue,
  hasKind,
  isObjectValue,
  summarizeValue,
  truncateText,
  type Value,
} from '@/lib/pseudocode';

import { isLinkedRecord } from '../analysis/linkFields';
import { listEntries } from './elements';
import { formatLabel, removeQuotes } from './labels';

const MAX_CHIP_VALUE_LENGTH = 100;
const MAX_CHIP_DEPTH = 2;

/** `formatValue`, except that a linked record, which has its own diagram, is only named. */
function formatNestedValue(value: Value, depth = 0): string {
  if (isLinkedRecord(value)) return formatLabel(value);
  if (hasKind(value, 'record')) return summarizeValue(value);
  const isFlat = !isObjectValue(value) || value.kind === 'set';
  if (isFlat || depth >= MAX_CHIP_DEPTH || (hasKind(value, 'tuple') && value.items.length === 1)) {
    return formatValue(value, { maxLength: MAX_CHIP_VALUE_LENGTH });
  }
  let text = '';
  for (const entry of listEntries(value)) {
    const key = value.kind === 'map' ? `${formatValue(entry.key)}: ` : '';
    text += `${text && ', '}${key}${formatNestedValue(entry.value, depth + 1)}`;
    if (text.length > MAX_CHIP_VALUE_LENGTH) break;
  }
  const [opening, closing] = { list: '[]', tuple: '()', map: '{}' }[value.kind];
  return truncateText(`${opening}${text}${closing}`, MAX_CHIP_VALUE_LENGTH);
}

export function formatChipText(value: Value): string {
  const text = formatNestedValue(value);
  return isObjectValue(value) ? removeQuotes(text) : text;
}
