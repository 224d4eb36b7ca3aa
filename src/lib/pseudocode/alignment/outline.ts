import type { Terms } from './terms';

/** The statement kinds that both languages share. Only statements of one kind can be linked. */
export type OutlineKind =
  | 'definition'
  | 'record'
  | 'assignment'
  | 'call'
  | 'return'
  | 'global'
  | 'condition'
  | 'else'
  | 'match'
  | 'loop'
  | 'break'
  | 'continue'
  | 'try'
  | 'except'
  | 'raise'
  | 'input'
  | 'output'
  | 'open'
  | 'write'
  | 'seek'
  | 'close';

/**
 * A statement or clause, reduced to what can be compared across languages. A line that does
 * several things, such as `i = j = 0`, has one outline statement for each.
 */
export interface OutlineStatement {
  kind: OutlineKind;
  lineNumber: number;
  terms: Terms;
  /** What an assignment changes: `items` in `items[i] = 0`, `next` in `node.next = None`. */
  target?: string;
  /** The header of the enclosing block, within the scope. */
  parent?: OutlineStatement;
  /** The clause that an `else` follows. */
  previousClause?: OutlineStatement;
}

/** A definition or the top level, with its statements in source order. */
export interface Scope {
  /** Normalized; empty for the top level. */
  name: string;
  header?: OutlineStatement;
  statements: OutlineStatement[];
}

export interface StatementPair {
  algorithm: OutlineStatement;
  python: OutlineStatement;
  score: number;
}

export function listStatements(scopes: Scope[]): OutlineStatement[] {
  return scopes.flatMap(({ header, statements }) =>
    header ? [header, ...statements] : statements
  );
}
