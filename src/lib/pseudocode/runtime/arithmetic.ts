import { throwRuntimeError } from '../errors';
import { checkLimit, LIMITS } from '../limits';
import type { ArithmeticOperator } from '../parser/ast';
import { describeValue, formatBriefly } from '../values/formatValue';
import { isNumeric } from '../values/value';
import type { Budget } from './Budget';
import type { Memory } from './Memory';
import {
  computeModulo,
  convertToNumber,
  convertToReal,
  divideFloor,
  divideToReal,
  type Numeric,
} from './numbers';
import type { RuntimeValue } from './objects';
import { computePower } from './power';
import { isListOrTuple } from './sequences';
import { getCharacters } from './strings';

type Operations<Operand> = Record<
  Exclude<ArithmeticOperator, '^'>,
  (left: Operand, right: Operand) => Numeric
>;

const INTEGER_OPERATIONS: Operations<bigint> = {
  '+': (left, right) => left + right,
  '-': (left, right) => left - right,
  '*': (left, right) => left * right,
  '/': divideToReal,
  DIV: divideFloor,
  MOD: computeModulo,
};

const REAL_OPERATIONS: Operations<number> = {
  '+': (left, right) => left + right,
  '-': (left, right) => left - right,
  '*': (left, right) => left * right,
  '/': (left, right) => left / right,
  // Derived from the exact remainder: 1 DIV 0.1 is 9.0, although 1 / 0.1 rounds to 10.0.
  DIV: (left, right) => {
    const remainder = left % right;
    const correction = remainder !== 0 && remainder < 0 !== right < 0 ? 1 : 0;
    const quotient = (left - remainder) / right - correction;
    if (quotient === 0) return 0 * (left / right);
    return Math.floor(quotient) + (quotient - Math.floor(quotient) > 0.5 ? 1 : 0);
  },
  MOD: (left, right) => {
    const remainder = left % right;
    if (remainder === 0) return 0 * Math.sign(right);
    return remainder < 0 === right < 0 ? remainder : remainder + right;
  },
};

function applyToNumbers(
  budget: Budget,
  operator: ArithmeticOperator,
  left: Numeric,
  right: Numeric
): Numeric {
  if (operator === '^') return computePower(budget, left, right);
  if (operator === '/' || operator === 'DIV' || operator === 'MOD') {
    if (Number(right) === 0) throwRuntimeError(`Can't divide ${formatBriefly(left)} by zero.`);
    // Dividing large integers is slow even when the result is small.
    if (typeof left === 'bigint') budget.countInteger(left);
    if (typeof right === 'bigint') budget.countInteger(right);
  }
  if (typeof left === 'number' || typeof right === 'number') {
    return REAL_OPERATIONS[operator](convertToReal(left), convertToReal(right));
  }
  const result = INTEGER_OPERATIONS[operator](left, right);
  return typeof result === 'bigint' ? budget.countInteger(result) : result;
}

function joinSequences(memory: Memory, left: RuntimeValue, right: RuntimeValue) {
  if (typeof left === 'string' && typeof right === 'string') {
    return memory.budget.countString(left + right);
  }
  if (!isListOrTuple(left) || !isListOrTuple(right) || left.kind !== right.kind) return undefined;
  return memory.createSequence(left.kind, left.items.concat(right.items));
}

function repeatSequence(memory: Memory, sequence: RuntimeValue, factor: RuntimeValue) {
  if (typeof factor !== 'bigint' && typeof factor !== 'boolean') return undefined;
  const count = Math.min(Math.max(0, Number(factor)), Number.MAX_SAFE_INTEGER);
  if (typeof sequence === 'string') {
    checkLimit(LIMITS.stringLength, getCharacters(memory.budget, sequence).length * count);
    return memory.budget.countString(sequence.repeat(count));
  }
  if (!isListOrTuple(sequence)) return undefined;
  const length = sequence.items.length * count;
  checkLimit(LIMITS.collectionLength, length);
  const items: RuntimeValue[] = [];
  while (items.length < length) {
    for (const item of sequence.items) items.push(item);
  }
  return memory.createSequence(sequence.kind, items);
}

export function applyArithmetic(
  memory: Memory,
  operator: ArithmeticOperator,
  left: RuntimeValue,
  right: RuntimeValue
): RuntimeValue {
  if (isNumeric(left) && isNumeric(right)) {
    return applyToNumbers(memory.budget, operator, convertToNumber(left), convertToNumber(right));
  }
  let result: RuntimeValue | undefined;
  if (operator === '+') result = joinSequences(memory, left, right);
  if (operator === '*') {
    result = repeatSequence(memory, left, right) ?? repeatSequence(memory, right, left);
  }
  return (
    result ??
    throwRuntimeError(
      `Can't use ${operator} on ${describeValue(left)} and ${describeValue(right)}.`
    )
  );
}

export function applySign(budget: Budget, sign: '+' | '-', operand: RuntimeValue): Numeric {
  if (!isNumeric(operand)) throwRuntimeError(`Can't use ${sign} on ${describeValue(operand)}.`);
  const number = convertToNumber(operand);
  if (sign === '+') return number;
  return typeof number === 'bigint' ? budget.countInteger(-number) : -number;
}
