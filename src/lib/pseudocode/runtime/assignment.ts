import type { Target } from '../parser/ast';
import type { Context } from './context';
import { readElement, readField, writeElement, writeField } from './elements';
import { evaluateExpression } from './evaluate';
import type { RuntimeValue } from './objects';
import { unpackValue } from './sequences';
import { readVariable, writeVariable } from './variables';

/** A target whose object and index have been evaluated. */
type Reference =
  | { kind: 'variable'; name: string }
  | { kind: 'index'; object: RuntimeValue; key: RuntimeValue }
  | { kind: 'field'; object: RuntimeValue; name: string };

function resolveTarget(context: Context, target: Target): Reference {
  if (target.kind === 'variable') return target;
  const object = evaluateExpression(context, target.object);
  if (target.kind === 'field') return { kind: 'field', object, name: target.name };
  return { kind: 'index', object, key: evaluateExpression(context, target.index) };
}

function readReference(context: Context, reference: Reference): RuntimeValue {
  switch (reference.kind) {
    case 'variable':
      return readVariable(context, reference.name);
    case 'index':
      return readElement(context.memory, reference.object, reference.key);
    case 'field':
      return readField(context.memory, reference.object, reference.name);
  }
}

function writeReference(context: Context, reference: Reference, value: RuntimeValue): void {
  switch (reference.kind) {
    case 'variable':
      return writeVariable(context, reference.name, value);
    case 'index':
      return writeElement(context.memory, reference.object, reference.key, value);
    case 'field':
      return writeField(context.memory, reference.object, reference.name, value);
  }
}

/** Several targets unpack `value`, and are resolved and assigned from left to right. */
export function assignTargets(
  context: Context,
  targets: readonly Target[],
  value: RuntimeValue
): void {
  const values =
    targets.length === 1 ? [value] : unpackValue(context.memory, value, targets.length);
  let index = 0;
  for (const target of targets) {
    writeReference(context, resolveTarget(context, target), values[index++] ?? null);
  }
}

export function swapTargets(context: Context, leftTarget: Target, rightTarget: Target): void {
  const left = resolveTarget(context, leftTarget);
  const right = resolveTarget(context, rightTarget);
  const leftValue = readReference(context, left);
  writeReference(context, left, readReference(context, right));
  writeReference(context, right, leftValue);
}
