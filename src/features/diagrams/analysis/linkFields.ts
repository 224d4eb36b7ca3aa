import { hasKind, type NamedValue, type RecordValue, type Value } from '@/lib/pseudocode';

const TREE_FIELD = /^(left|right|children)(_child)?$/;
const CHAIN_FIELD = /^(next|previous|prev)(_node)?$/;

export function isTreeField({ name, value }: NamedValue): boolean {
  return typeof value === 'object' && TREE_FIELD.test(name);
}

/** A `next` that holds an index instead of a record or NULL is data, not a link. */
export function isChainField({ name, value }: NamedValue): boolean {
  return (value === null || hasKind(value, 'record')) && CHAIN_FIELD.test(name);
}

export function isTreeNode(record: RecordValue): boolean {
  return record.fields.some(isTreeField);
}

export function isChainNode(record: RecordValue): boolean {
  return record.fields.some(isChainField) && !isTreeNode(record);
}

export function isLinkedRecord(value: Value): boolean {
  return hasKind(value, 'record') && (isTreeNode(value) || isChainNode(value));
}

export function listDataFields(record: RecordValue): NamedValue[] {
  return record.fields.filter(field => !isTreeField(field) && !isChainField(field));
}
