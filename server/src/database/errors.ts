import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

export class DatabaseUnavailableError extends Error {}

/** Drizzle's wrapper quotes the whole statement and its parameters; the reason is in its cause. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

/** Returns a one-line reason. A network error is reduced to its code, such as ECONNREFUSED. */
export function describeDatabaseError(error: unknown): string {
  const cause = unwrapQueryError(error);
  if (cause instanceof pg.DatabaseError) return cause.message;
  if (!(cause instanceof Error)) return String(cause);
  return 'code' in cause ? String(cause.code) : cause.message;
}
