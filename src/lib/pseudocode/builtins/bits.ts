import { countBits } from '../runtime/numbers';
import { checkBitCount } from '../runtime/power';
import type { Arguments, Builtin, BuiltinTable } from './Arguments';

function createBitwiseBuiltin(combine: (left: bigint, right: bigint) => bigint): Builtin {
  return {
    arity: 2,
    run: args => {
      const result = combine(args.getInteger(0), args.getInteger(1));
      return args.values.every(value => typeof value === 'boolean') ? result === 1n : result;
    },
  };
}

function getShiftCount(args: Arguments): bigint {
  const count = args.getInteger(1);
  return count >= 0n ? count : args.throwMismatch(1, 'a shift of 0 or more');
}

export const BIT_BUILTINS: BuiltinTable = {
  BIT_AND: createBitwiseBuiltin((left, right) => left & right),
  BIT_OR: createBitwiseBuiltin((left, right) => left | right),
  BIT_XOR: createBitwiseBuiltin((left, right) => left ^ right),
  BIT_NOT: { arity: 1, run: args => ~args.getInteger(0) },
  SHIFT_LEFT: {
    arity: 2,
    run: args => {
      const integer = args.getInteger(0);
      const count = getShiftCount(args);
      if (integer === 0n) return integer;
      checkBitCount(Number(count));
      return integer << count;
    },
  },
  SHIFT_RIGHT: {
    arity: 2,
    run: (args, { budget }) => {
      const integer = budget.countInteger(args.getInteger(0));
      return integer >> BigInt(Math.min(Number(getShiftCount(args)), countBits(integer)));
    },
  },
};
