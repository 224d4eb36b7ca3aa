import { tokenizePseudocode } from '../../syntax/tokenizePseudocode';
import type { Clause, Expression, Located, Program, Statement } from '../parser/ast';
import { getStatementTargets } from '../parser/walk';
import { splitLogicalLines } from './logicalLines';
import type { OutlineKind, OutlineStatement, Scope } from './outline';
import { extractTerms, normalizeName, type Terms } from './terms';

const FILE_STATEMENT_KINDS = {
  openFile: 'open',
  writeFile: 'write',
  putRecord: 'write',
  closeFile: 'close',
} as const;

/** `program` is the result of parsing `source`. */
export function outlineAlgorithm(source: string, program: Program): Scope[] {
  const { definitions, records, statements } = program;
  const outliner = new AlgorithmOutliner(source);
  return [
    { name: '', statements: outliner.outlineBlock(statements) },
    ...records.map(record => ({
      name: normalizeName(record.name),
      header: outliner.outlineLine('record', record),
      statements: [],
    })),
    ...definitions.map(definition => ({
      name: normalizeName(definition.name),
      header: outliner.outlineLine('definition', definition),
      statements: outliner.outlineBlock(definition.body),
    })),
  ];
}

function getTargetName(target: Expression): string {
  if (target.kind === 'index') return getTargetName(target.object);
  return 'name' in target ? normalizeName(target.name) : '';
}

/** Python reads through a file object, so the file's name is left out. */
function getReadTerms(target: Expression): Terms {
  return { ...extractTerms([]), variable: [getTargetName(target), 'file'] };
}

class AlgorithmOutliner {
  private readonly termsByLineNumber = new Map<number, Terms>();

  constructor(source: string) {
    for (const { lineNumber, tokens } of splitLogicalLines(tokenizePseudocode(source))) {
      this.termsByLineNumber.set(lineNumber, extractTerms(tokens));
    }
  }

  outlineLine(kind: OutlineKind, line: Located, parent?: OutlineStatement): OutlineStatement {
    const terms = this.termsByLineNumber.get(line.lineNumber) ?? extractTerms([]);
    return { kind, lineNumber: line.lineNumber, terms, parent };
  }

  outlineBlock(statements: Statement[], parent?: OutlineStatement): OutlineStatement[] {
    return statements.flatMap(statement => this.outlineStatement(statement, parent));
  }

  private outlineClause(header: OutlineStatement, { body }: Clause): OutlineStatement[] {
    return [header, ...this.outlineBlock(body, header)];
  }

  private outlineBranches(
    branches: Clause[],
    elseClause: Clause | null,
    parent?: OutlineStatement
  ) {
    let previousClause: OutlineStatement | undefined;
    const statements = branches.flatMap(branch => {
      previousClause = this.outlineLine('condition', branch, parent);
      return this.outlineClause(previousClause, branch);
    });
    if (!elseClause) return statements;
    const elseHeader = { ...this.outlineLine('else', elseClause, parent), previousClause };
    return [...statements, ...this.outlineClause(elseHeader, elseClause)];
  }

  private outlineStatement(statement: Statement, parent?: OutlineStatement): OutlineStatement[] {
    const outlineAs = (kind: OutlineKind) => this.outlineLine(kind, statement, parent);
    switch (statement.kind) {
      case 'assign':
      case 'swap': {
        const targets = new Set(getStatementTargets(statement).map(getTargetName));
        return Array.from(targets, target => ({ ...outlineAs('assignment'), target }));
      }
      case 'readFile':
      case 'getRecord': {
        const terms = getReadTerms(statement.target);
        return [{ ...outlineAs('assignment'), terms, target: getTargetName(statement.target) }];
      }
      case 'if':
        return this.outlineBranches(statement.branches, statement.elseClause, parent);
      case 'case': {
        const header = outlineAs('match');
        const { branches, otherwiseClause } = statement;
        return [header, ...this.outlineBranches(branches, otherwiseClause, header)];
      }
      case 'for':
      case 'forEach':
      case 'while': {
        const header = outlineAs('loop');
        const [firstStatement] = statement.body;
        // `WHILE NOT EOF(…)` and its READFILE together are Python's `for line in file`.
        if (header.terms.function.includes('eof') && firstStatement?.kind === 'readFile') {
          header.terms = getReadTerms(firstStatement.target);
        }
        return this.outlineClause(header, statement);
      }
      case 'repeat': {
        // Python has no REPEAT; it is `while True` ending in `if …: break`.
        const header = { ...outlineAs('loop'), terms: { ...extractTerms([]), constant: ['True'] } };
        const untilClause = this.outlineLine('condition', statement.untilClause, header);
        return [...this.outlineClause(header, statement), untilClause];
      }
      case 'try': {
        const { exceptClause } = statement;
        return [
          ...this.outlineClause(outlineAs('try'), statement),
          ...this.outlineClause(this.outlineLine('except', exceptClause, parent), exceptClause),
        ];
      }
      case 'openFile':
      case 'writeFile':
      case 'putRecord':
      case 'closeFile':
        return [outlineAs(FILE_STATEMENT_KINDS[statement.kind])];
      default:
        return [outlineAs(statement.kind)];
    }
  }
}
