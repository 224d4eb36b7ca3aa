import type { Token } from '../../syntax/token';
import { splitTokens } from './logicalLines';
import type { OutlineKind, OutlineStatement } from './outline';
import { extractTerms } from './terms';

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

const KINDS_BY_FUNCTION = new Map<string, OutlineKind>([
  ['print', 'output'],
  ['write', 'write'],
  ['writerow', 'write'],
  ['seek', 'seek'],
  ['close', 'close'],
]);

const ASSIGNMENT_OPERATOR = /^(?:[-+*/%&|^]|\*\*|\/\/|<<|>>)?=$/;

/** Lists what a statement or block header does; empty if pseudocode has no such statement. */
export function classifyStatement(tokens: Token[]): Classification[] {
  const terms = extractTerms(tokens);
  const keyword = tokens[0]?.kind === 'keyword' ? tokens[0].text : undefined;
  if (keyword === 'case' && tokens.length === 2 && tokens[1]?.text === '_') {
    return [{ kind: 'else', terms }];
  }
  const keywordKind = keyword && KINDS_BY_KEYWORD.get(keyword);
  if (keywordKind) return [{ kind: keywordKind, terms }];
  if (terms.function.includes('open')) return classifyOpenCalls(tokens);
  if (keyword) return [];

  const assignments = classifyAssignments(
    splitTokens(tokens, ASSIGNMENT_OPERATOR).slice(0, -1),
    tokens
  );
  if (terms.function.includes('input')) {
    const isConverted = terms.function.length > 1;
    return [{ kind: 'input', terms: { ...terms, text: [] } }, ...(isConverted ? assignments : [])];
  }
  const [functionName, ...argumentFunctions] = terms.function;
  if (assignments.length > 0 || functionName === undefined) return assignments;
  const kind = KINDS_BY_FUNCTION.get(functionName);
  if (!kind) return [{ kind: 'call', terms }];
  const argumentTerms = { ...terms, function: argumentFunctions };
  return [{ kind: hasFileArgument(tokens) ? 'write' : kind, terms: argumentTerms }];
}

/** A `for` header also assigns its targets, which pseudocode may do in the loop's first lines. */
export function classifyLoopTargets(tokens: Token[]): Classification[] {
  if (tokens[0]?.text !== 'for') return [];
  return classifyAssignments(splitTokens(tokens, /^in$/).slice(0, 1), tokens);
}

function classifyAssignments(targetLists: Token[][], tokens: Token[]): Classification[] {
  const terms = extractTerms(tokens);
  const targets = targetLists
    .flatMap(targetList => splitTokens(targetList, /^,$/))
    .flatMap(targetTokens => getTargetName(targetTokens) ?? []);
  return Array.from(new Set(targets), target => ({ kind: 'assignment', terms, target }));
}

function getTargetName(targetTokens: Token[]): string | undefined {
  const [unannotatedTokens = []] = splitTokens(targetTokens, /^:$/);
  const lastAttribute = splitTokens(unannotatedTokens, /^\.$/).pop() ?? [];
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
