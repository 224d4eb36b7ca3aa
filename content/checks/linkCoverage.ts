import { parseProgram } from '@/lib/pseudocode';
import { listStatements, type OutlineKind } from '@/lib/pseudocode/alignment/outline';
import { outlineAlgorithm } from '@/lib/pseudocode/alignment/outlineAlgorithm';
import { outlinePython } from '@/lib/pseudocode/alignment/outlinePython';

import { formatLine } from './formatLine';
import type { LessonViews } from './LessonViews';

/** `with` leaves CLOSEFILE without a counterpart, and an if–elif chain does the same to CASE OF. */
const OPTIONAL_KINDS: OutlineKind[] = ['close', 'match'];

export interface LinkCoverage {
  /** Executed pseudocode statements that have a Python counterpart. */
  statementCount: number;
  /** Those of them without a link, formatted for display. */
  unlinkedLines: string[];
}

export function measureLinkCoverage(views: LessonViews): LinkCoverage {
  const { sources, links, executedLineNumbers } = views;
  if (executedLineNumbers.size === 0) return { statementCount: 0, unlinkedLines: [] };

  const pythonKinds = listStatements(outlinePython(sources.python)).map(({ kind }) => kind);
  const lineNumbers = new Set(
    listStatements(outlineAlgorithm(sources.algorithm, parseProgram(sources.algorithm)))
      .filter(({ kind }) => pythonKinds.includes(kind) || !OPTIONAL_KINDS.includes(kind))
      .map(statement => statement.lineNumber)
      .filter(lineNumber => executedLineNumbers.has(lineNumber))
  );
  const unlinkedLines = Array.from(lineNumbers)
    .filter(lineNumber => !links.some(link => link.algorithmLineNumber === lineNumber))
    .sort((first, second) => first - second)
    .map(lineNumber => formatLine(sources.algorithm, lineNumber));
  return { statementCount: lineNumbers.size, unlinkedLines };
}
