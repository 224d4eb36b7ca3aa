import { formatValue, hasKind, isObjectValue, summarizeValue, type Value } from '@/lib/pseudocode';

import { isLinkedRecord } from '../analysis/linkFields';
import { listVisibleBindings, type Binding } from '../analysis/scopeStates';
import type { StepContext } from '../analysis/stepContext';
import { resolveGroup } from '../analysis/variableGroups';
import { getMaximum } from '../collections';
import { wrapItems } from '../layout/geometry';
import { measureText } from '../layout/scene';
import { listEntries } from '../model/elements';
import { formatLabel, removeQuotes, truncateText } from '../model/labels';
import type { Panel } from './panel';

export const CHIP_HEIGHT = 22;
export const CHIP_GAP = 4;
export const CHIP_PADDING = 7;
export const CHIP_FONT_SIZE = 12;
export const LEGEND_MARKER = '● ';
const MAX_CHIP_VALUE_LENGTH = 100;
const MAX_CHIP_DEPTH = 2;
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

/** `formatValue`, except that a linked record, which has its own diagram, is only named. */
function formatChipValue(value: Value, depth = 0): string {
  if (isLinkedRecord(value)) return formatLabel(value);
  if (hasKind(value, 'record')) return summarizeValue(value);
  const isFlat = !isObjectValue(value) || value.kind === 'set';
  if (isFlat || depth >= MAX_CHIP_DEPTH || (hasKind(value, 'tuple') && value.items.length === 1)) {
    return formatValue(value, { maxLength: MAX_CHIP_VALUE_LENGTH });
  }
  let text = '';
  for (const entry of listEntries(value)) {
    const key = value.kind === 'map' ? `${formatValue(entry.key)}: ` : '';
    text += `${text && ', '}${key}${formatChipValue(entry.value, depth + 1)}`;
    if (text.length > MAX_CHIP_VALUE_LENGTH) break;
  }
  const [opening, closing] = { list: '[]', tuple: '()', map: '{}' }[value.kind];
  return truncateText(`${opening}${text}${closing}`, MAX_CHIP_VALUE_LENGTH);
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
  const isDrawn = (binding: Binding) =>
    groups.some(
      group =>
        group.variableIds.includes(binding.variableId) &&
        binding.value === resolveGroup(group, context)?.value
    ) ||
    overlays?.nodeVariables.includes(binding) ||
    (overlays &&
      typeof binding.value === 'string' &&
      context.scopes[0]?.staleNames.includes(binding.name)) ||
    isLinkedRecord(binding.value) ||
    (isObjectValue(binding.value) &&
      [...drawnValues, overlays?.distances?.value].includes(binding.value));
  return listVisibleBindings(context.scopes)
    .filter(binding => !isDrawn(binding))
    .sort((first, second) => getRank(first) - getRank(second))
    .map(({ variableId, name, value }) => {
      const text = isObjectValue(value)
        ? removeQuotes(formatChipValue(value))
        : formatChipValue(value);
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
