import type { Token } from '../../syntax/token';
import { tokenizePython } from '../../syntax/tokenizePython';

export const TERM_KINDS = ['variable', 'text', 'function', 'constant', 'operator'] as const;
export type TermKind = (typeof TERM_KINDS)[number];

/** What a statement mentions, in order of first use, spelled the same for both languages. */
export type Terms = Record<TermKind, string[]>;

/** Maps every spelling in a group to the group's first. */
function indexSynonyms(groups: string[]): Map<string, string> {
  return new Map(
    groups.flatMap(group => {
      const spellings = group.split(' ');
      return spellings.map(spelling => [spelling, spellings[0] ?? spelling] as const);
    })
  );
}

const CONSTANTS = indexSynonyms([
  'True TRUE',
  'False FALSE',
  'None NULL',
  `inf "inf" 'inf' INFINITY`,
]);

// prettier-ignore
const OPERATORS = indexSynonyms([
  '+ +=', '- -=', '* *=', '/ /=', '// //= div', '% %= mod', '** **= ^',
  '<', '>', '<= ≤', '>= ≥', '!= ≠ <> not', 'and', 'or',
]);

const FUNCTIONS = indexSynonyms([
  'len length',
  'str string',
  'ceil ceiling',
  'float real',
  'isinstance isinteger',
  'isdecimal isdigit',
  'insert appendleft',
  'remove discard del pop popfirst popleft',
]);

/** Python names that qualify another name and have no counterpart in pseudocode. */
const QUALIFIERS = new Set(['self', 'math', 'heapq', 'collections', 'csv']);

/** Makes `BubbleSort`, `bubble_sort` and `bubbleSort` equal. */
export function normalizeName(name: string): string {
  return name.replace(/_/g, '').toLowerCase();
}

export function extractTerms(tokens: Token[]): Terms {
  const terms: Terms = { variable: [], text: [], function: [], constant: [], operator: [] };
  for (const [kind, text] of tokens.flatMap(getTokenTerms)) terms[kind].push(text);
  for (const kind of TERM_KINDS) terms[kind] = Array.from(new Set(terms[kind]));
  return terms;
}

type Term = [kind: TermKind, text: string];

function getTokenTerms({ kind, text }: Token, index: number, tokens: Token[]): Term[] {
  const constant = kind === 'number' ? normalizeName(text) : CONSTANTS.get(text);
  if (constant) return [['constant', constant]];
  if (kind === 'string') return getStringTerms(text);
  if (text === '_' || (QUALIFIERS.has(text) && tokens[index + 1]?.text === '.')) return [];

  const name = normalizeName(text);
  if (kind === 'function' || text === 'del') return [['function', FUNCTIONS.get(name) ?? name]];
  if (kind === 'identifier') return [['variable', name]];
  const operator = OPERATORS.get(name);
  return operator ? [['operator', operator]] : [];
}

function getStringTerms(literal: string): Term[] {
  const content = literal.replace(/^\w*/, '').slice(1, -1).replace(/\\./g, ' ');
  // Splitting on a capture group puts the replacement fields at the odd indexes.
  const segments = /^r?f/i.test(literal) ? content.split(/\{([^{}]*)\}/) : [content];
  return segments.flatMap((segment, index) => {
    if (index % 2 === 0)
      return (segment.match(/\w+|\S/g) ?? []).map((word): Term => ['text', word]);
    const expression = segment.replace(/(?:![rsa]|:[^:\]]*)$/, '');
    return tokenizePython(expression).flatMap(getTokenTerms);
  });
}
