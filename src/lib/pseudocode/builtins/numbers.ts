import { LIMITS } from '../limits';
import type { Memory } from '../runtime/Memory';
import {
  convertToFraction,
  convertToNumber,
  convertToReal,
  divideToReal,
  getMagnitude,
  raiseInteger,
  roundFraction,
  type Numeric,
} from '../runtime/numbers';
import { isNumeric } from '../values/value';
import type { Arguments, BuiltinTable } from './Arguments';

// No number has a digit further than this from the decimal point that rounding could change.
const MAX_ROUNDING_DIGITS = LIMITS.integerDigits.maximum + 1;

/** The first argument as an integer; `round` applies if it is a real. */
export function roundArgument(args: Arguments, round: (real: number) => number): bigint {
  const value = args.getNumber(0);
  if (typeof value === 'bigint') return value;
  return Number.isFinite(value) ? BigInt(round(value)) : args.throwMismatch(0, 'a finite number');
}

function roundHalfToEven(real: number): number {
  return Math.abs(real % 1) === 0.5 ? 2 * Math.round(real / 2) : Math.round(real);
}

/** Rounds the exact binary value, so that ROUND(2.675, 2) is 2.67, as in Python. */
function roundToDigits(args: Arguments, { budget }: Memory): Numeric {
  const value = args.getNumber(0);
  const digitCount = Number(args.getInteger(1));
  if (typeof value === 'number' && !Number.isFinite(value)) return value;
  const exponent = Math.min(Math.abs(digitCount), MAX_ROUNDING_DIGITS);
  budget.countBigArithmetic();
  budget.countOperations(exponent);
  const power = raiseInteger(10n, exponent);
  const [multiplier, divisor] = digitCount < 0 ? [1n, power] : [power, 1n];
  const { numerator, denominator } = convertToFraction(value);
  const rounded = roundFraction({
    numerator: numerator * multiplier,
    denominator: denominator * divisor,
  });
  if (typeof value === 'bigint') return (rounded * divisor) / multiplier;
  return rounded === 0n ? 0 * value : divideToReal(rounded * divisor, multiplier);
}

/** Neumaier's compensated summation, which Python's `sum` has used since 3.12. */
function sumReals(reals: number[]): number {
  let total = 0;
  let compensation = 0;
  for (const real of reals) {
    const next = total + real;
    compensation += Math.abs(total) >= Math.abs(real) ? total - next + real : real - next + total;
    total = next;
  }
  return Number.isFinite(compensation) ? total + compensation : total;
}

function sumItems(args: Arguments, { budget }: Memory): Numeric {
  let integerTotal = 0n;
  // The items from the first real onwards; the integers before it add up exactly.
  const reals: number[] = [];
  for (const item of args.getItems(0)) {
    if (!isNumeric(item)) return args.throwMismatch(0, 'only numbers');
    const number = convertToNumber(item);
    if (reals.length > 0) reals.push(convertToReal(number));
    else if (typeof number === 'number') reals.push(convertToReal(integerTotal) + number);
    else integerTotal = budget.countInteger(integerTotal + number);
  }
  return reals.length > 0 ? sumReals(reals) : integerTotal;
}

export const NUMBER_BUILTINS: BuiltinTable = {
  SUM: { arity: 1, run: sumItems },
  ABS: {
    arity: 1,
    run: args => {
      const value = args.getNumber(0);
      return typeof value === 'bigint' ? getMagnitude(value) : Math.abs(value);
    },
  },
  ROUND: {
    arity: 1,
    maxArity: 2,
    run: (args, memory) =>
      args.hasValue(1) ? roundToDigits(args, memory) : roundArgument(args, roundHalfToEven),
  },
  FLOOR: { arity: 1, run: args => roundArgument(args, Math.floor) },
  CEILING: { arity: 1, run: args => roundArgument(args, Math.ceil) },
  SQRT: {
    arity: 1,
    run: args => {
      const real = convertToReal(args.getNumber(0));
      return real < 0 ? args.throwMismatch(0, '0 or more') : Math.sqrt(real);
    },
  },
};
