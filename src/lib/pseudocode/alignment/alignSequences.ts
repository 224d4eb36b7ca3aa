export type IndexPair = [row: number, column: number];

function getCell(table: number[][], row: number, column: number): number {
  return table[row]?.[column] ?? 0;
}

/** `totals[row][column]` is the best total score of the two sequences up to those indexes. */
function computeTotals(scores: number[][]): number[][] {
  const totals: number[][] = [];
  scores.forEach((rowScores, row) => {
    const rowTotals: number[] = [];
    totals.push(rowTotals);
    rowScores.forEach((score, column) => {
      rowTotals.push(
        Math.max(
          getCell(totals, row - 1, column - 1) + score,
          getCell(totals, row - 1, column),
          getCell(totals, row, column - 1)
        )
      );
    });
  });
  return totals;
}

/** Returns one best alignment, as columns by row. A tie skips an element of `preferredSkip`. */
function traceAlignment(scores: number[][], totals: number[][], preferredSkip: 'row' | 'column') {
  const columnsByRow = new Map<number, number>();
  const [rowStep, columnStep] = preferredSkip === 'row' ? [1, 0] : [0, 1];
  let row = scores.length - 1;
  let column = (scores[0]?.length ?? 0) - 1;
  while (row >= 0 && column >= 0) {
    const total = getCell(totals, row, column);
    const score = getCell(scores, row, column);
    if (total === getCell(totals, row - rowStep, column - columnStep)) {
      row -= rowStep;
      column -= columnStep;
    } else if (score > 0 && total === getCell(totals, row - 1, column - 1) + score) {
      columnsByRow.set(row--, column--);
    } else {
      row -= 1 - rowStep;
      column -= 1 - columnStep;
    }
  }
  return columnsByRow;
}

/**
 * Pairs rows with columns, keeping both in order, for the highest total of `scores`; a score of 0
 * forbids a pair. Returns only the pairs that every best alignment has, in ascending order.
 */
export function alignSequences(scores: number[][]): IndexPair[] {
  const totals = computeTotals(scores);
  // Every best alignment lies between these two, so it has the pairs on which they agree.
  const firstAlignment = traceAlignment(scores, totals, 'row');
  const secondAlignment = traceAlignment(scores, totals, 'column');
  return Array.from(firstAlignment)
    .filter(([row, column]) => secondAlignment.get(row) === column)
    .reverse();
}
