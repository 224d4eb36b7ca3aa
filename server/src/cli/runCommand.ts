import { unwrapQueryError } from '../database/errors.js';

/** Runs a command's body. A failure prints its message, without a stack trace, and exits with 1. */
export async function runCommand(body: () => Promise<void>): Promise<void> {
  try {
    await body();
  } catch (error) {
    const cause = unwrapQueryError(error);
    console.error(cause instanceof Error ? cause.message : cause);
    process.exitCode = 1;
  }
}
