import type { Budget } from './Budget';

const SURROGATE = /[\uD800-\uDFFF]/;

/** `text` in a form that is indexed by code point: itself, unless it has surrogate pairs. */
export function getCharacters(budget: Budget, text: string): string | string[] {
  budget.countScan(text.length);
  if (!SURROGATE.test(text)) return text;
  budget.countOperations(text.length);
  return Array.from(text);
}

/** Orders by code point; JavaScript's `<` orders by UTF-16 code unit. */
export function compareStrings(budget: Budget, left: string, right: string): number {
  let offset = 0;
  while (offset < left.length && left[offset] === right[offset]) offset += 1;
  budget.countOperations(offset);
  return (left.codePointAt(offset) ?? -1) - (right.codePointAt(offset) ?? -1);
}
