import * as v from 'valibot';

const FORMAT_VERSION = 1;

const envelopeSchema = v.object({ formatVersion: v.literal(FORMAT_VERSION), value: v.unknown() });

export function serializeStoredValue(value: object): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, value });
}

/** Returns null if `text` is null, is not JSON, has an unknown format version or fails `schema`. */
export function parseStoredValue<Value extends object>(
  schema: v.GenericSchema<unknown, Value>,
  text: string | null
): Value | null {
  if (text === null) return null;
  try {
    return v.parse(schema, v.parse(envelopeSchema, JSON.parse(text)).value);
  } catch {
    return null;
  }
}
