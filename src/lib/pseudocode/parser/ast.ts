import type { FILE_MODES } from '../../syntax/tokenizePseudocode';

/** An integer is a bigint and a real is a number. */
export type Scalar = bigint | number | string | boolean | null;

export type ArithmeticOperator = '+' | '-' | '*' | '/' | '^' | 'DIV' | 'MOD';
export type OrderOperator = '<' | '≤' | '>' | '≥';
export type ComparisonOperator = OrderOperator | '=' | '≠' | 'IN' | 'NOT IN';
export type FileMode = (typeof FILE_MODES)[number];

/** One operator of a comparison chain: `0 ≤ i < n` has two. */
export interface ComparisonLink {
  operator: ComparisonOperator;
  right: Expression;
}

export type Expression = { isParenthesized?: boolean } & (
  | { kind: 'literal'; value: Scalar; text: string }
  | { kind: 'variable'; name: string }
  | { kind: 'list' | 'tuple' | 'set'; elements: Expression[] }
  | { kind: 'map'; entries: { key: Expression; value: Expression }[] }
  | { kind: 'index'; object: Expression; index: Expression }
  | { kind: 'field'; object: Expression; name: string }
  | { kind: 'call'; name: string; args: Expression[] }
  | { kind: 'new'; name: string; args: Expression[] }
  | { kind: 'unary'; operator: '-' | '+' | 'NOT'; operand: Expression }
  | { kind: 'binary'; operator: ArithmeticOperator; left: Expression; right: Expression }
  | { kind: 'logical'; operator: 'AND' | 'OR'; left: Expression; right: Expression }
  | { kind: 'comparison'; left: Expression; links: ComparisonLink[] }
);

export type ExpressionOf<Kind extends Expression['kind']> = Expression & { kind: Kind };

/** An expression that can be assigned to. */
export type Target = ExpressionOf<'variable' | 'index' | 'field'>;

/** Line numbers start at 1. A statement that continues over several lines has its first. */
export interface Located {
  lineNumber: number;
}

/** A line that opens a block, with the statements under it. */
export interface Clause extends Located {
  body: Statement[];
}

/** IF or ELSE IF. */
export interface ConditionalClause extends Clause {
  condition: Expression;
}

export interface WhenClause extends Clause {
  values: Expression[];
}

export interface ExceptClause extends Clause {
  /** Receives the error's message in `EXCEPT name`. */
  target: Target | null;
}

export interface UntilClause extends Located {
  condition: Expression;
}

/** Several `targets` unpack one value. `a, b` after ← or RETURN is a tuple expression. */
export type Statement = Located &
  (
    | { kind: 'assign'; targets: Target[]; value: Expression }
    | { kind: 'swap'; left: Target; right: Target }
    | { kind: 'call'; call: ExpressionOf<'call'> }
    | { kind: 'return'; value: Expression | null }
    | { kind: 'global'; names: string[] }
    | { kind: 'if'; branches: ConditionalClause[]; elseClause: Clause | null }
    | { kind: 'case'; subject: Expression; branches: WhenClause[]; otherwiseClause: Clause | null }
    | {
        kind: 'for';
        target: ExpressionOf<'variable'>;
        start: Expression;
        end: Expression;
        step: Expression | null;
        body: Statement[];
      }
    | { kind: 'forEach'; targets: Target[]; iterable: Expression; body: Statement[] }
    | { kind: 'while'; condition: Expression; body: Statement[] }
    | { kind: 'repeat'; body: Statement[]; untilClause: UntilClause }
    | { kind: 'break' | 'continue' }
    | { kind: 'try'; body: Statement[]; exceptClause: ExceptClause }
    | { kind: 'raise'; value: Expression }
    | { kind: 'input'; target: Target }
    | { kind: 'output'; values: Expression[] }
    | { kind: 'openFile'; file: Expression; mode: FileMode }
    | { kind: 'readFile' | 'getRecord'; file: Expression; target: Target }
    | { kind: 'writeFile' | 'putRecord' | 'seek'; file: Expression; value: Expression }
    | { kind: 'closeFile'; file: Expression }
  );

export type StatementOf<Kind extends Statement['kind']> = Statement & { kind: Kind };
export type FileStatement = Extract<Statement, { file: Expression }>;

export interface Definition extends Clause {
  keyword: 'ALGORITHM' | 'FUNCTION' | 'PROCEDURE';
  name: string;
  parameters: string[];
}

export interface RecordDefinition extends Located {
  name: string;
  fields: string[];
}

/** One of the literal assignments that open the top level. */
export interface InputDeclaration {
  name: string;
  statement: StatementOf<'assign'>;
}

export interface Program {
  definitions: Definition[];
  records: RecordDefinition[];
  /** The top-level statements, including those of `inputs`. */
  statements: Statement[];
  inputs: InputDeclaration[];
}
