import { checkLimit, LIMITS } from '../limits';
import type { Expression, Scalar } from './ast';
import type { TokenStream } from './TokenStream';

const CONSTANTS = new Map<string, Scalar>([
  ['TRUE', true],
  ['FALSE', false],
  ['NULL', null],
  ['INFINITY', Infinity],
]);

const ESCAPED_CHARACTERS: Partial<Record<string, string>> = { n: '\n', r: '\r', t: '\t' };
const MATCHING_QUOTES = /^(?:"[^]*"|'[^]*'|[“”][^]*[“”"]|[‘’][^]*[‘’'])$/;

function decodeString(stream: TokenStream): string {
  const { text, lineNumber } = stream.peek();
  if (!MATCHING_QUOTES.test(text.replace(/\\./g, '_'))) {
    stream.throwError('This text needs a closing quote.');
  }
  const value = text
    .slice(1, -1)
    .replace(/\\([nrt\\"'“”‘’])/g, (_, letter: string) => ESCAPED_CHARACTERS[letter] ?? letter);
  checkLimit(LIMITS.stringLength, Array.from(value).length, lineNumber);
  return value;
}

function decodeNumber(stream: TokenStream): bigint | number {
  const { text, lineNumber } = stream.peek();
  if (/[.eE]/.test(text)) return Number(text);
  checkLimit(LIMITS.integerDigits, text.length, lineNumber);
  return BigInt(text);
}

function decodeScalar(stream: TokenStream): Scalar {
  const { kind, text } = stream.peek();
  if (kind === 'string') return decodeString(stream);
  if (kind === 'number') return decodeNumber(stream);
  const constant = CONSTANTS.get(text);
  return constant === undefined ? stream.throwExpected('a value') : constant;
}

export function parseScalar(stream: TokenStream): Expression {
  return { kind: 'literal', value: decodeScalar(stream), text: stream.advance().text };
}
