import type { Expression, ExpressionOf } from '../parser/ast';
import { isTruthy } from '../values/value';
import { applyArithmetic, applySign } from './arithmetic';
import { callFunction, instantiateRecord } from './calls';
import { applyComparison } from './compare';
import type { Context } from './context';
import { readElement, readField } from './elements';
import { createSet, setMapValue } from './hashTables';
import type { RuntimeValue } from './objects';
import { readVariable } from './variables';

export function evaluateExpression(context: Context, expression: Expression): RuntimeValue {
  context.memory.budget.countOperations(1);
  if (expression.kind === 'literal') return expression.value;
  const value = computeValue(context, expression);
  context.recorder.recordOperand(expression, value);
  return value;
}

// A loop, because Hermes allows far less recursion through native functions such as `map`.
export function evaluateAll(context: Context, expressions: Expression[]): RuntimeValue[] {
  const values: RuntimeValue[] = [];
  for (const expression of expressions) values.push(evaluateExpression(context, expression));
  return values;
}

/** Evaluates the condition of an IF, ELSE IF, WHILE or UNTIL as one step. */
export function testCondition(
  context: Context,
  { lineNumber, condition }: { lineNumber: number; condition: Expression }
): boolean {
  context.recorder.beginLine(lineNumber);
  const outcome = isTruthy(evaluateExpression(context, condition));
  context.recorder.recordStep({ kind: 'condition', condition, outcome });
  return outcome;
}

function evaluateComparison(context: Context, comparison: ExpressionOf<'comparison'>): boolean {
  let left = evaluateExpression(context, comparison.left);
  for (const link of comparison.links) {
    const right = evaluateExpression(context, link.right);
    if (!applyComparison(context.memory, link.operator, left, right)) return false;
    left = right;
  }
  return true;
}

function evaluateMap(context: Context, { entries }: ExpressionOf<'map'>): RuntimeValue {
  const map = context.memory.createEmptyMap();
  for (const entry of entries) {
    const key = evaluateExpression(context, entry.key);
    setMapValue(context.memory, map, key, evaluateExpression(context, entry.value));
  }
  return map;
}

function computeValue(
  context: Context,
  node: Exclude<Expression, { kind: 'literal' }>
): RuntimeValue {
  const { memory } = context;
  switch (node.kind) {
    case 'variable':
      return readVariable(context, node.name);
    case 'index': {
      const container = evaluateExpression(context, node.object);
      return readElement(memory, container, evaluateExpression(context, node.index));
    }
    case 'binary': {
      const left = evaluateExpression(context, node.left);
      return applyArithmetic(memory, node.operator, left, evaluateExpression(context, node.right));
    }
    case 'comparison':
      return evaluateComparison(context, node);
    case 'call':
      return callFunction(context, node, evaluateAll(context, node.args));
    case 'field':
      return readField(memory, evaluateExpression(context, node.object), node.name);
    case 'logical': {
      const left = evaluateExpression(context, node.left);
      const isDecided = isTruthy(left) === (node.operator === 'OR');
      return isDecided ? left : evaluateExpression(context, node.right);
    }
    case 'unary': {
      const operand = evaluateExpression(context, node.operand);
      if (node.operator === 'NOT') return !isTruthy(operand);
      return applySign(memory.budget, node.operator, operand);
    }
    case 'list':
    case 'tuple':
      return memory.createSequence(node.kind, evaluateAll(context, node.elements));
    case 'set':
      return createSet(memory, evaluateAll(context, node.elements));
    case 'map':
      return evaluateMap(context, node);
    case 'new':
      return instantiateRecord(context, node.name, evaluateAll(context, node.args));
  }
}
