import { checkLimit, LIMITS, throwLimitError } from '../limits';

const SMALL_INTEGER_MAX = 1n << 64n;
const SMALL_INTEGER_MIN = -SMALL_INTEGER_MAX;
const INTEGER_MAX = BigInt('9'.repeat(LIMITS.integerDigits.maximum));
const INTEGER_MIN = -INTEGER_MAX;

// Costs are relative to one operation, which is one evaluated expression or one visited value.
const BIG_ARITHMETIC_COST = 50;
const SCANNED_ELEMENT_COST = 1 / 16;

/** Bounds a run's time and memory. The step limit cannot, because one step can do a lot. */
export class Budget {
  private operationCount = 0;
  private elementCount = 0;

  countOperations(count: number): void {
    this.operationCount += count;
    if (this.operationCount > LIMITS.operations.maximum) throwLimitError(LIMITS.operations);
  }

  /** Counts a pass that the JavaScript engine makes over a string or an array. */
  countScan(length: number): void {
    this.countOperations(Math.ceil(length * SCANNED_ELEMENT_COST));
  }

  countBigArithmetic(): void {
    this.countOperations(BIG_ARITHMETIC_COST);
  }

  countAllocation(elementCount: number): void {
    this.elementCount += elementCount;
    checkLimit(LIMITS.allocatedElements, this.elementCount);
  }

  /** Every computed integer passes through here. */
  countInteger(integer: bigint): bigint {
    if (integer <= SMALL_INTEGER_MAX && integer >= SMALL_INTEGER_MIN) return integer;
    if (integer > INTEGER_MAX || integer < INTEGER_MIN) throwLimitError(LIMITS.integerDigits);
    this.countBigArithmetic();
    return integer;
  }

  /** Every computed string passes through here. */
  countString(text: string): string {
    if (text.length > LIMITS.stringLength.maximum) {
      checkLimit(LIMITS.stringLength, Array.from(text).length);
    }
    this.countAllocation(text.length);
    return text;
  }
}
