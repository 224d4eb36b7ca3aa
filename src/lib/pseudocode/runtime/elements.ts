import { throwRuntimeError } from '../errors';
import { describeValue, formatBriefly } from '../values/formatValue';
import { hasKind, isObjectValue } from '../values/value';
import { createSet, getMapValue, setMapValue } from './hashTables';
import type { Memory } from './Memory';
import type { RuntimeRecord, RuntimeValue } from './objects';
import { isListOrTuple, requireIndex, setListItem } from './sequences';
import { getCharacters } from './strings';

export function readElement(
  memory: Memory,
  container: RuntimeValue,
  key: RuntimeValue
): RuntimeValue {
  const isString = typeof container === 'string';
  if (isString || isListOrTuple(container)) {
    const items = isString ? getCharacters(memory.budget, container) : container.items;
    const index = requireIndex(key, items.length, isString ? 'string' : container.kind);
    memory.recorder.recordAccess('read', container, index);
    return items[index] ?? null;
  }
  if (!hasKind(container, 'map')) {
    throwRuntimeError(`Can't look up [${formatBriefly(key)}] in ${describeValue(container)}.`);
  }
  const value = getMapValue(memory, container, key);
  if (value === undefined) throwRuntimeError(`This map has no key ${formatBriefly(key)}.`);
  return value;
}

export function writeElement(
  memory: Memory,
  container: RuntimeValue,
  key: RuntimeValue,
  value: RuntimeValue
): void {
  if (hasKind(container, 'list')) {
    setListItem(memory, container, requireIndex(key, container.items.length, 'list'), value);
  } else if (hasKind(container, 'map')) {
    setMapValue(memory, container, key, value);
    memory.recorder.recordAccess('write', container, key);
  } else {
    throwRuntimeError(`Can't change an item of ${describeValue(container)}.`);
  }
}

function locateField(record: RuntimeValue, name: string): { record: RuntimeRecord; index: number } {
  if (!hasKind(record, 'record')) {
    throwRuntimeError(`Can't use .${name} on ${describeValue(record)}, which is not a record.`);
  }
  const index = record.fields.findIndex(field => field.name === name);
  if (index < 0) throwRuntimeError(`${record.typeName} has no field called ${name}.`);
  return { record, index };
}

export function readField(memory: Memory, object: RuntimeValue, name: string): RuntimeValue {
  const { record, index } = locateField(object, name);
  memory.recorder.recordAccess('read', record, name);
  return record.fields[index]?.value ?? null;
}

export function writeField(
  memory: Memory,
  object: RuntimeValue,
  name: string,
  value: RuntimeValue
): void {
  const { record, index } = locateField(object, name);
  record.store.setItem(index, { name, value });
  memory.recorder.recordAccess('write', record, name);
}

/** A shallow copy. */
export function copyValue(memory: Memory, value: RuntimeValue): RuntimeValue {
  if (!isObjectValue(value) || value.kind === 'tuple') return value;
  if (value.kind === 'list') return memory.createList(value.items.slice());
  if (value.kind === 'set') return createSet(memory, value.items);
  if (value.kind === 'record') return memory.createRecord(value.typeName, value.fields.slice());
  const map = memory.createEmptyMap();
  for (const entry of value.entries) setMapValue(memory, map, entry.key, entry.value);
  return map;
}
