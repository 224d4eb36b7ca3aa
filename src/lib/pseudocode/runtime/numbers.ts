import { throwRuntimeError } from '../errors';
import { describeValue } from '../values/formatValue';
import type { RuntimeValue } from './objects';

export type Numeric = bigint | number;

export interface Fraction {
  numerator: bigint;
  /** Positive. */
  denominator: bigint;
}

const SIGNIFICAND_BITS = 53;
const MIN_BINARY_EXPONENT = -1074;

export function convertToNumber(value: Numeric | boolean): Numeric {
  return typeof value === 'boolean' ? BigInt(value) : value;
}

export function requireFinite(real: number): number {
  return Number.isFinite(real) ? real : throwRuntimeError('This is too large for a real number.');
}

export function convertToReal(value: Numeric): number {
  const real = Number(value);
  if (typeof value === 'number' || Number.isSafeInteger(real)) return real;
  // Hermes 0.12 converts a bigint of more than 64 bits to a wrong number, but parses its digits well.
  return requireFinite(Number(value.toString()));
}

/** `subject` starts the error message: "An index". */
export function requireInteger(value: RuntimeValue, subject: string): bigint {
  if (typeof value === 'bigint') return value;
  if (typeof value === 'boolean') return BigInt(value);
  return throwRuntimeError(`${subject} must be an integer, not ${describeValue(value)}.`);
}

export function compareNumbers(left: Numeric, right: Numeric): number {
  if (left < right) return -1;
  if (left > right) return 1;
  return Number.isNaN(left) || Number.isNaN(right) ? NaN : 0;
}

export function getMagnitude(integer: bigint): bigint {
  return integer < 0n ? -integer : integer;
}

export function countBits(integer: bigint): number {
  const hexDigits = getMagnitude(integer).toString(16);
  return 4 * (hexDigits.length - 1) + (32 - Math.clz32(parseInt(hexDigits.charAt(0), 16)));
}

/** The remainder with the sign of `divisor`. */
export function computeModulo(dividend: bigint, divisor: bigint): bigint {
  const remainder = dividend % divisor;
  return remainder !== 0n && remainder < 0n !== divisor < 0n ? remainder + divisor : remainder;
}

export function divideFloor(dividend: bigint, divisor: bigint): bigint {
  return (dividend - computeModulo(dividend, divisor)) / divisor;
}

/** Babel can compile `**` to `Math.pow`, which rejects a bigint. */
export function raiseInteger(base: bigint, exponent: number): bigint {
  if (exponent === 0) return 1n;
  const root = raiseInteger(base, Math.floor(exponent / 2));
  return exponent % 2 === 0 ? root * root : root * root * base;
}

/** The exact value of a finite number. */
export function convertToFraction(value: Numeric): Fraction {
  let scaled = value;
  let shift = 0;
  for (; typeof scaled === 'number' && !Number.isInteger(scaled); shift += 1) scaled *= 2;
  return { numerator: BigInt(scaled), denominator: 1n << BigInt(shift) };
}

/** The nearest integer, or the even one of two. */
export function roundFraction({ numerator, denominator }: Fraction): bigint {
  const floor = divideFloor(numerator, denominator);
  const excess = 2n * (numerator - floor * denominator) - denominator;
  return excess > 0n || (excess === 0n && floor % 2n !== 0n) ? floor + 1n : floor;
}

/** The real nearest to the exact quotient. Converting large operands first would round twice. */
export function divideToReal(dividend: bigint, divisor: bigint): number {
  if (Number.isSafeInteger(Number(dividend)) && Number.isSafeInteger(Number(divisor))) {
    return Number(dividend) / Number(divisor);
  }
  const scaleDown = (exponent: number): Fraction => ({
    numerator: getMagnitude(dividend) << BigInt(Math.max(0, -exponent)),
    denominator: getMagnitude(divisor) << BigInt(Math.max(0, exponent)),
  });
  const bitDifference = countBits(dividend) - countBits(divisor);
  const aligned = scaleDown(bitDifference);
  const quotientBits = bitDifference + (aligned.numerator >= aligned.denominator ? 1 : 0);
  const exponent = Math.max(quotientBits - SIGNIFICAND_BITS, MIN_BINARY_EXPONENT);
  const magnitude = Number(roundFraction(scaleDown(exponent))) * Math.pow(2, exponent);
  return requireFinite(dividend < 0n === divisor < 0n ? magnitude : -magnitude);
}
