/** TRY catches only `runtime` errors. */
export type ErrorKind = 'syntax' | 'runtime' | 'limit';

/**
 * A fault in the learner's program; `message` is shown to the learner. It does not extend Error,
 * because a program can catch thousands of these and none needs a JavaScript stack trace.
 */
export class ProgramError {
  constructor(
    readonly kind: ErrorKind,
    readonly message: string,
    /** Undefined during execution, where the error belongs to the current line. */
    readonly lineNumber?: number
  ) {}
}

export function throwRuntimeError(message: string): never {
  throw new ProgramError('runtime', message);
}
