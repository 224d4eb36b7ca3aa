import { hasKind } from '@/lib/pseudocode';

import type { RunProfile } from '../analysis/runProfile';
import { findBest, getMaximum } from '../collections';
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

/** A sequence with less than this share of the busiest one's accesses is a minor one. */
const MAJOR_ACCESS_SHARE = 0.2;
const MAX_SEQUENCE_COUNT = 5;

export interface PanelSelection {
  /** The most instructive first. */
  panels: Panel[];
  /** False if the panels already show every variable. */
  needsChips: boolean;
}

function removeNulls(panels: (Panel | null)[]): Panel[] {
  return panels.filter(panel => panel !== null);
}

/** Major sequences in order of creation, then minor ones. Only the first can be bars. */
function createSequencePanels(profile: RunProfile, groups: ClassifiedGroup[], allowsBars: boolean) {
  const threshold = MAJOR_ACCESS_SHARE * getMaximum(groups, group => group.accessCount);
  return [
    ...groups.filter(group => group.accessCount >= threshold),
    ...groups.filter(group => group.accessCount < threshold && group.accessCount > 0),
  ]
    .slice(0, MAX_SEQUENCE_COUNT)
    .map((group, index) =>
      createSequencePanel(profile, group, allowsBars && index === 0 && group.shape === 'numbers')
    );
}

function listDataPanels(profile: RunProfile, width: number): (Panel | null)[] {
  const groups = classifyGroups(profile);
  const filterGroups = (...shapes: Shape[]) => groups.filter(group => shapes.includes(group.shape));
  const createTreePanels = (...shapes: Shape[]) =>
    filterGroups(...shapes).map(group => createImplicitTreePanel(profile, group));
  const gridPanels = filterGroups('grid').map(group => createGridPanel(profile, group));

  // Beside a graph or linked records, flat collections are bookkeeping and become chips.
  const graph = findBest(filterGroups('graph'), group =>
    Number(hasKind(group.largestValue, 'map'))
  );
  const nodePanels = removeNulls([
    graph ? createGraphPanel(profile, graph) : null,
    ...createLinkedPanels(profile),
  ]);
  if (nodePanels.length > 0) return [...nodePanels, ...gridPanels, ...createTreePanels('forest')];

  const structurePanels = removeNulls([
    ...createFilePanels(profile),
    ...createTreePanels('heap', 'forest'),
    ...gridPanels,
    ...createIntervalPanels(profile, filterGroups('intervals')),
  ]);
  const sequences = filterGroups('heap', 'forest').concat(filterGroups('numbers', 'cells'));
  if (structurePanels.length > 0) {
    return [...structurePanels, ...createSequencePanels(profile, sequences, false)];
  }

  // Recursion that swaps in place is best seen in its list; any other in its tree of calls.
  const callTree = createCallTreePanel(profile, width);
  return callTree && profile.swaps.length === 0
    ? [callTree, ...createSequencePanels(profile, sequences, false)]
    : [...createSequencePanels(profile, sequences, true), callTree];
}

export function selectPanels(profile: RunProfile, width: number): PanelSelection {
  const dataPanels = removeNulls(listDataPanels(profile, width));
  if (dataPanels.length > 0) return { panels: dataPanels, needsChips: true };
  const scalarPanel = createCallStackPanel(profile) ?? createBitsPanel(profile);
  if (scalarPanel) return { panels: [scalarPanel], needsChips: true };
  return { panels: removeNulls([createVariablesPanel(profile)]), needsChips: false };
}
