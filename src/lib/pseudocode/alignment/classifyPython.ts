import type { Token } from '../../syntax/token';
import { splitTokens } from './logicalLines';
import type { OutlineKind, OutlineStatement } from './outline';
import { extractTerms, type Terms } from './terms';

export type Classification = Pick<OutlineStatement, 'kind' | 'terms' | 'target'>;

const KINDS_BY_KEYWORD = new Map<string, OutlineKind>([
  ['def', 'definition'],
  ['class', 'record'],
  ['return', 'return'],
  ['global', 'global'],
  ['nonlocal', 'global'],
  ['if', 'condition'],
  ['elif', 'condition'],
  ['case', 'condition'],
  ['else', 'else'],
  ['match', 'match'],
  ['for', 'loop'],
  ['while', 'loop'],
  ['break', 'break'],
  ['continue', 'continue'],
  ['try', 'try'],
  ['except', 'except'],
  ['raise', 'raise'],
  ['del', 'call'],
]);

/** A leading dot marks a method. */
const KINDS_BY_CALLEE = new Map<string, OutlineKind>([
  ['print', 'output'],
  ['.write', 'write'],
  ['.writerow', 'write'],
  ['.seek', 'seek'],
  ['.close', 'close'],
]);

/** Pseudocode writes these as assignments: `items ← SORTED(items)`. */
const IN_PLACE_METHODS = ['.sort', '.reverse', '.extend'];

const ASSIGNMENT_OPERATORS = '= += -= *= /= %= &= |= ^= **= //= <<= >>='.split(' ');

/** Lists what a statement or block header does; empty if pseudocode has no such statement. */
export function classifyStatement(tokens: Token[]): Classification[] {
  const terms = extractTerms(tokens);
  const keyword = tokens[0]?.kind === 'keyword' ? tokens[0].text : undefined;
  if (keyword === 'case' && tokens.length === 2 && tokens[1]?.text === '_') {
    return [{ kind: 'else', terms }];
  }
  const keywordKind = keyword && KINDS_BY_KEYWORD.get(keyword);
  if (keywordKind) return [{ kind: keywordKind, terms }];

  const callees = listCallees(tokens);
  if (keyword === 'with' || callees.includes('open')) return classifyOpenCalls(tokens);
  if (keyword) return [];

  const targetLists = splitTokens(tokens, ASSIGNMENT_OPERATORS).slice(0, -1);
  const actions =
    targetLists.length > 0 ? classifyAssignments(targetLists, terms) : classifyCall(tokens, terms);
  if (!callees.includes('input')) return actions;
  // `age = int(input())` is an INPUT and an assignment; `name = input()` is only an INPUT.
  const input: Classification = { kind: 'input', terms: { ...terms, text: [] } };
  return callees.length > 1 ? [input, ...actions] : [input];
}

/** A `for` header also assigns its targets, which pseudocode may do in the loop's first lines. */
export function classifyLoopTargets(tokens: Token[]): Classification[] {
  if (tokens[0]?.text !== 'for') return [];
  return classifyAssignments(splitTokens(tokens, ['in']).slice(0, 1), extractTerms(tokens));
}

function listCallees(tokens: Token[]): string[] {
  return tokens.flatMap(({ kind, text }, index) => {
    if (kind !== 'function') return [];
    return tokens[index - 1]?.text === '.' ? `.${text}` : text;
  });
}

function classifyCall(tokens: Token[], terms: Terms): Classification[] {
  const [callee] = listCallees(tokens);
  if (callee === undefined) return [];
  const kind =
    callee === 'print' && hasFileArgument(tokens) ? 'write' : KINDS_BY_CALLEE.get(callee);
  if (kind) return [{ kind, terms: { ...terms, function: terms.function.slice(1) } }];

  const call: Classification = { kind: 'call', terms };
  if (!IN_PLACE_METHODS.includes(callee)) return [call];
  return [call, { kind: 'assignment', terms, target: terms.variable[0] }];
}

function classifyAssignments(targetLists: Token[][], terms: Terms): Classification[] {
  const targets = targetLists
    .flatMap(targetList => splitTokens(targetList, [',']))
    .flatMap(targetTokens => getTargetName(targetTokens) ?? []);
  return Array.from(new Set(targets), target => ({ kind: 'assignment', terms, target }));
}

function getTargetName(targetTokens: Token[]): string | undefined {
  const [unannotatedTokens = []] = splitTokens(targetTokens, [':']);
  const lastAttribute = splitTokens(unannotatedTokens, ['.']).pop() ?? [];
  return extractTerms(lastAttribute).variable[0];
}

function classifyOpenCalls(tokens: Token[]): Classification[] {
  const callIndexes = tokens.flatMap((token, index) => (token.text === 'open' ? [index] : []));
  return callIndexes.map((callIndex, index) => ({
    kind: 'open',
    terms: extractTerms(tokens.slice(callIndex + 1, callIndexes[index + 1])),
  }));
}

function hasFileArgument(tokens: Token[]): boolean {
  return tokens.some((token, index) => token.text === 'file' && tokens[index + 1]?.text === '=');
}
