import { isObjectValue, type Run, type Value } from '@/lib/pseudocode';

import { profileRun } from './analysis/runProfile';
import { createStepContext } from './analysis/stepContext';
import { resolveGroup } from './analysis/variableGroups';
import { getMaximum, getSum } from './collections';
import type { Size } from './layout/geometry';
import { createOutline } from './layout/scene';
import {
  arrangePanels,
  PANEL_ROW_GAP,
  TITLE_HEIGHT,
  type PanelFrame,
} from './panels/arrangePanels';
import { CHIP_ROW_PITCH, planChips, type VariableChip } from './panels/chips';
import type { Picture } from './panels/panel';
import { createOutputPanel } from './panels/programPanels';
import { selectPanels } from './panels/selectPanels';

export const OVERFLOW_MARGIN = 8;

export type SizedPicture = Picture & Size;

export interface StepDiagrams {
  visibleRows: SizedPicture[][];
  chips: VariableChip[];
  /** The most rows that the chips fill at any step. */
  chipRowCount: number;
  overflowRows: SizedPicture[][];
}

/**
 * Chooses the diagrams of `run` and sizes them for `area`, once. Returns the function that draws a
 * step; its pictures have the same number, order and sizes at every step.
 */
export function planDiagrams(run: Run, area: Size): (stepIndex: number) => StepDiagrams {
  if (!run.program || run.steps.length === 0) {
    return () => ({ visibleRows: [], chips: [], chipRowCount: 0, overflowRows: [] });
  }
  const profile = profileRun(run, run.program);
  const { panels, needsChips } = selectPanels(profile, area.width);

  // The first arrangement decides which variables become chips; the second makes room for those.
  const initialArrangement = arrangePanels(panels, area, 1);
  const drawnPanels = [...initialArrangement.visibleRows, ...initialArrangement.overflowRows]
    .flat()
    .map(frame => frame.panel);
  const chipPlan = needsChips ? planChips(profile.samples, drawnPanels, area.width) : null;
  const chipRowCount = chipPlan?.maxRowCount ?? 0;
  const { visibleRows, overflowRows } = arrangePanels(panels, area, chipRowCount);

  // Height that the data leaves unused shows the latest output.
  const usedHeight =
    getSum(
      visibleRows,
      row => TITLE_HEIGHT + getMaximum(row, frame => frame.height) + PANEL_ROW_GAP
    ) +
    chipRowCount * CHIP_ROW_PITCH;
  const outputHeight = area.height - usedHeight - TITLE_HEIGHT - OVERFLOW_MARGIN;
  const outputPanel = overflowRows.length === 0 && outputHeight > 0 && createOutputPanel(profile);
  if (outputPanel && outputPanel.fitToWidth(area.width).minHeight <= outputHeight) {
    overflowRows.push([{ panel: outputPanel, width: area.width, height: outputHeight }]);
  }

  return stepIndex => {
    const context = createStepContext(run, profile.analyses, stepIndex);
    const drawnValues: Value[] = [];
    const drawFrame = ({ panel, width, height }: PanelFrame): SizedPicture => {
      const picture = { ...panel.fitToWidth(width).drawPicture(context, height), width, height };
      const value = panel.group && resolveGroup(panel.group, context)?.value;
      if (!isObjectValue(value)) return picture;
      // While two variables name one object, only the first of their panels draws it.
      const isDuplicate = drawnValues.includes(value);
      drawnValues.push(value);
      return isDuplicate
        ? { ...picture, description: picture.title, scene: createOutline(picture.scene) }
        : picture;
    };
    const drawRow = (frames: PanelFrame[]) => frames.map(drawFrame);
    return {
      visibleRows: visibleRows.map(drawRow),
      chips: chipPlan?.buildChips(context) ?? [],
      chipRowCount,
      overflowRows: overflowRows.map(drawRow),
    };
  };
}
