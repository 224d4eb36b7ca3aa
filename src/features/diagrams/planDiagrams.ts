import type { Run } from '@/lib/pseudocode';

import { profileRun } from './analysis/runProfile';
import { createStepContext } from './analysis/stepContext';
import { clamp } from './collections';
import type { Size } from './layout/geometry';
import { arrangePanels, type PanelFrame } from './panels/arrangePanels';
import { CHIP_GAP, CHIP_HEIGHT, planChips, type VariableChip } from './panels/chips';
import type { Picture } from './panels/panel';
import { selectPanels } from './panels/selectPanels';

/** Further rows of chips scroll instead of taking height from the pictures. */
const MAX_RESERVED_CHIP_ROW_COUNT = 2;

export type SizedPicture = Picture & Size;

export interface StepDiagrams {
  visibleRows: SizedPicture[][];
  chips: VariableChip[];
  overflowRows: SizedPicture[][];
}

/**
 * Chooses the diagrams of `run` and sizes them for `area`, once. Returns the function that draws a
 * step; its pictures have the same number, order and sizes at every step.
 */
export function planDiagrams(run: Run, area: Size): (stepIndex: number) => StepDiagrams {
  if (!run.program || run.steps.length === 0) {
    return () => ({ visibleRows: [], chips: [], overflowRows: [] });
  }
  const profile = profileRun(run, run.program);
  const { panels, needsChips } = selectPanels(profile, area.width);
  const arrangeAboveChips = (rowCount: number) =>
    arrangePanels(
      panels,
      { ...area, height: area.height - (rowCount > 0 ? CHIP_HEIGHT : 0) },
      clamp(rowCount - 1, 0, MAX_RESERVED_CHIP_ROW_COUNT - 1) * (CHIP_HEIGHT + CHIP_GAP)
    );

  // The first arrangement decides which variables become chips; the second makes room for those.
  const draft = arrangeAboveChips(1);
  const drawnFrames = [...draft.visibleRows, ...draft.overflowRows].flat();
  const drawnGroups = drawnFrames.flatMap(frame => frame.panel.group ?? []);
  const chipPlan = needsChips ? planChips(profile.samples, drawnGroups, area.width) : null;
  const { visibleRows, overflowRows } = arrangeAboveChips(chipPlan?.maxRowCount ?? 0);

  return stepIndex => {
    const context = createStepContext(run, profile.analyses, stepIndex);
    const drawRow = (frames: PanelFrame[]) =>
      frames.map(({ panel, width, height }) => ({
        ...panel.fitToWidth(width).drawPicture(context, height),
        width,
        height,
      }));
    return {
      visibleRows: visibleRows.map(drawRow),
      chips: chipPlan?.buildChips(context) ?? [],
      overflowRows: overflowRows.map(drawRow),
    };
  };
}
