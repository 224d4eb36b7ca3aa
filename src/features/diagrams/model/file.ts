import { truncateText, type FileMode, type FileStatement, type Run } from '@/lib/pseudocode';

import type { StepContext } from '../analysis/stepContext';
import { clamp } from '../collections';
import { joinTitle } from './labels';
import type { Mark, Row, RowsDiagram } from './types';

const MAX_LINE_COUNT = 12;
const MAX_LINE_LENGTH = 80;

const MODE_LABELS: Record<FileMode, string> = {
  READ: 'reading',
  WRITE: 'writing',
  APPEND: 'appending',
  RANDOM: 'random access',
};

const STATEMENT_MARKS: Partial<Record<FileStatement['kind'], Mark>> = {
  readFile: 'read',
  getRecord: 'read',
  writeFile: 'written',
  putRecord: 'written',
};

/** The lines around the file's position, or null before the file exists. */
export function buildFile(
  run: Run,
  fileName: string,
  firstLineNumber: number,
  context: StepContext
): RowsDiagram | null {
  const file = context.state.files.find(({ name }) => name === fileName);
  if (!file) return null;
  const { lines, mode, position } = file;
  const event = run.steps[context.stepIndex]?.event;
  const isAccessed = event?.kind === 'file' && event.fileName === fileName;
  const accessMark = isAccessed ? STATEMENT_MARKS[event.statement.kind] : undefined;
  const start = clamp(position - MAX_LINE_COUNT / 2, 0, lines.length - MAX_LINE_COUNT);

  const rows = lines.slice(start, start + MAX_LINE_COUNT).map((line, offset): Row => ({
    key: String(offset),
    caption: String(start + offset + firstLineNumber),
    label: truncateText(line, MAX_LINE_LENGTH),
    detail: '',
    mark: (start + offset === position - 1 && accessMark) || 'none',
    pointerNames: mode && start + offset === position ? ['next'] : [],
  }));
  if (start + rows.length === lines.length) {
    const pointerNames = mode && position >= lines.length ? ['next'] : [];
    rows.push({
      key: 'end',
      caption: '',
      label: 'end of file',
      detail: '',
      mark: 'excluded',
      pointerNames,
    });
  }
  const title = joinTitle(fileName, mode ? MODE_LABELS[mode] : 'closed');
  return { kind: 'rows', title, rows, focusIndex: position - start };
}
