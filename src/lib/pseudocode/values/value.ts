import type { Scalar } from '../parser/ast';

export interface SequenceValue<Kind extends 'list' | 'tuple' | 'set'> {
  readonly kind: Kind;
  readonly id: number;
  readonly items: readonly Value[];
}

export type ListValue = SequenceValue<'list'>;
export type TupleValue = SequenceValue<'tuple'>;
export type SetValue = SequenceValue<'set'>;

export interface MapEntry {
  readonly key: Value;
  readonly value: Value;
}

export interface MapValue {
  readonly kind: 'map';
  readonly id: number;
  readonly entries: readonly MapEntry[];
}

/** A variable, an argument or a record's field. */
export interface NamedValue {
  readonly name: string;
  readonly value: Value;
}

export interface RecordValue {
  readonly kind: 'record';
  readonly id: number;
  readonly typeName: string;
  readonly fields: readonly NamedValue[];
}

/** `id` identifies an object at every step of a run. Objects can be shared and can form cycles. */
export type ObjectValue = ListValue | TupleValue | SetValue | MapValue | RecordValue;

export type Value = Scalar | ObjectValue;

export function isObjectValue<T extends Value | undefined>(
  value: T
): value is Extract<T, ObjectValue> {
  return typeof value === 'object' && value !== null;
}

export function hasKind<T extends Value | undefined, Kind extends ObjectValue['kind']>(
  value: T,
  kind: Kind
): value is Extract<T, { kind: Kind }> {
  return isObjectValue(value) && value.kind === kind;
}

/** As in Python, a Boolean counts as the number 0 or 1. */
export function isNumeric(value: Value): value is bigint | number | boolean {
  return typeof value === 'bigint' || typeof value === 'number' || typeof value === 'boolean';
}

export function isTruthy(value: Value): boolean {
  if (typeof value === 'number') return value !== 0;
  if (!isObjectValue(value)) return Boolean(value);
  if (value.kind === 'record') return true;
  return (value.kind === 'map' ? value.entries : value.items).length > 0;
}

/** The items, map values or field values that `object` holds. */
export function getChildValues(object: ObjectValue): readonly Value[] {
  if (object.kind === 'map') return object.entries.map(entry => entry.value);
  return object.kind === 'record' ? object.fields.map(field => field.value) : object.items;
}
