import { FILE_MODES, KEYWORDS } from '../../syntax/tokenizePseudocode';
import type { Expression, Statement } from './ast';
import {
  parseArguments,
  parseExpression,
  parseExpressionOrTuple,
  parsePostfix,
  parseTarget,
  requireTarget,
} from './parseExpression';
import { parseCommaSeparated } from './parseSequence';
import type { TokenStream } from './TokenStream';

const FILE_STATEMENT_KINDS = {
  READFILE: 'readFile',
  GETRECORD: 'getRecord',
  WRITEFILE: 'writeFile',
  PUTRECORD: 'putRecord',
  SEEK: 'seek',
} as const;

export function expectAssignmentArrow(stream: TokenStream): void {
  if (stream.isAt('=')) stream.throwError('Use ← or <- to give a variable a value.');
  if (!stream.accept('<-')) stream.expect('←');
}

/** A name followed by a word or a literal was meant as a keyword: `PRINT x`, `if x THEN`. */
function rejectUnknownKeyword(stream: TokenStream): void {
  const { text } = stream.peek();
  const nextKind = stream.peek(1).kind;
  if (nextKind === 'operator' || nextKind === 'punctuation') return;
  const keyword = text.toUpperCase();
  if (KEYWORDS.has(keyword)) stream.throwError(`Write ${keyword} in capital letters.`);
  if (nextKind !== 'lineEnd') stream.throwError(`“${text.slice(0, 30)}” is not a keyword.`);
}

function parseAssignmentOrCall(stream: TokenStream): Statement {
  rejectUnknownKeyword(stream);
  const { lineNumber } = stream.peek();
  const first = parsePostfix(stream);
  if (first.kind === 'call') return { kind: 'call', lineNumber, call: first };
  const targets = [requireTarget(stream, first)];
  while (stream.accept(',')) targets.push(parseTarget(stream));
  expectAssignmentArrow(stream);
  return { kind: 'assign', lineNumber, targets, value: parseExpressionOrTuple(stream) };
}

function parseFileAndComma(stream: TokenStream): Expression {
  const file = parseExpression(stream);
  stream.expect(',', 'a comma');
  return file;
}

/** Parses a statement that has no block, up to the end of its line. */
export function parseSimpleStatement(stream: TokenStream): Statement {
  if (stream.isAtName()) return parseAssignmentOrCall(stream);
  const { text, lineNumber } = stream.advance();
  switch (text) {
    case 'CALL': {
      const name = stream.expectName();
      return {
        kind: 'call',
        lineNumber,
        call: { kind: 'call', name, args: parseArguments(stream) },
      };
    }
    case 'SWAP': {
      const left = parseTarget(stream);
      stream.expect(',', 'a comma');
      return { kind: 'swap', lineNumber, left, right: parseTarget(stream) };
    }
    case 'RETURN': {
      const value = stream.isAtLineEnd() ? null : parseExpressionOrTuple(stream);
      return { kind: 'return', lineNumber, value };
    }
    case 'GLOBAL': {
      const names = parseCommaSeparated(stream, () => stream.expectName());
      return { kind: 'global', lineNumber, names };
    }
    case 'BREAK':
      return { kind: 'break', lineNumber };
    case 'CONTINUE':
      return { kind: 'continue', lineNumber };
    case 'RAISE':
      return { kind: 'raise', lineNumber, value: parseExpression(stream) };
    case 'INPUT':
      return { kind: 'input', lineNumber, target: parseTarget(stream) };
    case 'OUTPUT': {
      const values = stream.isAtLineEnd() ? [] : parseCommaSeparated(stream, parseExpression);
      return { kind: 'output', lineNumber, values };
    }
    case 'OPENFILE': {
      const file = parseExpression(stream);
      stream.expect('FOR');
      const mode = stream.acceptOneOf(FILE_MODES);
      if (!mode) return stream.throwExpected('READ, WRITE, APPEND or RANDOM');
      return { kind: 'openFile', lineNumber, file, mode };
    }
    case 'READFILE':
    case 'GETRECORD': {
      const file = parseFileAndComma(stream);
      return { kind: FILE_STATEMENT_KINDS[text], lineNumber, file, target: parseTarget(stream) };
    }
    case 'WRITEFILE':
    case 'PUTRECORD':
    case 'SEEK': {
      const file = parseFileAndComma(stream);
      return { kind: FILE_STATEMENT_KINDS[text], lineNumber, file, value: parseExpression(stream) };
    }
    case 'CLOSEFILE':
      return { kind: 'closeFile', lineNumber, file: parseExpression(stream) };
    default:
      return stream.throwError(`A line can't start with “${text.slice(0, 30)}” here.`, lineNumber);
  }
}
