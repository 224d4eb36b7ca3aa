import { hasKind } from '@/lib/pseudocode';

import { listAlignments } from '../analysis/alignments';
import { createAssignmentLookup } from '../analysis/assignments';
import type { RunProfile } from '../analysis/runProfile';
import type { StepContext } from '../analysis/stepContext';
import { resolveGroup, type ResolvedGroup } from '../analysis/variableGroups';
import { getMaximum } from '../collections';
import { createGraphLayout } from '../layout/graphLayout';
import { createGridLayout } from '../layout/gridLayout';
import { createIntervalsLayout } from '../layout/intervalsLayout';
import type { LayoutFactory } from '../layout/scene';
import { createSequenceLayout } from '../layout/sequenceLayout';
import { createTowersLayout } from '../layout/towersLayout';
import { createTreeLayout } from '../layout/treeLayout';
import { listEntries } from '../model/elements';
import { buildGraph } from '../model/graph';
import { findGraphOverlays } from '../model/graphOverlays';
import { buildGrid } from '../model/grid';
import { buildHeapTree, buildParentForest } from '../model/implicitTrees';
import { buildIntervals, parseInterval } from '../model/intervals';
import { isSymmetric, parseGraph } from '../model/parseGraph';
import { buildSequence } from '../model/sequence';
import type { Diagram } from '../model/types';
import type { ClassifiedGroup } from './classifyGroups';
import { createPanel, type Panel, type PanelOptions } from './panel';

function createGroupPanel<Model extends Diagram>(
  { samples }: RunProfile,
  group: ClassifiedGroup,
  buildDiagram: (resolved: ResolvedGroup, context: StepContext) => Model | null,
  createLayout: LayoutFactory<Model>,
  options: PanelOptions = { group, overflow: 'below' }
): Panel | null {
  const buildIfInScope = (context: StepContext) => {
    const resolved = resolveGroup(group, context);
    return resolved && buildDiagram(resolved, context);
  };
  return createPanel(samples, buildIfInScope, createLayout, options);
}

export function createGraphPanel(profile: RunProfile, group: ClassifiedGroup): Panel | null {
  const graph = parseGraph(group.largestValue);
  // An edge list does not say whether it is directed; a program that computes distances implies it.
  const isDirected = hasKind(group.largestValue, 'map')
    ? graph !== null && !isSymmetric(graph)
    : profile.groups.some(({ names }) => names.some(name => /dist|in_degree/.test(name)));
  const findOverlays = (context: StepContext) => {
    const value = resolveGroup(group, context)?.value ?? null;
    const currentGraph = parseGraph(value);
    return currentGraph && findGraphOverlays(value, currentGraph, context);
  };
  const hasResults = (context: StepContext) => {
    const overlays = findOverlays(context);
    return Boolean(overlays?.visited ?? overlays?.distances ?? overlays?.selection);
  };
  // Once the results go out of scope, the panel keeps its last diagram instead of a bare graph.
  const lastResultStepIndex = profile.samples.findLast(hasResults)?.stepIndex ?? Infinity;
  const isFinished = (context: StepContext) =>
    context.stepIndex > lastResultStepIndex && !hasResults(context);
  return createGroupPanel(
    profile,
    group,
    (resolved, context) => (isFinished(context) ? null : buildGraph(resolved, context, isDirected)),
    createGraphLayout,
    { group, overflow: 'below', findOverlays }
  );
}

/** The tree view of a heap or parent table. The variable also keeps its cells or its chip. */
export function createImplicitTreePanel(profile: RunProfile, group: ClassifiedGroup): Panel | null {
  const buildTree = (resolved: ResolvedGroup, context: StepContext) =>
    group.heapRootIndex === undefined
      ? buildParentForest(resolved, context)
      : buildHeapTree(resolved, context, profile.swaps, group.heapRootIndex);
  return createGroupPanel(profile, group, buildTree, createTreeLayout, { overflow: 'below' });
}

/** The variables into which a FOR EACH loop unpacks the group's rows. */
function findColumnNames({ analyses }: RunProfile, { names }: ClassifiedGroup): string[] {
  const unpackingLoop = [...analyses.values()]
    .flatMap(analysis => analysis.loops)
    .find(loop => loop.targetNames.length > 1 && names.some(name => name === loop.iterablePath));
  return unpackingLoop?.targetNames ?? [];
}

export function createGridPanel(profile: RunProfile, group: ClassifiedGroup): Panel | null {
  const isAssigned = createAssignmentLookup(profile.run);
  const columnNames = findColumnNames(profile, group);
  return createGroupPanel(
    profile,
    group,
    (resolved, context) => buildGrid(resolved, context, isAssigned, columnNames),
    group.shape === 'towers' ? createTowersLayout : createGridLayout
  );
}

/** The panels share one scale. The result and the list it is built from come first. */
export function createIntervalPanels(profile: RunProfile, groups: readonly ClassifiedGroup[]) {
  const intervals = groups
    .flatMap(group => listEntries(group.largestValue))
    .flatMap(entry => parseInterval(entry.value) ?? []);
  const domain = [
    Math.min(...intervals.map(interval => interval.start)),
    Math.max(...intervals.map(interval => interval.end)),
  ] as const;
  return [...groups.slice(-2), ...groups.slice(0, -2)].map(group =>
    createGroupPanel(
      profile,
      group,
      (resolved, context) => buildIntervals(resolved, context, domain, group === groups.at(-1)),
      createIntervalsLayout
    )
  );
}

export function createSequencePanel(
  profile: RunProfile,
  group: ClassifiedGroup,
  prefersBars: boolean
): Panel | null {
  const alignments =
    typeof group.largestValue === 'string'
      ? listAlignments(profile).filter(
          ({ text, pattern }) => group.largestValue === text || group.largestValue === pattern
        )
      : [];
  const hasOffsets = alignments.some(({ offset }) => offset > 0);
  const columnCount = getMaximum(alignments, ({ text, pattern, offset }) =>
    Math.max(text.length, offset + pattern.length)
  );
  const buildDiagram = (resolved: ResolvedGroup, context: StepContext) => {
    const diagram = buildSequence(resolved, context, profile.swaps);
    if (!hasOffsets) return diagram;
    const latest = alignments.findLast(({ stepIndex }) => stepIndex <= context.stepIndex);
    const offset = latest?.pattern === resolved.value ? latest.offset : 0;
    return { ...diagram, alignment: { offset, columnCount } };
  };
  return createGroupPanel(
    profile,
    group,
    buildDiagram,
    (samples, width) => createSequenceLayout(samples, width, prefersBars),
    { group, overflow: 'omit' }
  );
}
