import { isObjectValue, type ElementAccess, type Value } from '@/lib/pseudocode';

/** An object's ID, or the text of a string, which has no identity. */
export type ContainerId = number | string;

/** One element of a container. An index is a bigint and a field name is a string. */
export interface ElementReference {
  containerId: ContainerId;
  key: Value;
}

export function getContainerId(value: Value | undefined): ContainerId | null {
  if (isObjectValue(value)) return value.id;
  return typeof value === 'string' ? value : null;
}

export function convertAccess(access: ElementAccess): ElementReference {
  const containerId = access.kind === 'character' ? access.text : access.objectId;
  if ('index' in access) return { containerId, key: BigInt(access.index) };
  return { containerId, key: access.kind === 'key' ? access.key : access.field };
}
