const STRING_PREFIX = /^(?:[rubft]|r[bft]|[bft]r)$/i;
const INTERPOLATION_PREFIX = /(?:^|\W)(?:r?[ft]|[ft]r)$/i;
const MAX_PREFIX_LENGTH = 2;

// Contexts inside an f-string or t-string. The context of literal text is its closing delimiter.
const REPLACEMENT_FIELD = 'field';
const BRACKETS = 'brackets';
const FORMAT_SPEC = '}';

export function isStringPrefix(name: string): boolean {
  return STRING_PREFIX.test(name);
}

export function findLineEnd(source: string, startIndex: number): number {
  let index = startIndex;
  while (index < source.length && !isLineBreak(source.charAt(index))) index++;
  return index;
}

/**
 * Returns the index after the string literal that opens at `quoteIndex`. An unclosed literal ends
 * with its line or, if triple-quoted, with `source`.
 */
export function findStringEnd(source: string, quoteIndex: number): number {
  // Replacement fields nest to any depth, so an explicit stack is used instead of recursion.
  const contexts: string[] = [];
  let index = enterString(source, quoteIndex, contexts);
  while (index < source.length) {
    const context = contexts[contexts.length - 1];
    if (context === undefined) return index;
    index =
      context === REPLACEMENT_FIELD || context === BRACKETS
        ? advanceInExpression(source, index, contexts)
        : advanceInText(source, index, context, contexts);
  }
  return source.length;
}

function isLineBreak(character: string): boolean {
  return character === '\n' || character === '\r';
}

/** Skips a plain string whole. For an interpolated one, pushes its context and skips the quote. */
function enterString(source: string, quoteIndex: number, contexts: string[]): number {
  const quote = source.charAt(quoteIndex);
  const isTripleQuoted = source[quoteIndex + 1] === quote && source[quoteIndex + 2] === quote;
  const delimiter = isTripleQuoted ? quote.repeat(3) : quote;
  let index = quoteIndex + delimiter.length;

  if (INTERPOLATION_PREFIX.test(source.substring(quoteIndex - MAX_PREFIX_LENGTH - 1, quoteIndex))) {
    contexts.push(delimiter);
    return index;
  }
  while (index < source.length) {
    const character = source.charAt(index);
    if (character === quote && source.startsWith(delimiter, index)) return index + delimiter.length;
    if (!isTripleQuoted && isLineBreak(character)) return index;
    index = character === '\\' ? skipEscape(source, index) : index + 1;
  }
  return index;
}

function skipEscape(source: string, backslashIndex: number): number {
  // A backslash does not stop a brace from opening a replacement field.
  if (source[backslashIndex + 1] === '{') return backslashIndex + 1;
  return backslashIndex + (source.startsWith('\r\n', backslashIndex + 1) ? 3 : 2);
}

function advanceInText(source: string, index: number, delimiter: string, contexts: string[]) {
  const character = source.charAt(index);
  if (character === '\\') return skipEscape(source, index);
  if (source.startsWith(delimiter, index)) {
    contexts.pop();
    return index + delimiter.length;
  }
  if (delimiter.length === 1 && isLineBreak(character)) {
    contexts.length = 0;
    return index;
  }
  if (character === '{') {
    if (delimiter !== FORMAT_SPEC && source[index + 1] === '{') return index + 2;
    contexts.push(REPLACEMENT_FIELD);
  }
  return index + 1;
}

function advanceInExpression(source: string, index: number, contexts: string[]): number {
  const character = source.charAt(index);
  if (character === '"' || character === "'") return enterString(source, index, contexts);
  if (character === '#') return findLineEnd(source, index);

  if ('([{'.includes(character)) {
    contexts.push(BRACKETS);
  } else if (')]}'.includes(character)) {
    contexts.pop();
  } else if (character === ':' && contexts[contexts.length - 1] === REPLACEMENT_FIELD) {
    contexts[contexts.length - 1] = FORMAT_SPEC;
  }
  return index + 1;
}
