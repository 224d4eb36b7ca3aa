import type { Token } from '../../syntax/token';
import { tokenizePython } from '../../syntax/tokenizePython';

export const TERM_KINDS = [
  'variable',
  'text',
  'function',
  'constant',
  'operator',
  'comparison',
] as const;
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

/** A comparison and its negation are the same test, with the branches exchanged. */
const COMPARISONS = indexSynonyms(['== = != ≠ <> is', '< >= ≥', '> <= ≤', 'in']);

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
  return name.replaceAll('_', '').toLowerCase();
}

export function extractTerms(tokens: Token[]): Terms {
  const terms: Terms = {
    variable: [],
    text: [],
    function: [],
    constant: [],
    operator: [],
    comparison: [],
  };
  addTokenTerms(terms, tokens);
  return terms;
}

function addTerm(termList: string[], term: string | undefined): void {
  if (term !== undefined && !termList.includes(term)) termList.push(term);
}

function addTokenTerms(terms: Terms, tokens: Token[]): void {
  tokens.forEach(({ kind, text }, index) => {
    if (kind === 'punctuation' || text === '_') return;
    if (QUALIFIERS.has(text) && tokens[index + 1]?.text === '.') return;

    const name = normalizeName(text);
    const constant = kind === 'number' ? String(Number(name)) : CONSTANTS.get(text);
    const isFunction = kind === 'function' || text === 'del';
    if (constant) addTerm(terms.constant, constant);
    else if (kind === 'string') addStringTerms(terms, text);
    else if (isFunction) addTerm(terms.function, FUNCTIONS.get(name) ?? name);
    else if (kind === 'identifier') addTerm(terms.variable, name);
    else addTerm(terms.operator, OPERATORS.get(name));
    addTerm(terms.comparison, COMPARISONS.get(name));
  });
}

function addStringTerms(terms: Terms, literal: string): void {
  const content = literal.replace(/^\w*/, '').slice(1, -1).replace(/\\./g, ' ');
  // Splitting on a capture group puts the replacement fields at the odd indexes.
  const segments = /^r?f/i.test(literal) ? content.split(/\{([^{}]*)\}/) : [content];
  segments.forEach((segment, index) => {
    if (index % 2 === 0) segment.match(/\w+|\S/g)?.forEach(word => addTerm(terms.text, word));
    else addTokenTerms(terms, tokenizePython(segment.replace(/(?:![rsa]|:[^:\]]*)$/, '')));
  });
}
