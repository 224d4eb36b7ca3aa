import { formatExpression, type Program } from '@/lib/pseudocode';

import { findIndexVariables, type IndexVariable } from './indexVariables';
import { flattenScope, getPath, listScopeSyntax, type ScopeSyntax } from './scopeSyntax';

export interface LoopSpan {
  isForEach: boolean;
  targetNames: string[];
  /** The variable that a FOR EACH loop iterates over. */
  iterablePath: string | null;
  firstLineNumber: number;
  lastLineNumber: number;
  referencedPaths: ReadonlySet<string | null>;
}

/** The variables of `SLICE(text, start, …) = pattern`. */
export interface SliceComparison {
  textPath: string;
  startPath: string;
  patternPath: string;
}

/** What a scope's source says about how its variables are used. */
export interface ScopeAnalysis {
  name: string;
  parameters: readonly string[];
  referencedNames: ReadonlySet<string>;
  calledNames: readonly string[];
  indexVariables: readonly IndexVariable[];
  /** Variables that are sliced, looped over, or subscripted with more than a literal. */
  traversedPaths: ReadonlySet<string>;
  /** The index of the root, 0 or 1, for each list that is used as a binary heap. */
  heapRootIndexes: ReadonlyMap<string, number>;
  loops: readonly LoopSpan[];
  sliceComparisons: readonly SliceComparison[];
}

const CHILD_INDEX = /^2 \* (\w+)(?: \+ ([12]))?$/;

function findHeapRootIndexes({ expressions }: ScopeSyntax, indexVariables: IndexVariable[]) {
  const rootIndexes = new Map<string, number>();
  for (const expression of expressions) {
    if (expression.kind === 'call' && expression.name.startsWith('HEAP_')) {
      rootIndexes.set(getPath(expression.args[0]) ?? '', 0);
    }
    const match = expression.kind === 'binary' && CHILD_INDEX.exec(formatExpression(expression));
    if (!match) continue;
    const [, parentName, offset] = match;
    for (const { name, containerPath } of indexVariables) {
      if (name !== parentName || !offset) continue;
      rootIndexes.set(containerPath, offset === '2' ? 0 : (rootIndexes.get(containerPath) ?? 1));
    }
  }
  return rootIndexes;
}

function listTraversedPaths({ statements, expressions }: ScopeSyntax): string[] {
  const containers = [
    ...statements.map(statement => (statement.kind === 'forEach' ? statement.iterable : undefined)),
    ...expressions.map(expression => {
      if (expression.kind === 'call' && expression.name === 'SLICE') return expression.args[0];
      return expression.kind === 'index' && expression.index.kind !== 'literal'
        ? expression.object
        : undefined;
    }),
  ];
  return containers.flatMap(container => getPath(container) ?? []);
}

function listLoops({ name, statements }: ScopeSyntax): LoopSpan[] {
  return statements.flatMap(loop => {
    if (loop.kind !== 'for' && loop.kind !== 'forEach') return [];
    const targets = loop.kind === 'for' ? [loop.target] : loop.targets;
    const body = flattenScope(name, [], loop.body);
    return {
      isForEach: loop.kind === 'forEach',
      targetNames: targets.flatMap(target => getPath(target) ?? []),
      iterablePath: loop.kind === 'forEach' ? getPath(loop.iterable) : null,
      firstLineNumber: loop.lineNumber,
      lastLineNumber: body.statements.at(-1)?.lineNumber ?? loop.lineNumber,
      referencedPaths: new Set(body.expressions.map(getPath)),
    };
  });
}

function listSliceComparisons({ expressions }: ScopeSyntax): SliceComparison[] {
  return expressions.flatMap(expression => {
    if (expression.kind !== 'comparison') return [];
    const { left, links } = expression;
    if (left.kind !== 'call' || left.name !== 'SLICE') return [];
    const [textPath, startPath] = left.args.map(getPath);
    const patternPath = getPath(links[0]?.right);
    return textPath && startPath && patternPath ? { textPath, startPath, patternPath } : [];
  });
}

/** The analysis of each scope, by scope name. */
export function analyzeScopes(program: Program): Map<string, ScopeAnalysis> {
  const scopes = listScopeSyntax(program);
  const indexVariablesByScope = findIndexVariables(scopes);
  return new Map(
    scopes.map(scope => {
      const { name, parameters, expressions } = scope;
      const indexVariables = indexVariablesByScope.get(name) ?? [];
      const listNames = (kind: 'variable' | 'call') =>
        expressions.flatMap(expression => (expression.kind === kind ? expression.name : []));
      const analysis = {
        name,
        parameters,
        referencedNames: new Set(listNames('variable')),
        calledNames: listNames('call'),
        indexVariables,
        traversedPaths: new Set(listTraversedPaths(scope)),
        heapRootIndexes: findHeapRootIndexes(scope, indexVariables),
        loops: listLoops(scope),
        sliceComparisons: listSliceComparisons(scope),
      };
      return [name, analysis];
    })
  );
}
