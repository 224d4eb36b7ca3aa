import { ProgramError } from '../errors';
import type { Definition, Program, RecordDefinition, Statement } from './ast';
import { findInputs, type TopLevelStatement } from './findInputs';
import { parseBracketed } from './parseSequence';
import { acceptHeaderKeyword, expectBlockEnd, parseBlock, parseStatement } from './parseStatement';
import { TokenStream } from './TokenStream';
import { getChildBlocks } from './walk';

const DEFINITION_KEYWORDS = ['ALGORITHM', 'FUNCTION', 'PROCEDURE', 'RECORD'] as const;

function expectUniqueName(stream: TokenStream, usedNames: Set<string>): string {
  const name = stream.expectName();
  if (usedNames.has(name)) stream.throwError(`The name ${name} is used twice.`);
  usedNames.add(name);
  return name;
}

function parseParameters(stream: TokenStream): string[] {
  if (!stream.isAt('(')) return [];
  const usedNames = new Set<string>();
  return parseBracketed(stream, 'definition', ')', () => expectUniqueName(stream, usedNames));
}

function validateJumps(statements: Statement[], isInDefinition: boolean, isInLoop: boolean): void {
  for (const statement of statements) {
    const { kind, lineNumber } = statement;
    if (kind === 'return' && !isInDefinition) {
      const message = 'RETURN only works inside an algorithm, function or procedure.';
      throw new ProgramError('syntax', message, lineNumber);
    }
    if ((kind === 'break' || kind === 'continue') && !isInLoop) {
      const message = `${kind.toUpperCase()} only works inside a loop.`;
      throw new ProgramError('syntax', message, lineNumber);
    }
    const isLoop = kind === 'for' || kind === 'forEach' || kind === 'while' || kind === 'repeat';
    for (const block of getChildBlocks(statement)) {
      validateJumps(block, isInDefinition, isInLoop || isLoop);
    }
  }
}

/** Throws a ProgramError, with its line number, if `source` is outside the language. */
export function parseProgram(source: string): Program {
  const stream = new TokenStream(source);
  const definitions: Definition[] = [];
  const records: RecordDefinition[] = [];
  const topLevel: TopLevelStatement[] = [];
  const definedNames = new Set<string>();

  while (stream.peek().kind !== 'sourceEnd') {
    const opener = stream.peek();
    const keyword = stream.acceptOneOf(DEFINITION_KEYWORDS);
    if (!keyword) {
      const statement = parseStatement(stream);
      topLevel.push({ statement, lastLineNumber: stream.peek(-1).lineNumber });
      continue;
    }
    const name = expectUniqueName(stream, definedNames);
    const parameters = parseParameters(stream);
    if (keyword === 'RECORD') {
      records.push({ lineNumber: opener.lineNumber, name, fields: parameters });
    } else {
      acceptHeaderKeyword(stream, 'BEGIN');
      const body = parseBlock(stream);
      expectBlockEnd(stream, opener, 'END');
      validateJumps(body, true, false);
      definitions.push({ lineNumber: opener.lineNumber, keyword, name, parameters, body });
    }
    stream.expectLineEnd();
  }

  const statements = topLevel.map(({ statement }) => statement);
  validateJumps(statements, false, false);
  return { definitions, records, statements, inputs: findInputs(source, topLevel) };
}
