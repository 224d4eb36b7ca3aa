import type { Token } from '@/lib/syntax/token';

function countOpenBrackets(tokens: readonly Token[]): number {
  const punctuation = tokens
    .filter(({ kind }) => kind === 'punctuation')
    .map(({ text }) => text)
    .join('');
  return punctuation.split(/[([{]/).length - punctuation.split(/[)\]}]/).length;
}

function removeIndentation(tokens: readonly Token[], width: number): Token[] {
  return tokens.map((token, tokenIndex) =>
    tokenIndex === 0 && token.kind === 'whitespace'
      ? { ...token, text: token.text.slice(width) }
      : token
  );
}

/** The unindented lines of the statement that starts at `lineNumber` and ends with its brackets. */
export function extractStatement(lines: readonly Token[][], lineNumber: number): Token[][] {
  const firstToken = lines[lineNumber - 1]?.[0];
  const indentationWidth = firstToken?.kind === 'whitespace' ? firstToken.text.length : 0;

  const statementLines: Token[][] = [];
  let openBracketCount = 0;
  for (const tokens of lines.slice(lineNumber - 1)) {
    statementLines.push(removeIndentation(tokens, indentationWidth));
    openBracketCount += countOpenBrackets(tokens);
    if (openBracketCount <= 0) break;
  }
  return statementLines;
}
