import { isObjectValue } from '@/lib/pseudocode';

import { isLinkedRecord } from '../analysis/linkFields';
import { listVisibleBindings, type Binding } from '../analysis/scopeStates';
import type { StepContext } from '../analysis/stepContext';
import { resolveGroup } from '../analysis/variableGroups';
import { getMaximum } from '../collections';
import { wrapItems } from '../layout/geometry';
import { measureText } from '../layout/scene';
import { formatChipText } from '../model/chipText';
import type { Panel } from './panel';

export const CHIP_HEIGHT = 22;
export const CHIP_GAP = 4;
export const CHIP_ROW_PITCH = CHIP_HEIGHT + CHIP_GAP;
export const CHIP_PADDING = 7;
export const CHIP_FONT_SIZE = 12;
export const LEGEND_MARKER = '● ';
const FRONTIER_NAME = /queue|stack|heap|frontier|open/;

export interface VariableChip {
  variableId: string;
  name: string;
  text: string;
  isWritten: boolean;
  /** True if the graph shows this collection's members as completed. */
  isLegend: boolean;
  /** Enough for the variable's longest value in the run, so that its neighbours do not shift. */
  minWidth: number;
}

/** A queue, stack or heap comes first and other collections last, since chips can overflow. */
function getRank({ name, value }: Binding): number {
  if (!isObjectValue(value)) return 1;
  return FRONTIER_NAME.test(name) ? 0 : 2;
}

/** The visible variables that none of `panels` shows in full. */
function listChips(context: StepContext, panels: readonly Panel[]): VariableChip[] {
  const groups = panels.flatMap(panel => panel.group ?? []);
  const drawnValues = groups.map(group => resolveGroup(group, context)?.value);
  const overlays = panels[0]?.findOverlays?.(context);
  const isOnGraph = (binding: Binding) => {
    if (!overlays) return false;
    const { name, value } = binding;
    const isStaleNode = typeof value === 'string' && context.scopes[0]?.staleNames.includes(name);
    return (
      isStaleNode || overlays.nodeVariables.includes(binding) || value === overlays.distances?.value
    );
  };
  const hasPanel = ({ variableId, value }: Binding) => {
    if (isObjectValue(value)) return isLinkedRecord(value) || drawnValues.includes(value);
    // Equal strings are not aliases, so a string's variable must belong to the group.
    return groups.some(
      (group, index) => group.variableIds.includes(variableId) && value === drawnValues[index]
    );
  };
  return listVisibleBindings(context.scopes)
    .filter(binding => !hasPanel(binding) && !isOnGraph(binding))
    .sort((first, second) => getRank(first) - getRank(second))
    .map(({ variableId, name, value }) => {
      const text = formatChipText(value);
      const isLegend = value === overlays?.visited?.value || value === overlays?.selection?.value;
      const length = name.length + 1 + text.length + (isLegend ? LEGEND_MARKER.length : 0);
      return {
        variableId,
        name,
        text,
        isLegend,
        isWritten:
          context.variableWrites.some(write => write.name === name) ||
          (isObjectValue(value) && context.writes.some(write => write.containerId === value.id)),
        minWidth: measureText(length, CHIP_FONT_SIZE) + 2 * CHIP_PADDING + 1,
      };
    });
}

export function planChips(
  samples: readonly StepContext[],
  panels: readonly Panel[],
  width: number
) {
  const sampleChips = samples.map(context => listChips(context, panels));
  const widths = new Map<string, number>();
  const getWidth = ({ variableId, minWidth }: VariableChip) =>
    Math.min(width, Math.max(minWidth, widths.get(variableId) ?? 0));
  for (const chip of sampleChips.flat()) widths.set(chip.variableId, getWidth(chip));
  return {
    maxRowCount: getMaximum(sampleChips, chips =>
      getMaximum(wrapItems(chips.map(getWidth), CHIP_GAP, width), position => position.rowIndex + 1)
    ),
    buildChips: (context: StepContext): VariableChip[] =>
      listChips(context, panels).map(chip => ({ ...chip, minWidth: getWidth(chip) })),
  };
}
