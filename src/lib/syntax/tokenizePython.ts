import { findLineEnd, findStringEnd, isStringPrefix } from './pythonStrings';
import type { Token, TokenKind } from './token';

const KEYWORDS = new Set(
  `False None True and as assert async await break class continue def del elif else except finally
  for from global if import in is lambda nonlocal not or pass raise return try while with
  yield`.split(/\s+/)
);

const NUMBER = /0x[\da-f_]+|0[ob][\d_]+|(?:\d[\d_]*\.?|\.\d)[\d_]*(?:e[+-]?\d[\d_]*)?j?/iy;
const OPERATOR = /->|(?:\*\*|\/\/|<<|>>|.)=?/y;
// What follows `match` or `case` in a statement header: an expression, then a colon.
const SOFT_KEYWORD_TAIL = /[ \t]+(?!(?:and|for|if|in|is|or)\b|-=)[\w"'([{-].*:/y;

const ASCII_KINDS = Array.from({ length: 128 }, (_, code): TokenKind => {
  const character = String.fromCharCode(code);
  if (/\s/.test(character)) return 'whitespace';
  if (/\d/.test(character)) return 'number';
  if (/\w/.test(character)) return 'identifier';
  if (/["']/.test(character)) return 'string';
  if (/[-+*/%@&|^~<>=!]/.test(character)) return 'operator';
  return character === '#' ? 'comment' : 'punctuation';
});

/**
 * Splits any text into tokens in linear time. An f-string or t-string is one token, replacement
 * fields included. Names that are called or defined have the kind `function`.
 */
export function tokenizePython(source: string): Token[] {
  const tokens: Token[] = [];
  let index = 0;
  while (index < source.length) {
    const token = readToken(source, index, tokens);
    tokens.push(token);
    index += token.text.length;
  }
  return tokens;
}

function readToken(source: string, startIndex: number, previousTokens: Token[]): Token {
  const kind = getTokenKind(source, startIndex);
  if (kind === 'identifier') return readName(source, startIndex, previousTokens);
  return { kind, text: source.slice(startIndex, findTokenEnd(source, startIndex, kind)) };
}

/** Characters outside ASCII count as letters. Returns undefined past the end of `source`. */
function getCharacterKind(source: string, index: number): TokenKind | undefined {
  if (index >= source.length) return undefined;
  return ASCII_KINDS[source.charCodeAt(index)] ?? 'identifier';
}

function getTokenKind(source: string, index: number): TokenKind {
  const kind = getCharacterKind(source, index) ?? 'punctuation';
  if (kind !== 'punctuation') return kind;
  if (source[index] === '.' && getCharacterKind(source, index + 1) === 'number') return 'number';
  return source[index] === ':' && source[index + 1] === '=' ? 'operator' : kind;
}

function findTokenEnd(source: string, startIndex: number, kind: TokenKind): number {
  let index = startIndex + 1;
  switch (kind) {
    case 'whitespace':
      while (getCharacterKind(source, index) === 'whitespace') index++;
      return index;
    case 'string':
      return findStringEnd(source, startIndex);
    case 'comment':
      return findLineEnd(source, startIndex);
    case 'number':
      return findMatchEnd(NUMBER, source, startIndex) ?? index;
    case 'operator':
      return findMatchEnd(OPERATOR, source, startIndex) ?? index;
    default:
      return index;
  }
}

function findMatchEnd(stickyPattern: RegExp, source: string, index: number): number | undefined {
  stickyPattern.lastIndex = index;
  return stickyPattern.test(source) ? stickyPattern.lastIndex : undefined;
}

function readName(source: string, startIndex: number, previousTokens: Token[]): Token {
  let endIndex = startIndex;
  let nextKind: TokenKind | undefined;
  do {
    nextKind = getCharacterKind(source, ++endIndex);
  } while (nextKind === 'identifier' || nextKind === 'number');
  const text = source.slice(startIndex, endIndex);

  if (nextKind === 'string' && isStringPrefix(text)) {
    return { kind: 'string', text: source.slice(startIndex, findStringEnd(source, endIndex)) };
  }
  const isSoftKeyword =
    (text === 'match' || text === 'case') &&
    isAtLineStart(previousTokens) &&
    findMatchEnd(SOFT_KEYWORD_TAIL, source, endIndex) !== undefined;
  if (isSoftKeyword || KEYWORDS.has(text)) return { kind: 'keyword', text };

  const isFunction = source[endIndex] === '(' || endsWithDefinitionKeyword(previousTokens);
  return { kind: isFunction ? 'function' : 'identifier', text };
}

function isAtLineStart(previousTokens: Token[]): boolean {
  const token = previousTokens[previousTokens.length - 1];
  if (token === undefined) return true;
  return token.kind === 'whitespace' && (previousTokens.length === 1 || /[\r\n]/.test(token.text));
}

function endsWithDefinitionKeyword(tokens: Token[]): boolean {
  if (tokens.length < 2) return false;
  // The last token is the whitespace after the keyword.
  const token = tokens[tokens.length - 2];
  return token?.kind === 'keyword' && (token.text === 'def' || token.text === 'class');
}
