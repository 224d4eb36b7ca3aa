import type { Clause, ConditionalClause, Statement, WhenClause } from './ast';
import { parseExpression, parseTarget } from './parseExpression';
import { parseCommaSeparated } from './parseSequence';
import { expectAssignmentArrow, parseSimpleStatement } from './parseSimpleStatement';
import type { ParserToken, TokenStream } from './TokenStream';

/** `opener` is the statement's first keyword, already consumed. */
type BlockStatementParser = (stream: TokenStream, opener: ParserToken) => Statement;

const BLOCK_TERMINATOR = /^(?:END.*|ELSE|WHEN|OTHERWISE|NEXT|UNTIL|EXCEPT)$/;

function isAtBlockEnd(stream: TokenStream): boolean {
  const { kind, text } = stream.peek();
  return kind === 'sourceEnd' || (kind === 'keyword' && BLOCK_TERMINATOR.test(text));
}

/** Parses the end of a header line and the statements under it. */
export function parseBlock(stream: TokenStream): Statement[] {
  stream.expectLineEnd();
  return stream.parseNested('blockDepth', () => {
    const body: Statement[] = [];
    while (!isAtBlockEnd(stream)) body.push(parseStatement(stream));
    return body;
  });
}

function throwUnclosedBlock(stream: TokenStream, opener: ParserToken, keyword: string): never {
  const { kind, text, lineNumber } = stream.peek();
  const position = kind === 'keyword' ? ` before the ${text} on line ${lineNumber}` : '';
  return stream.throwError(
    `This ${opener.text} needs an ${keyword}${position}.`,
    opener.lineNumber
  );
}

/** For an IF, accepts `ENDIF`, `END IF` or a bare `END`. `spelling` is the one that errors name. */
export function expectBlockEnd(
  stream: TokenStream,
  opener: ParserToken,
  spelling = `END${opener.text}`
): void {
  if (stream.accept(`END${opener.text}`)) return;
  const closesOtherBlock = stream.peek(1).kind === 'keyword' && stream.peek(1).text !== opener.text;
  if (closesOtherBlock || !stream.accept('END')) throwUnclosedBlock(stream, opener, spelling);
  stream.accept(opener.text);
}

/** Accepts `keyword` at the end of this line or alone on the next. */
export function acceptHeaderKeyword(stream: TokenStream, keyword: string): boolean {
  if (stream.isAtLineEnd() && stream.peek(1).text === keyword) stream.advance();
  return stream.accept(keyword);
}

function parseOptionalClause(stream: TokenStream, keyword: string): Clause | null {
  const { lineNumber } = stream.peek();
  return stream.accept(keyword) ? { lineNumber, body: parseBlock(stream) } : null;
}

function parseThenBlock(stream: TokenStream): Statement[] {
  if (!acceptHeaderKeyword(stream, 'THEN')) stream.throwExpected('THEN');
  return parseBlock(stream);
}

function parseDoBlock(stream: TokenStream): Statement[] {
  acceptHeaderKeyword(stream, 'DO');
  return parseBlock(stream);
}

function parseConditionalClause(stream: TokenStream, lineNumber: number): ConditionalClause {
  return { lineNumber, condition: parseExpression(stream), body: parseThenBlock(stream) };
}

const parseIf: BlockStatementParser = (stream, opener) => {
  const branches = [parseConditionalClause(stream, opener.lineNumber)];
  while (stream.peek(1).text === 'IF' && stream.accept('ELSE')) {
    branches.push(parseConditionalClause(stream, stream.advance().lineNumber));
  }
  const elseClause = parseOptionalClause(stream, 'ELSE');
  expectBlockEnd(stream, opener);
  return { kind: 'if', lineNumber: opener.lineNumber, branches, elseClause };
};

const parseCase: BlockStatementParser = (stream, opener) => {
  stream.expect('OF');
  const subject = parseExpression(stream);
  stream.expectLineEnd();
  const branches: WhenClause[] = [];
  do {
    const { lineNumber } = stream.peek();
    stream.expect('WHEN');
    const values = parseCommaSeparated(stream, parseExpression);
    branches.push({ lineNumber, values, body: parseThenBlock(stream) });
  } while (stream.isAt('WHEN'));
  const otherwiseClause = parseOptionalClause(stream, 'OTHERWISE');
  expectBlockEnd(stream, opener);
  return { kind: 'case', lineNumber: opener.lineNumber, subject, branches, otherwiseClause };
};

function parseForBody(stream: TokenStream, opener: ParserToken, variableName: string): Statement[] {
  const body = parseDoBlock(stream);
  if (!stream.accept('NEXT')) expectBlockEnd(stream, opener);
  else if (!stream.isAtLineEnd()) stream.expect(variableName, `NEXT ${variableName}`);
  return body;
}

const parseForEach: BlockStatementParser = (stream, opener) => {
  const variableName = stream.peek().text;
  const targets = parseCommaSeparated(stream, parseTarget);
  stream.expect('IN');
  const iterable = parseExpression(stream);
  const body = parseForBody(stream, opener, variableName);
  return { kind: 'forEach', lineNumber: opener.lineNumber, targets, iterable, body };
};

const parseFor: BlockStatementParser = (stream, opener) => {
  if (stream.accept('EACH')) return parseForEach(stream, opener);
  const target = { kind: 'variable', name: stream.expectName() } as const;
  expectAssignmentArrow(stream);
  const start = parseExpression(stream);
  stream.expect('TO');
  const end = parseExpression(stream);
  const step = stream.accept('STEP') ? parseExpression(stream) : null;
  const body = parseForBody(stream, opener, target.name);
  return { kind: 'for', lineNumber: opener.lineNumber, target, start, end, step, body };
};

const parseWhile: BlockStatementParser = (stream, opener) => {
  const condition = parseExpression(stream);
  const body = parseDoBlock(stream);
  expectBlockEnd(stream, opener);
  return { kind: 'while', lineNumber: opener.lineNumber, condition, body };
};

const parseRepeat: BlockStatementParser = (stream, opener) => {
  const body = parseBlock(stream);
  const { lineNumber } = stream.peek();
  if (!stream.accept('UNTIL')) throwUnclosedBlock(stream, opener, 'UNTIL');
  const untilClause = { lineNumber, condition: parseExpression(stream) };
  return { kind: 'repeat', lineNumber: opener.lineNumber, body, untilClause };
};

const parseTry: BlockStatementParser = (stream, opener) => {
  const body = parseBlock(stream);
  const { lineNumber } = stream.peek();
  if (!stream.accept('EXCEPT')) throwUnclosedBlock(stream, opener, 'EXCEPT');
  const target = stream.isAtLineEnd() ? null : parseTarget(stream);
  const exceptClause = { lineNumber, target, body: parseBlock(stream) };
  expectBlockEnd(stream, opener);
  return { kind: 'try', lineNumber: opener.lineNumber, body, exceptClause };
};

const BLOCK_STATEMENT_PARSERS = new Map([
  ['IF', parseIf],
  ['CASE', parseCase],
  ['FOR', parseFor],
  ['WHILE', parseWhile],
  ['REPEAT', parseRepeat],
  ['TRY', parseTry],
]);

export function parseStatement(stream: TokenStream): Statement {
  const parse = BLOCK_STATEMENT_PARSERS.get(stream.peek().text);
  const statement = parse ? parse(stream, stream.advance()) : parseSimpleStatement(stream);
  stream.expectLineEnd();
  return statement;
}
