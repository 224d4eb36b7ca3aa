import { throwRuntimeError } from '../errors';
import { checkLimit, LIMITS } from '../limits';
import { formatBriefly } from '../values/formatValue';
import type { Budget } from './Budget';
import {
  convertToFraction,
  convertToReal,
  countBits,
  divideToReal,
  getMagnitude,
  raiseInteger,
  requireFinite,
  type Numeric,
} from './numbers';

const MAX_EXACT_POWER_BITS = 4096;

/** Refuses an integer of at least `bitCount` bits before it is computed. */
export function checkBitCount(bitCount: number): void {
  checkLimit(LIMITS.integerDigits, bitCount * Math.log10(2));
}

function computeIntegerPower(base: bigint, exponent: bigint): bigint {
  if (exponent === 0n) return 1n;
  if (getMagnitude(base) <= 1n) return exponent % 2n === 0n ? base * base : base;
  checkBitCount((countBits(base) - 1) * Number(exponent));
  return raiseInteger(base, Number(exponent));
}

// Math.pow can be off in the last digit (for 10 ^ -5 too), so the usual cases avoid it.
function computeFinitePower(budget: Budget, base: number, exponent: number): number {
  if (exponent === 0.5) return Math.sqrt(base);
  const { numerator, denominator } = convertToFraction(base);
  const factorCount = Math.abs(exponent);
  const bitCount = Math.max(countBits(numerator), countBits(denominator));
  budget.countBigArithmetic();
  budget.countScan(bitCount);
  if (!Number.isInteger(exponent) || bitCount * factorCount > MAX_EXACT_POWER_BITS) {
    return requireFinite(Math.pow(base, exponent));
  }
  budget.countScan(bitCount * factorCount);
  const [dividend, divisor] = exponent < 0 ? [denominator, numerator] : [numerator, denominator];
  return divideToReal(raiseInteger(dividend, factorCount), raiseInteger(divisor, factorCount));
}

function computeRealPower(budget: Budget, base: number, exponent: number): number {
  if (base === 1 || (base === -1 && Math.abs(exponent) === Infinity)) return 1;
  if (!Number.isFinite(base) || !Number.isFinite(exponent)) return Math.pow(base, exponent);
  if ((base === 0 && exponent < 0) || (base < 0 && !Number.isInteger(exponent))) {
    throwRuntimeError(
      `Can't raise ${formatBriefly(base)} to the power ${formatBriefly(exponent)}.`
    );
  }
  return base === 0 ? Math.pow(base, exponent) : computeFinitePower(budget, base, exponent);
}

export function computePower(budget: Budget, base: Numeric, exponent: Numeric): Numeric {
  if (typeof base === 'bigint' && typeof exponent === 'bigint' && exponent >= 0n) {
    return budget.countInteger(computeIntegerPower(base, exponent));
  }
  return computeRealPower(budget, convertToReal(base), convertToReal(exponent));
}
