import { clamp, getMaximum, getSum } from '../collections';
import type { Size } from '../layout/geometry';
import { CHIP_HEIGHT, CHIP_ROW_PITCH } from './chips';
import type { Panel } from './panel';

export const TITLE_HEIGHT = 16;
export const PANEL_ROW_GAP = 4;
const PANEL_COLUMN_GAP = 12;
/** The first panel keeps this fraction of its height range before another panel is admitted. */
const PRIMARY_HEIGHT_SHARE = 0.22;

export interface PanelFrame extends Size {
  panel: Panel;
}

interface Arrangement {
  /** Rows of one or two panels, above the chips. They fit the visible area if they can. */
  visibleRows: PanelFrame[][];
  overflowRows: PanelFrame[][];
}

interface PanelRow {
  panels: Panel[];
  panelWidth: number;
  minHeight: number;
  maxHeight: number;
}

/** From `firstPairedIndex` on, two consecutive panels share a row if each fits half of it. */
function packRows(panels: readonly Panel[], width: number, firstPairedIndex = 0): PanelRow[] {
  const halfWidth = Math.floor((width - PANEL_COLUMN_GAP) / 2);
  const isNarrow = (panel: Panel) => panel.fitToWidth(width).minWidth <= halfWidth;
  const rows: Panel[][] = [];
  for (const [index, panel] of panels.entries()) {
    const lastRow = rows.at(-1);
    if (index > firstPairedIndex && lastRow?.length === 1 && [...lastRow, panel].every(isNarrow))
      lastRow.push(panel);
    else rows.push([panel]);
  }
  return rows.map(row => {
    const panelWidth = row.length === 1 ? width : halfWidth;
    const layouts = row.map(panel => panel.fitToWidth(panelWidth));
    return {
      panels: row,
      panelWidth,
      minHeight: getMaximum(layouts, layout => layout.minHeight),
      maxHeight: getMaximum(layouts, layout => layout.maxHeight),
    };
  });
}

function getHeightRange(row: PanelRow | undefined): number {
  return row ? row.maxHeight - row.minHeight : 0;
}

function measureRows(rows: readonly PanelRow[]): number {
  return getSum(rows, row => TITLE_HEIGHT + row.minHeight + PANEL_ROW_GAP);
}

/** `fraction` is 0 for each row's least height and 1 for its greatest. */
function sizeRows(rows: readonly PanelRow[], fraction: number): PanelFrame[][] {
  return rows.map(row => {
    const height = Math.floor(row.minHeight + fraction * getHeightRange(row));
    return row.panels.map(panel => ({
      panel,
      width: row.panelWidth,
      height: Math.min(height, panel.fitToWidth(row.panelWidth).maxHeight),
    }));
  });
}

/** The packing with the fewest pairs that fits `area`, if any does. */
function findPacking(panels: readonly Panel[], { width, height }: Size): PanelRow[] | undefined {
  for (let index = panels.length - 1; index >= 0; index -= 1) {
    const rows = packRows(panels, width, index);
    if (measureRows(rows) + PRIMARY_HEIGHT_SHARE * getHeightRange(rows[0]) <= height) return rows;
  }
  return undefined;
}

/**
 * How much of `remainingHeight` the chips get after their first row. A second row may shrink the
 * panels to their least height, and a third to a third of their `heightRange`. Further rows scroll.
 */
function getExtraChipHeight(chipRowCount: number, remainingHeight: number, heightRange: number) {
  if (chipRowCount >= 3 && remainingHeight - 2 * CHIP_ROW_PITCH >= heightRange / 3) {
    return 2 * CHIP_ROW_PITCH;
  }
  return chipRowCount >= 2 && remainingHeight >= CHIP_ROW_PITCH ? CHIP_ROW_PITCH : 0;
}

/** Shares `visibleArea` between `panels` and `chipRowCount` rows of chips. */
export function arrangePanels(
  panels: readonly Panel[],
  visibleArea: Size,
  chipRowCount: number
): Arrangement {
  const area = {
    ...visibleArea,
    height: visibleArea.height - (chipRowCount > 0 ? CHIP_HEIGHT : 0),
  };
  const visiblePanels = panels.slice(0, 1);
  const overflowPanels: Panel[] = [];
  let isFull = false;
  for (const panel of panels.slice(1)) {
    isFull ||= !findPacking([...visiblePanels, panel], area);
    if (!isFull) visiblePanels.push(panel);
    else if (panel.overflow === 'below') overflowPanels.push(panel);
  }
  const rows = findPacking(visiblePanels, area) ?? packRows(visiblePanels, area.width);
  const remainingHeight = area.height - measureRows(rows);
  const heightRange = getSum(rows, getHeightRange);
  const panelHeight =
    remainingHeight - getExtraChipHeight(chipRowCount, remainingHeight, heightRange);
  return {
    visibleRows: sizeRows(rows, clamp(panelHeight / (heightRange || 1), 0, 1)),
    overflowRows: sizeRows(packRows(overflowPanels, area.width), 0.5),
  };
}
