import { throwRuntimeError } from '../errors';
import { convertToReal } from '../runtime/numbers';
import { convertToText, formatBriefly } from '../values/formatValue';
import type { BuiltinTable } from './Arguments';
import { roundArgument } from './numbers';

const INTEGER_TEXT = /^\d+$/;
const REAL_TEXT = /^(?:\d+(?:\.\d*)?|\.\d+)(?:e[+-]?\d+)?$/;

/** Python allows surrounding whitespace, and an underscore between two digits. */
function splitSign(text: string): { isNegative: boolean; magnitudeText: string } {
  const signedText = text
    .trim()
    .toLowerCase()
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
