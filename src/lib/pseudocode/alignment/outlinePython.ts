import { tokenizePython } from '../../syntax/tokenizePython';
import { classifyLoopTargets, classifyStatement } from './classifyPython';
import { type LogicalLine, splitLogicalLines, splitTokens } from './logicalLines';
import type { OutlineStatement, Scope } from './outline';
import { normalizeName } from './terms';

const BLOCK_KEYWORDS = new Set(
  'def class if elif else match case for while try except finally with'.split(' ')
);

interface Block {
  /** The indentation of the block's header. */
  indentation: number;
  scope: Scope;
  header?: OutlineStatement;
  lastStatement?: OutlineStatement;
}

function isBlockHeader({ tokens: [firstToken] }: LogicalLine): boolean {
  return firstToken?.kind === 'keyword' && BLOCK_KEYWORDS.has(firstToken.text);
}

/** Turns `if found: x = 1; break` into a header, without its colon, and two indented statements. */
function splitStatements(line: LogicalLine): LogicalLine[] {
  const headerTokens = isBlockHeader(line) ? splitTokens(line.tokens, [':'])[0] : undefined;
  if (!headerTokens) return splitTokens(line.tokens, [';']).map(tokens => ({ ...line, tokens }));
  const body = splitTokens(line.tokens.slice(headerTokens.length + 1), [';']);
  return [
    { ...line, tokens: headerTokens },
    ...body.map(tokens => ({ ...line, indentation: line.indentation + 1, tokens })),
  ];
}

/** Accepts any text. Nesting comes from indentation alone. */
export function outlinePython(source: string): Scope[] {
  const moduleBlock: Block = { indentation: -1, scope: { name: '', statements: [] } };
  const scopes = [moduleBlock.scope];
  let openBlocks: Block[] = [];

  for (const line of splitLogicalLines(tokenizePython(source)).flatMap(splitStatements)) {
    const { lineNumber, indentation, tokens } = line;
    openBlocks = openBlocks.filter(openBlock => openBlock.indentation < indentation);
    const block = openBlocks[openBlocks.length - 1] ?? moduleBlock;
    const keyword = tokens[0]?.text;
    if (keyword === 'if' && tokens[1]?.text === '__name__') continue;

    const statements = classifyStatement(tokens).map((classification): OutlineStatement => {
      const previousClause = classification.kind === 'else' ? block.lastStatement : undefined;
      return { ...classification, lineNumber, parent: block.header, previousClause };
    });
    const [header] = statements;
    if (!header) continue;
    block.lastStatement = header;

    if (header.kind === 'definition' || header.kind === 'record') {
      const scope = { name: normalizeName(tokens[1]?.text ?? ''), header, statements: [] };
      scopes.push(scope);
      openBlocks.push({ indentation, scope });
      continue;
    }
    block.scope.statements.push(
      ...statements,
      ...classifyLoopTargets(tokens).map(target => ({ ...target, lineNumber, parent: header }))
    );
    // Pseudocode does not nest the statements between OPENFILE and CLOSEFILE.
    if (isBlockHeader(line) && keyword !== 'with') {
      openBlocks.push({ indentation, scope: block.scope, header });
    }
  }
  return scopes;
}
