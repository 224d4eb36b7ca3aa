import * as v from 'valibot';

/** An ISO 8601 timestamp that `Date.parse` accepts. */
export const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check(timestamp => !Number.isNaN(Date.parse(timestamp)))
);
