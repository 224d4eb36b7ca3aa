import {
  getTraceRow,
  type Run,
  type TraceColumn,
  type TraceRow,
  type TraceTable,
} from '@/lib/pseudocode';

/** Column widths come from this many rows, so a long run opens as fast as a short one. */
const MAX_SAMPLED_ROW_COUNT = 400;
const MAX_COLUMN_LENGTH = 60;
const MAX_NARROW_COLUMN_LENGTH = 12;

export interface TableColumn {
  title: string;
  /** In characters. */
  length: number;
  getCellText: (row: TraceRow) => string;
}

/** The first and last rows, where values are usually at their shortest and longest. */
function sampleRows(run: Run, stepIndexes: number[]): TraceRow[] {
  const halfSampleCount = MAX_SAMPLED_ROW_COUNT / 2;
  return stepIndexes
    .filter(
      (_, rowIndex) =>
        rowIndex < halfSampleCount || rowIndex >= stepIndexes.length - halfSampleCount
    )
    .map(stepIndex => getTraceRow(run, stepIndex));
}

/** Adds the scope to a local variable's name if another column has the same name. */
function getTitle({ name, scopeName }: TraceColumn, columns: TraceColumn[]): string {
  const isAmbiguous = columns.filter(column => column.name === name).length > 1;
  return isAmbiguous ? `${name}\n${scopeName ?? 'global'}` : name;
}

/**
 * The line number, the variables, then the output. Narrow variables that keep changing come first,
 * since they are what a learner traces and only a few columns fit on a phone.
 */
export function createTableColumns(run: Run, { columns, stepIndexes }: TraceTable): TableColumn[] {
  const rows = sampleRows(run, stepIndexes);

  function createColumn(title: string, getCellText: TableColumn['getCellText']): TableColumn {
    const lengths = [...title.split('\n'), ...rows.map(getCellText)].map(text => text.length);
    return { title, getCellText, length: Math.min(MAX_COLUMN_LENGTH, Math.max(...lengths)) };
  }

  const variableColumns = columns.map(column =>
    createColumn(getTitle(column, columns), ({ cells }) => {
      const cell = cells.find(
        ({ name, scopeName }) => name === column.name && scopeName === column.scopeName
      );
      return cell?.text ?? '';
    })
  );
  const changingColumns = variableColumns.filter(
    ({ getCellText }) => new Set(rows.map(getCellText).filter(text => text !== '')).size > 1
  );

  return [
    createColumn('Line', row => String(row.lineNumber)),
    ...changingColumns.filter(column => column.length <= MAX_NARROW_COLUMN_LENGTH),
    ...changingColumns.filter(column => column.length > MAX_NARROW_COLUMN_LENGTH),
    ...variableColumns.filter(column => !changingColumns.includes(column)),
    ...(run.output === '' ? [] : [createColumn('Output', row => row.output ?? '')]),
  ];
}
