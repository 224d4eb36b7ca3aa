import { formatValue, hasKind, isObjectValue, type Value } from '@/lib/pseudocode';

import { isLinkedRecord } from '../analysis/linkFields';
import { listVisibleBindings } from '../analysis/scopeStates';
import type { StepContext } from '../analysis/stepContext';
import { resolveGroup, type VariableGroup } from '../analysis/variableGroups';
import { getMaximum } from '../collections';
import { wrapItems } from '../layout/geometry';
import { measureText } from '../layout/scene';
import { listEntries } from '../model/elements';
import { formatLabel, truncateText } from '../model/labels';

export const CHIP_HEIGHT = 22;
export const CHIP_GAP = 4;
export const CHIP_PADDING = 7;
export const CHIP_FONT_SIZE = 12;
const MAX_CHIP_VALUE_LENGTH = 100;
const MAX_CHIP_DEPTH = 2;

export interface VariableChip {
  variableId: string;
  name: string;
  text: string;
  isWritten: boolean;
  /** Enough for the variable's longest value in the run, so that its neighbours do not shift. */
  minWidth: number;
}

/** `formatValue`, except that a linked record, which has its own diagram, is only named. */
function formatChipValue(value: Value, depth = 0): string {
  if (isLinkedRecord(value)) return formatLabel(value);
  const isFlat = !isObjectValue(value) || value.kind === 'record' || value.kind === 'set';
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

/** The visible variables that no panel shows. */
function listChips(context: StepContext, drawnGroups: readonly VariableGroup[]): VariableChip[] {
  const drawnValues = drawnGroups.map(group => resolveGroup(group, context)?.value);
  return listVisibleBindings(context.scopes)
    .filter(({ variableId }) => !drawnGroups.some(group => group.variableIds.includes(variableId)))
    .filter(
      ({ value }) =>
        !isLinkedRecord(value) && !(isObjectValue(value) && drawnValues.includes(value))
    )
    .map(({ variableId, name, value }) => {
      const text = formatChipValue(value);
      return {
        variableId,
        name,
        text,
        isWritten: context.variableWrites.some(write => write.name === name),
        minWidth: measureText(name.length + 1 + text.length, CHIP_FONT_SIZE) + 2 * CHIP_PADDING + 1,
      };
    });
}

export function planChips(
  samples: readonly StepContext[],
  drawnGroups: readonly VariableGroup[],
  width: number
) {
  const sampleChips = samples.map(context => listChips(context, drawnGroups));
  const widths = new Map<string, number>();
  const getWidth = ({ variableId, minWidth }: VariableChip) =>
    Math.min(width, Math.max(minWidth, widths.get(variableId) ?? 0));
  for (const chip of sampleChips.flat()) widths.set(chip.variableId, getWidth(chip));
  return {
    maxRowCount: getMaximum(sampleChips, chips =>
      getMaximum(wrapItems(chips.map(getWidth), CHIP_GAP, width), position => position.rowIndex + 1)
    ),
    buildChips: (context: StepContext): VariableChip[] =>
      listChips(context, drawnGroups).map(chip => ({ ...chip, minWidth: getWidth(chip) })),
  };
}
