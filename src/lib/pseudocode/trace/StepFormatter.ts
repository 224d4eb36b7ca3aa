import type { Expression, Target } from '../parser/ast';
import { formatExpression } from '../parser/formatExpression';
import type { RuntimeValue } from '../runtime/objects';
import { formatBriefly, summarizeValue } from '../values/formatValue';
import { hasKind, isObjectValue } from '../values/value';
import { Snapshot } from './Snapshot';
import type { Step } from './step';

// A longer string or tuple reads better by its name.
const MAX_SUBSTITUTED_LENGTH = 20;

/** Writes a step's expressions with the values that they had in that step. */
export class StepFormatter {
  private readonly snapshot: Snapshot;

  constructor(
    private readonly step: Step,
    stepIndex: number
  ) {
    this.snapshot = new Snapshot(stepIndex);
  }

  formatValue(value: RuntimeValue): string {
    return summarizeValue(this.snapshot.getValue(value));
  }

  /** One value for each target: `6, 2` where a tuple was unpacked into two. */
  formatAssigned(assignment: { targets: readonly Target[]; value: RuntimeValue }): string {
    const value = this.snapshot.getValue(assignment.value);
    const isUnpacked = assignment.targets.length > 1 && isObjectValue(value) && 'items' in value;
    return (isUnpacked ? value.items : [value]).map(summarizeValue).join(', ');
  }

  /** Keeps the names and fills in the indexes: `items[i + 1]` gives `items[2]`. */
  formatReference(expression: Expression): string {
    if (expression.kind === 'field') {
      return `${this.formatReference(expression.object)}.${expression.name}`;
    }
    if (expression.kind !== 'index') return formatExpression(expression);
    return `${this.formatReference(expression.object)}[${this.formatResult(expression.index)}]`;
  }

  /** The expression's value, or its source if it was not evaluated. */
  formatResult(expression: Expression): string {
    const value = this.findValue(expression);
    return value === undefined ? formatExpression(expression) : this.formatValue(value);
  }

  /** Keeps the operators and fills in the operands: `n MOD 2 = 0` gives `7 MOD 2 = 0`. */
  formatCondition(condition: Expression): string {
    return formatExpression(condition, expression => this.substituteOperand(expression));
  }

  private substituteOperand(expression: Expression): string | undefined {
    // `-3 ^ 2` would misstate `x ^ 2`, so a power shows as its result.
    if (expression.kind === 'binary' && expression.operator !== '^') return undefined;
    if (expression.kind === 'logical') return undefined;
    const value = this.findValue(expression);
    if (value === undefined) return formatExpression(expression);
    // Booleans, NULL and collections keep their names: `node ≠ NULL` says more than `None ≠ None`.
    const isNamed =
      typeof value === 'boolean' || (typeof value === 'object' && !hasKind(value, 'tuple'));
    const text = isNamed ? undefined : formatBriefly(this.snapshot.getValue(value));
    if (text !== undefined && text.length <= MAX_SUBSTITUTED_LENGTH) return text;
    const isReference = expression.kind === 'index' || expression.kind === 'field';
    return isReference ? this.formatReference(expression) : undefined;
  }

  private findValue(expression: Expression): RuntimeValue | undefined {
    if (expression.kind === 'literal') return expression.value;
    return this.step.operands.find(operand => operand.expression === expression)?.value;
  }
}
