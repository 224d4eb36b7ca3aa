import { getBracketDepthChange, LINE_BREAK, type TokenKind } from '../../syntax/token';
import { tokenizePseudocode } from '../../syntax/tokenizePseudocode';
import { ProgramError } from '../errors';
import { checkLimit, LIMITS } from '../limits';

export interface ParserToken {
  kind: TokenKind | 'lineEnd' | 'sourceEnd';
  text: string;
  lineNumber: number;
}

// `<-` is absent: whether it assigns or compares depends on its position.
const CANONICAL_OPERATORS: Partial<Record<string, string>> = {
  ':=': '←',
  '<=': '≤',
  '>=': '≥',
  '!=': '≠',
  '<>': '≠',
  '−': '-',
  // Word processors replace a hyphen between spaces with an en dash.
  '–': '-',
};

/** Drops comments and whitespace, and ends each logical line with one `lineEnd` token. */
function readParserTokens(source: string): ParserToken[] {
  const tokens: ParserToken[] = [];
  let lineNumber = 1;
  let bracketDepth = 0;
  let isLineEmpty = true;
  for (const token of tokenizePseudocode(`${source}\n`)) {
    const { kind, text } = token;
    if (kind === 'comment' || text === ' ') continue;
    if (kind === 'whitespace') {
      const lineBreakCount = text.split(LINE_BREAK).length - 1;
      if (lineBreakCount > 0 && bracketDepth === 0 && !isLineEmpty) {
        tokens.push({ kind: 'lineEnd', text: '', lineNumber });
        isLineEmpty = true;
      }
      lineNumber += lineBreakCount;
      continue;
    }
    bracketDepth += getBracketDepthChange(token);
    const canonicalText = kind === 'operator' ? (CANONICAL_OPERATORS[text] ?? text) : text;
    tokens.push({ kind, text: canonicalText, lineNumber });
    isLineEmpty = false;
  }
  return tokens;
}

/** The parser's cursor. It also enforces the limits that bound the depth of the syntax tree. */
export class TokenStream {
  private readonly tokens: ParserToken[];
  private readonly endToken: ParserToken;
  private readonly depths = { expressionDepth: -1, blockDepth: 0 };
  private lineOperatorCount = 0;
  private index = 0;

  constructor(source: string) {
    this.tokens = readParserTokens(source);
    const lineNumber = this.tokens[this.tokens.length - 1]?.lineNumber ?? 1;
    this.endToken = { kind: 'sourceEnd', text: '', lineNumber };
  }

  peek(offset = 0): ParserToken {
    return this.tokens[this.index + offset] ?? this.endToken;
  }

  advance(): ParserToken {
    const token = this.peek();
    this.index += 1;
    return token;
  }

  replaceText(text: string): void {
    this.peek().text = text;
  }

  isAt(text: string): boolean {
    return this.peek().text === text;
  }

  isAtLineEnd(): boolean {
    return this.isAt('');
  }

  isAtName(): boolean {
    const { kind } = this.peek();
    return kind === 'identifier' || kind === 'function';
  }

  accept(text: string): boolean {
    if (!this.isAt(text)) return false;
    this.index += 1;
    return true;
  }

  acceptOneOf<Text extends string>(texts: readonly Text[]): Text | undefined {
    const text = this.peek().text as Text;
    if (!texts.includes(text)) return undefined;
    this.index += 1;
    return text;
  }

  expect(text: string, description = text): void {
    if (!this.accept(text)) this.throwExpected(description);
  }

  expectName(): string {
    return this.isAtName() ? this.advance().text : this.throwExpected('a name');
  }

  expectLineEnd(): void {
    this.expect('', 'the end of the line');
    this.lineOperatorCount = 0;
  }

  parseNested<Node>(limitName: 'expressionDepth' | 'blockDepth', parse: () => Node): Node {
    this.depths[limitName] += 1;
    checkLimit(LIMITS[limitName], this.depths[limitName], this.peek().lineNumber);
    const node = parse();
    this.depths[limitName] -= 1;
    return node;
  }

  /** A chain such as `a + b + c` or `a.b.c` deepens the tree without nesting. */
  countOperator(): void {
    this.lineOperatorCount += 1;
    checkLimit(LIMITS.lineOperators, this.lineOperatorCount, this.peek().lineNumber);
  }

  throwExpected(description: string): never {
    const found = this.isAtLineEnd() ? 'the line ends' : `found “${this.peek().text.slice(0, 30)}”`;
    return this.throwError(`Expected ${description}, but ${found}.`);
  }

  throwError(message: string, lineNumber = this.peek().lineNumber): never {
    throw new ProgramError('syntax', message, lineNumber);
  }
}
