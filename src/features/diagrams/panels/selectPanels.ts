import { hasKind } from '@/lib/pseudocode';

import type { RunProfile } from '../analysis/runProfile';
import { GLOBAL_SCOPE_NAME } from '../analysis/scopeSyntax';
import { findBest, getMaximum } from '../collections';
import { listEntries } from '../model/elements';
import { classifyGroups, type ClassifiedGroup, type Shape } from './classifyGroups';
import {
  createGraphPanel,
  createGridPanel,
  createImplicitTreePanel,
  createIntervalPanels,
  createSequencePanel,
} from './groupPanels';
import type { Panel } from './panel';
import {
  createBitsPanel,
  createCallStackPanel,
  createCallTreePanel,
  createFilePanels,
  createLinkedPanels,
  createVariablesPanel,
} from './programPanels';

/** A sequence with less than this share of the highest access count is a minor one. */
const MAJOR_ACCESS_SHARE = 0.2;
const MAX_SEQUENCE_COUNT = 5;

interface PanelSelection {
  /** The most instructive first. */
  panels: Panel[];
  /** False if the panels already show every variable. */
  needsChips: boolean;
}

function removeNulls(panels: (Panel | null)[]): Panel[] {
  return panels.filter(panel => panel !== null);
}

function holdsTuples({ largestValue }: ClassifiedGroup): boolean {
  return hasKind(listEntries(largestValue)[0]?.value, 'tuple');
}

function startsEmpty({ values }: ClassifiedGroup): boolean {
  return listEntries(values[0]).length === 0;
}

/** Major sequences in order of creation, then minor ones. Only the first can be bars. */
function createSequencePanels(profile: RunProfile, groups: ClassifiedGroup[], allowsBars: boolean) {
  const threshold = MAJOR_ACCESS_SHARE * getMaximum(groups, group => group.accessCount);
  const getLength = (group: ClassifiedGroup) => listEntries(group.largestValue).length;
  const isBarCandidate = (group: ClassifiedGroup) =>
    group.shape === 'numbers' &&
    (group.isTraversed || group.accessCount === 0) &&
    2 * getLength(group) >= getMaximum(groups, getLength);
  const isMajor = (group: ClassifiedGroup) =>
    group.accessCount >= threshold && (!holdsTuples(group) || startsEmpty(group));
  return [
    ...groups.filter(isMajor),
    ...groups.filter(group => !isMajor(group) && group.accessCount > 0),
  ]
    .slice(0, MAX_SEQUENCE_COUNT)
    .map((group, index) =>
      createSequencePanel(profile, group, allowsBars && index === 0 && isBarCandidate(group))
    );
}

/** True for a top-level collection that is at most looped over, to feed the algorithm. */
function isInputCollection({
  scopeNames,
  shape,
  hasRowIndex,
  largestValue,
}: ClassifiedGroup): boolean {
  if (shape === 'heap' || hasRowIndex || typeof largestValue === 'string') return false;
  return scopeNames.every(name => name === GLOBAL_SCOPE_NAME);
}

function listDataPanels(profile: RunProfile, width: number): (Panel | null)[] {
  const groups = classifyGroups(profile);
  const filterGroups = (...shapes: Shape[]) => groups.filter(group => shapes.includes(group.shape));
  const createTreePanels = (...shapes: Shape[]) =>
    filterGroups(...shapes).map(group => createImplicitTreePanel(profile, group));
  const gridPanels = filterGroups('grid', 'towers').map(group => createGridPanel(profile, group));

  // Beside a graph, linked records or files, flat collections become chips.
  const graph = findBest(filterGroups('graph'), group =>
    Number(hasKind(group.largestValue, 'map'))
  );
  const graphPanel = graph ? createGraphPanel(profile, graph) : null;
  const nodePanels = removeNulls([graphPanel, ...createLinkedPanels(profile)]);
  if (nodePanels.length > 0) {
    // The exception is a string beside a graph, which is the input of a state machine.
    const strings = filterGroups('cells').filter(group => typeof group.largestValue === 'string');
    const stringPanels = graphPanel ? createSequencePanels(profile, strings, false) : [];
    return [...nodePanels, ...gridPanels, ...createTreePanels('forest'), ...stringPanels];
  }

  const filePanels = removeNulls(createFilePanels(profile));
  if (filePanels.length > 0) return [...filePanels, ...gridPanels];

  const structurePanels = removeNulls([
    ...createTreePanels('heap', 'forest'),
    ...gridPanels,
    ...createIntervalPanels(profile, filterGroups('intervals')),
  ]);
  const sequences = filterGroups('heap', 'forest').concat(filterGroups('numbers', 'cells'));
  if (structurePanels.length > 0) {
    const isGridAxis = (group: ClassifiedGroup) =>
      gridPanels.length > 0 && typeof group.largestValue === 'string' && group.hasRowIndex;
    const workingSequences = sequences.filter(
      group =>
        !isInputCollection(group) &&
        !isGridAxis(group) &&
        (!holdsTuples(group) || group.hasRowIndex)
    );
    return [...structurePanels, ...createSequencePanels(profile, workingSequences, false)];
  }

  // Recursion that swaps in place is best seen in its list; any other in its tree of calls.
  const callTree = createCallTreePanel(profile, width);
  if (callTree && profile.swaps.length === 0) {
    const others = sequences.filter(
      ({ names }) => !names.some(name => callTree.parameterNames.includes(name))
    );
    // As in the tree, a result goes above the parts that it is built from.
    others.sort((first, second) => Number(startsEmpty(second)) - Number(startsEmpty(first)));
    return [callTree.panel, ...createSequencePanels(profile, others, false)];
  }
  // Sequences that are only passed around say more as boxes in the scopes that hold them.
  const isAnyInUse = sequences.some(group => group.isTraversed || group.accessCount > 1);
  if (!isAnyInUse && profile.calls.length > 0) return [];

  // Parallel arrays need the full width for their pointers, so their input becomes a chip.
  const indexedLists = sequences.filter(
    group => group.hasRowIndex && hasKind(group.largestValue, 'list')
  );
  const drawnSequences =
    indexedLists.length > 1 ? sequences.filter(group => !isInputCollection(group)) : sequences;
  return [...createSequencePanels(profile, drawnSequences, true), callTree?.panel ?? null];
}

export function selectPanels(profile: RunProfile, width: number): PanelSelection {
  const dataPanels = removeNulls(listDataPanels(profile, width));
  if (dataPanels.length > 0) return { panels: dataPanels, needsChips: true };
  const scalarPanel = createCallStackPanel(profile) ?? createBitsPanel(profile);
  if (scalarPanel) return { panels: [scalarPanel], needsChips: true };
  return { panels: removeNulls([createVariablesPanel(profile)]), needsChips: false };
}
