import { getBracketDepthChange, LINE_BREAK, type Token } from '../../syntax/token';

/** A statement's tokens, without whitespace and comments, however many lines it spans. */
export interface LogicalLine {
  lineNumber: number;
  indentation: number;
  tokens: Token[];
}

export function splitLogicalLines(tokens: Token[]): LogicalLine[] {
  const lines: LogicalLine[] = [];
  let currentLine: LogicalLine | undefined;
  let lineNumber = 1;
  let indentation = 0;
  let bracketDepth = 0;
  tokens.forEach((token, index) => {
    if (currentLine && token.text === ' ') return;
    if (token.kind === 'whitespace') {
      const segments = token.text.split(LINE_BREAK);
      const isContinued = bracketDepth > 0 || tokens[index - 1]?.text === '\\';
      if (segments.length > 1 && !isContinued) currentLine = undefined;
      lineNumber += segments.length - 1;
      indentation = segments.pop()?.length ?? 0;
    } else if (token.kind !== 'comment') {
      if (!currentLine) {
        currentLine = { lineNumber, indentation, tokens: [] };
        lines.push(currentLine);
      }
      currentLine.tokens.push(token);
      bracketDepth += getBracketDepthChange(token);
      if (token.kind === 'string') lineNumber += token.text.split(LINE_BREAK).length - 1;
    }
  });
  return lines;
}

/** Splits `tokens` at each of `separators` outside brackets. */
export function splitTokens(tokens: Token[], separators: readonly string[]): Token[][] {
  let currentGroup: Token[] = [];
  const groups = [currentGroup];
  let bracketDepth = 0;
  for (const token of tokens) {
    bracketDepth += getBracketDepthChange(token);
    if (bracketDepth === 0 && separators.includes(token.text)) {
      currentGroup = [];
      groups.push(currentGroup);
    } else {
      currentGroup.push(token);
    }
  }
  return groups;
}
