import { getBracketDepthChange, type Token } from './token';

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
  let bracketDepth = 0;
  for (const tokens of lines.slice(lineNumber - 1)) {
    statementLines.push(removeIndentation(tokens, indentationWidth));
    for (const token of tokens) bracketDepth += getBracketDepthChange(token);
    if (bracketDepth <= 0) break;
  }
  return statementLines;
}
