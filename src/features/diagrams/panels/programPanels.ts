import type { RunProfile } from '../analysis/runProfile';
import { findBest, removeDuplicates } from '../collections';
import { createChainLayout } from '../layout/chainLayout';
import { createGridLayout } from '../layout/gridLayout';
import { createOutputLayout } from '../layout/outputLayout';
import { createRowsLayout } from '../layout/rowsLayout';
import { createTreeLayout } from '../layout/treeLayout';
import { createVariablesLayout } from '../layout/variablesLayout';
import { buildBits } from '../model/bits';
import { buildCallStack } from '../model/callStack';
import { buildCallTree, createCallTree } from '../model/callTree';
import { buildFile } from '../model/file';
import { MAX_TREE_NODE_COUNT } from '../model/limits';
import { buildLinkedRecords } from '../model/linkedRecords';
import { buildOutput } from '../model/output';
import { buildVariables, createWriteHistory } from '../model/variables';
import { createPanel, type Panel } from './panel';

const MAX_FILE_COUNT = 4;
/** A call tree that would have to shrink below this fraction of its width is not drawn. */
const MIN_CALL_TREE_SCALE = 0.75;

export function createLinkedPanels({ run, samples }: RunProfile): (Panel | null)[] {
  if (!run.program?.records.length) return [];
  return [
    createPanel(samples, context => buildLinkedRecords(context, 'tree'), createTreeLayout),
    createPanel(samples, context => buildLinkedRecords(context, 'chain'), createChainLayout),
  ];
}

export function createFilePanels({ run, samples }: RunProfile): (Panel | null)[] {
  const events = run.steps.flatMap(({ event }) => (event.kind === 'file' ? event : []));
  const fileNames = removeDuplicates(events.map(event => event.fileName));
  return fileNames.slice(0, MAX_FILE_COUNT).map(name => {
    const hasRecords = events.some(
      ({ fileName, statement }) =>
        fileName === name && 'mode' in statement && statement.mode === 'RANDOM'
    );
    return createPanel(
      samples,
      context => buildFile(run, name, hasRecords ? 0 : 1, context),
      (fileSamples, width) => createRowsLayout(fileSamples, width, false)
    );
  });
}

function findRecursiveName({ analyses }: RunProfile): string | undefined {
  return [...analyses.values()].find(({ name, calledNames }) => calledNames.includes(name))?.name;
}

/** Null unless the recursion branches and its whole tree fits `width`. */
export function createCallTreePanel(
  profile: RunProfile,
  width: number
): { panel: Panel; parameterNames: string[] } | null {
  const name = findRecursiveName(profile);
  const calls = profile.calls.filter(call => call.name === name);
  if (calls.length > MAX_TREE_NODE_COUNT) return null;
  const tree = createCallTree(calls);
  const parentIds = tree.entries.flatMap(entry => entry.parentId ?? []);
  if (removeDuplicates(parentIds).length === parentIds.length) return null;
  const panel = createPanel(
    profile.samples,
    context => buildCallTree(tree, context),
    createTreeLayout
  );
  return panel && panel.fitToWidth(width).minWidth * MIN_CALL_TREE_SCALE <= width
    ? { panel, parameterNames: tree.parameterNames }
    : null;
}

/** Null unless a definition calls itself. */
export function createCallStackPanel(profile: RunProfile): Panel | null {
  if (!findRecursiveName(profile) || profile.calls.length === 0) return null;
  return createPanel(
    profile.samples,
    context => buildCallStack(profile.calls, context),
    (samples, width) => createRowsLayout(samples, width, true)
  );
}

/** Shows the scope that has the most bitwise operations. */
export function createBitsPanel({ analyses, samples }: RunProfile): Panel | null {
  const counts = [...analyses.values()].map(({ name, calledNames }) => ({
    name,
    operationCount: calledNames.filter(calledName => calledName.startsWith('BIT_')).length,
  }));
  const scope = findBest(counts, ({ operationCount }) => operationCount);
  if (!scope?.operationCount) return null;
  return createPanel(samples, context => buildBits(scope.name, context), createGridLayout);
}

export function createVariablesPanel({ run, samples }: RunProfile): Panel | null {
  const history = createWriteHistory(run);
  return createPanel(
    samples,
    context => buildVariables(run, history, context),
    createVariablesLayout
  );
}

export function createOutputPanel({ run, samples }: RunProfile): Panel | null {
  return run.output ? createPanel(samples, buildOutput, createOutputLayout) : null;
}
