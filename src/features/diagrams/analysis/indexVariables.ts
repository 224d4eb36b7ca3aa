import type { Expression } from '@/lib/pseudocode';

import { getPath, type ScopeSyntax } from './scopeSyntax';

/** 0 for `items[i]` and for the row of `grid[i][j]`; 1 for the column. */
export type Axis = 0 | 1;

export interface IndexVariable {
  name: string;
  containerPath: string;
  axis: Axis;
  /** True for the end of a SLICE, which lies one past the last item. */
  isExclusive?: boolean;
}

/** Variables that bound an index but hold a quantity, not a position. */
const QUANTITY_NAME =
  /^[nm]$|(^|_)(size|count|length|gap|width|height|capacity|amount|limit|base|rows|columns|cols)$/;

/** The variable of `i`, `i + 1` or `i - 1`. */
function getOffsetVariable(expression: Expression | undefined): string | null {
  if (expression?.kind !== 'binary') return getPath(expression);
  const { operator, left, right } = expression;
  return (operator === '+' || operator === '-') && right.kind === 'literal' ? getPath(left) : null;
}

/** The variable of `i + 1`, or the `start` of `start + offset`. */
function getBaseVariable(expression: Expression): string | null {
  const isSum = expression.kind === 'binary' && expression.operator === '+';
  return getOffsetVariable(isSum ? expression.left : expression);
}

/** `low` and `high` of `(low + high) DIV 2`; otherwise the expression itself. */
function splitMidpoint(expression: Expression): Expression[] {
  if (expression.kind !== 'binary' || expression.operator !== 'DIV') return [expression];
  const sum = expression.left;
  return sum.kind === 'binary' && sum.operator === '+' ? [sum.left, sum.right] : [];
}

function listDirectIndexes(expression: Expression): IndexVariable[] {
  const createIndex = (container: Expression | undefined, index: Expression, axis: Axis) => {
    const containerPath = getPath(container);
    const name = getBaseVariable(index);
    return containerPath && name && !QUANTITY_NAME.test(name)
      ? [{ name, containerPath, axis }]
      : [];
  };
  if (expression.kind === 'call' && expression.name === 'SLICE') {
    const [container, ...bounds] = expression.args;
    return bounds.flatMap((bound, position) =>
      createIndex(container, bound, 0).map(index => ({ ...index, isExclusive: position === 1 }))
    );
  }
  if (expression.kind !== 'index') return [];
  const { object, index } = expression;
  return object.kind === 'index'
    ? createIndex(object.object, index, 1)
    : createIndex(object, index, 0);
}

/** Variables that receive an element of a container. They are data, even beside an index. */
function listElementPaths({ statements }: ScopeSyntax): (string | null)[] {
  return statements.flatMap(statement => {
    const readsElement =
      statement.kind === 'forEach' ||
      (statement.kind === 'assign' && statement.value.kind === 'index');
    return readsElement ? statement.targets.map(getPath) : [];
  });
}

/** Pairs of variables in which the second is an index if the first is. */
function listRelatedPairs(scope: ScopeSyntax): [string, string][] {
  const pairs: [string, string][] = [];
  const elementPaths = listElementPaths(scope);
  const addPair = (first: Expression | undefined, second: Expression | undefined) => {
    const firstName = getOffsetVariable(first);
    const secondName = getOffsetVariable(second);
    if (firstName && secondName) pairs.push([firstName, secondName]);
  };
  const addComparedPair = (first: Expression, second: Expression) => {
    if ([first, second].some(operand => elementPaths.includes(getOffsetVariable(operand)))) return;
    addPair(first, second);
    addPair(second, first);
  };
  const addAssignedPair = (target: Expression | undefined, source: Expression) => {
    addPair(source, target);
    // In `index ← rank - 1`, `rank` counts from 1 and would point at the wrong element.
    if (source.kind !== 'binary') addPair(target, source);
  };
  for (const statement of scope.statements) {
    if (statement.kind === 'for') {
      addComparedPair(statement.target, statement.start);
      addComparedPair(statement.target, statement.end);
    } else if (statement.kind === 'assign') {
      const { targets, value } = statement;
      const elements = value.kind === 'tuple' ? value.elements : [value];
      elements.forEach((element, index) =>
        splitMidpoint(element).forEach(source => addAssignedPair(targets[index], source))
      );
    }
  }
  for (const expression of scope.expressions) {
    if (expression.kind !== 'comparison') continue;
    const [link] = expression.links;
    if (link && !link.operator.endsWith('IN')) addComparedPair(expression.left, link.right);
  }
  return pairs;
}

/** The caller's variables that `scope` passes to `callee` as a container and an index of it. */
function listPassedIndexes(
  scope: ScopeSyntax,
  callee: ScopeSyntax,
  calleeIndexes: IndexVariable[]
): IndexVariable[] {
  return scope.expressions.flatMap(call => {
    if (call.kind !== 'call' || call.name !== callee.name) return [];
    const getArgument = (parameter: string) => call.args[callee.parameters.indexOf(parameter)];
    return calleeIndexes.flatMap(index => {
      const containerPath = getPath(getArgument(index.containerPath));
      const name = getOffsetVariable(getArgument(index.name));
      return containerPath && name && !QUANTITY_NAME.test(name)
        ? [{ name, containerPath, axis: index.axis }]
        : [];
    });
  });
}

/** Appends the `candidates` that `indexes` lacks, and returns whether there were any. */
function addIndexes(indexes: IndexVariable[], candidates: IndexVariable[]): boolean {
  const initialLength = indexes.length;
  for (const candidate of candidates) {
    const isKnown = indexes.some(
      ({ name, containerPath, axis }) =>
        name === candidate.name &&
        containerPath === candidate.containerPath &&
        axis === candidate.axis
    );
    if (!isKnown) indexes.push(candidate);
  }
  return indexes.length > initialLength;
}

/** For each scope name, the variables that hold an index or key of a container. */
export function findIndexVariables(scopes: ScopeSyntax[]): Map<string, IndexVariable[]> {
  const entries = scopes.map(scope => {
    const indexes: IndexVariable[] = [];
    addIndexes(indexes, scope.expressions.flatMap(listDirectIndexes));
    // A variable that subscripts one container does not become a pointer into another.
    const pairs = listRelatedPairs(scope).filter(
      ([, name]) => !QUANTITY_NAME.test(name) && !indexes.some(index => index.name === name)
    );
    return { scope, indexes, pairs };
  });

  let hasChanged = true;
  while (hasChanged) {
    hasChanged = false;
    for (const { scope, indexes, pairs } of entries) {
      const related = pairs.flatMap(([knownName, name]) =>
        indexes.filter(index => index.name === knownName).map(index => ({ ...index, name }))
      );
      const passed = entries.flatMap(callee =>
        listPassedIndexes(scope, callee.scope, callee.indexes)
      );
      if (addIndexes(indexes, [...related, ...passed])) hasChanged = true;
    }
  }
  return new Map(entries.map(({ scope, indexes }) => [scope.name, indexes]));
}
