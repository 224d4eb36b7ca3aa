import { checkLimit, LIMITS } from '../limits';
import type { Memory } from '../runtime/Memory';
import type { RuntimeList } from '../runtime/objects';
import type { Arguments, Builtin, BuiltinTable } from './Arguments';

const MAX_CODE_POINT = 0x10ffff;

function createTransformBuiltin(transform: (text: string) => string): Builtin {
  return { arity: 1, run: (args, { budget }) => budget.countString(transform(args.getString(0))) };
}

function createPatternBuiltin(pattern: RegExp): Builtin {
  return { arity: 1, run: args => pattern.test(args.getString(0)) };
}

function splitText(args: Arguments, memory: Memory): RuntimeList {
  const text = args.getString(0);
  memory.budget.countAllocation(text.length);
  if (!args.hasValue(1)) return memory.createList(text.split(/\s+/).filter(word => word !== ''));
  const separator = args.getString(1);
  if (separator === '') args.throwMismatch(1, 'a separator of at least one character');
  return memory.createList(text.split(separator));
}

function joinItems(args: Arguments, { budget }: Memory): string {
  const items = args.getItems(0);
  const separator = args.getString(1);
  let codeUnitCount = -separator.length;
  for (const item of items) {
    if (typeof item !== 'string') return args.throwMismatch(0, 'only strings');
    codeUnitCount += separator.length + item.length;
  }
  // Refuses a huge result before building it. A character is at most two code units.
  checkLimit(LIMITS.stringLength, codeUnitCount / 2);
  return budget.countString(items.join(separator));
}

export const STRING_BUILTINS: BuiltinTable = {
  UPPER: createTransformBuiltin(text => text.toUpperCase()),
  LOWER: createTransformBuiltin(text => text.toLowerCase()),
  STRIP: createTransformBuiltin(text => text.trim()),
  IS_DIGIT: createPatternBuiltin(/^\p{Nd}+$/u),
  IS_ALPHA: createPatternBuiltin(/^\p{L}+$/u),
  IS_ALNUM: createPatternBuiltin(/^[\p{L}\p{N}]+$/u),
  SPLIT: { arity: 1, maxArity: 2, run: splitText },
  JOIN: { arity: 2, run: joinItems },
  ORD: {
    arity: 1,
    run: args => {
      const text = args.getString(0);
      const codePoint = text.codePointAt(0) ?? 0;
      const isOneCharacter = text === String.fromCodePoint(codePoint);
      return isOneCharacter ? BigInt(codePoint) : args.throwMismatch(0, 'one character');
    },
  },
  CHR: {
    arity: 1,
    run: args => {
      const codePoint = Number(args.getInteger(0));
      if (codePoint >= 0 && codePoint <= MAX_CODE_POINT) return String.fromCodePoint(codePoint);
      return args.throwMismatch(0, `a character code from 0 to ${MAX_CODE_POINT}`);
    },
  },
};
