import { ProgramError } from './errors';

export interface Limit {
  maximum: number;
  /** Text for the learner, in which `#` stands for `maximum`. */
  message: string;
}

export const LIMITS = {
  steps: {
    maximum: 20_000,
    message: 'Stopped after # steps. Look for a loop that never ends, or try a smaller input.',
  },
  callDepth: {
    maximum: 200,
    message: 'Stopped at # calls deep. Look for a missing base case, or try a smaller input.',
  },
  collectionLength: { maximum: 10_000, message: 'A collection can hold at most # items.' },
  stringLength: { maximum: 10_000, message: 'A string can hold at most # characters.' },
  allocatedElements: {
    maximum: 1_000_000,
    message: 'Stopped after creating # items and characters. Try a smaller input.',
  },
  operations: {
    maximum: 5_000_000,
    message: 'Stopped after working through # values. Try a smaller input.',
  },
  integerDigits: { maximum: 1_000, message: 'An integer can have at most # digits.' },
  outputLength: { maximum: 100_000, message: 'Stopped at # characters of output.' },
  expressionDepth: { maximum: 100, message: 'An expression can be nested at most # deep.' },
  blockDepth: { maximum: 100, message: 'Blocks can be nested at most # deep.' },
  lineOperators: { maximum: 500, message: 'A line can have at most # operators.' },
  valueDepth: {
    maximum: 200,
    message: 'This value contains itself, or is nested more than # deep.',
  },
} satisfies Record<string, Limit>;

export function throwLimitError({ maximum, message }: Limit, lineNumber?: number): never {
  const groupedDigits = String(maximum).replace(/\B(?=(\d{3})+$)/g, ',');
  throw new ProgramError('limit', message.replace('#', groupedDigits), lineNumber);
}

export function checkLimit(limit: Limit, amount: number, lineNumber?: number): void {
  if (amount > limit.maximum) throwLimitError(limit, lineNumber);
}
