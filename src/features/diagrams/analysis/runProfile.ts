import { listCalls, type Call, type Program, type Run } from '@/lib/pseudocode';

import { analyzeScopes, type ScopeAnalysis } from './analyzeScopes';
import { getContainerId, type ContainerId } from './containers';
import { listSampleStepIndexes } from './sampleSteps';
import { createStepContext, type StepContext } from './stepContext';
import { listSwaps, type Swap } from './swaps';
import { findVariableGroups, type VariableGroup } from './variableGroups';

/** What is known about a whole run before any step is drawn. */
export interface RunProfile {
  run: Run;
  analyses: ReadonlyMap<string, ScopeAnalysis>;
  samples: readonly StepContext[];
  groups: readonly VariableGroup[];
  swaps: readonly Swap[];
  calls: readonly Call[];
  /** How many elements of each container the run reads, writes or removes. */
  accessCounts: ReadonlyMap<ContainerId | null, number>;
}

function countAccesses(run: Run): Map<ContainerId | null, number> {
  const counts = new Map<ContainerId | null, number>();
  for (const step of run.steps) {
    for (const { container } of step.accesses) {
      const containerId = getContainerId(container);
      counts.set(containerId, (counts.get(containerId) ?? 0) + 1);
    }
  }
  return counts;
}

export function profileRun(run: Run, program: Program): RunProfile {
  const analyses = analyzeScopes(program);
  const samples = listSampleStepIndexes(run).map(index => createStepContext(run, analyses, index));
  return {
    run,
    analyses,
    samples,
    groups: findVariableGroups(samples, [...analyses.values()]),
    swaps: listSwaps(run),
    calls: listCalls(run),
    accessCounts: countAccesses(run),
  };
}
