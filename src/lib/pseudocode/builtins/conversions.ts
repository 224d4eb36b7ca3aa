import { throwRuntimeError } from '../errors';
import { convertToReal } from '../runtime/numbers';
import { convertToText, formatBriefly } from '../values/formatValue';
import type { BuiltinTable } from './Arguments';
import { roundArgument } from './numbers';

const DECIMAL_DIGIT = /\p{Nd}/u;
const INTEGER_TEXT = /^\d+$/;
const REAL_TEXT = /^(?:\d+(?:\.\d*)?|\.\d+)(?:e[+-]?\d+)?$/;

/** Unicode encodes the decimal digits of every script in consecutive runs from 0 to 9. */
function convertToAsciiDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let runStart = codePoint;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(runStart - 1))) runStart -= 1;
  return String((codePoint - runStart) % 10);
}

/** Python allows surrounding whitespace, any script's digits and an underscore between digits. */
function splitSign(text: string): { isNegative: boolean; magnitudeText: string } {
  const signedText = text
    .trim()
    .toLowerCase()
    .replace(/(?!\d)\p{Nd}/gu, convertToAsciiDigit)
    .replace(/(\d)_(?=\d)/g, '$1');
  return { isNegative: signedText.startsWith('-'), magnitudeText: signedText.replace(/^[+-]/, '') };
}

function parseInteger(text: string): bigint {
  const { isNegative, magnitudeText } = splitSign(text);
  if (!INTEGER_TEXT.test(magnitudeText)) {
    throwRuntimeError(`${formatBriefly(text)} is not a whole number.`);
  }
  return isNegative ? -BigInt(magnitudeText) : BigInt(magnitudeText);
}

function parseReal(text: string): number {
  const { isNegative, magnitudeText } = splitSign(text);
  const sign = isNegative ? -1 : 1;
  if (magnitudeText === 'inf' || magnitudeText === 'infinity') return sign * Infinity;
  if (magnitudeText === 'nan' || REAL_TEXT.test(magnitudeText)) return sign * Number(magnitudeText);
  return throwRuntimeError(`${formatBriefly(text)} is not a number.`);
}

export const CONVERSION_BUILTINS: BuiltinTable = {
  INT: {
    arity: 1,
    run: args =>
      typeof args.getValue(0) === 'string'
        ? parseInteger(args.getString(0))
        : roundArgument(args, Math.trunc),
  },
  REAL: {
    arity: 1,
    run: args =>
      typeof args.getValue(0) === 'string'
        ? parseReal(args.getString(0))
        : convertToReal(args.getNumber(0)),
  },
  IS_INTEGER: {
    arity: 1,
    run: args => ['bigint', 'boolean'].includes(typeof args.getValue(0)),
  },
  STRING: {
    arity: 1,
    run: (args, { budget }) => budget.countString(convertToText(args.getValue(0))),
  },
};
