import {
  formatValue,
  getProgramState,
  isObjectValue,
  type Run,
  type Value,
} from '@/lib/pseudocode';

import type { StepContext } from '../analysis/stepContext';
import type { VariableCell, VariablesDiagram } from './types';

const MAX_PREVIOUS_VALUE_COUNT = 4;
const MAX_VALUE_LENGTH = 30;
const MAX_SHOWN_FRAME_COUNT = 3;

/** For each variable of each frame, the indexes of the steps that assign it. */
type WriteHistory = ReadonlyMap<string, number[]>;

export function createWriteHistory(run: Run): WriteHistory {
  const history = new Map<string, number[]>();
  run.steps.forEach(({ variableWrites }, stepIndex) => {
    for (const { frameId, name } of variableWrites) {
      const stepIndexes = history.get(`${frameId}:${name}`) ?? [];
      stepIndexes.push(stepIndex);
      history.set(`${frameId}:${name}`, stepIndexes);
    }
  });
  return history;
}

function formatVariable(value: Value): string {
  return formatValue(value, { maxLength: MAX_VALUE_LENGTH });
}

function readVariable(run: Run, stepIndex: number, frameId: number | null, name: string): Value {
  const { callStack, globals } = getProgramState(run, stepIndex);
  const variables = callStack.find(frame => frame.id === frameId)?.variables ?? globals;
  return variables.find(variable => variable.name === name)?.value ?? null;
}

/** Each scope's variables with their earlier values, the global scope first. */
export function buildVariables(
  run: Run,
  history: WriteHistory,
  context: StepContext
): VariablesDiagram {
  const { stepIndex, scopes } = context;
  const readNames = (run.steps[stepIndex]?.operands ?? []).flatMap(({ expression }) =>
    expression.kind === 'variable' ? expression.name : []
  );
  const localNames = scopes[0]?.bindings.map(binding => binding.name) ?? [];
  const shownScopes = scopes.filter(
    (scope, index) => index < MAX_SHOWN_FRAME_COUNT || scope.frameId === null
  );
  return {
    kind: 'variables',
    title: run.program?.definitions.length ? 'Global variables' : 'Variables',
    scopes: shownScopes.reverse().map(scope => {
      const { frameId, analysis, bindings } = scope;
      const variables = bindings.map(({ name, value, variableId }): VariableCell => {
        const writeIndexes = (history.get(`${frameId}:${name}`) ?? []).filter(
          index => index <= stepIndex
        );
        const isVisible = scope === scopes[0] || (frameId === null && !localNames.includes(name));
        const defaultMark = isVisible && readNames.includes(name) ? 'read' : 'none';
        const globalAlias =
          isObjectValue(value) && scopes.at(-1)?.bindings.find(binding => binding.value === value);
        return {
          key: variableId,
          name:
            globalAlias && globalAlias.variableId !== variableId
              ? `${name} = ${globalAlias.name}`
              : name,
          label: formatVariable(value),
          mark: writeIndexes.at(-1) === stepIndex ? 'written' : defaultMark,
          pointerNames: [],
          previousLabels: writeIndexes
            .slice(-MAX_PREVIOUS_VALUE_COUNT - 1, -1)
            .reverse()
            .map(index => formatVariable(readVariable(run, index, frameId, name))),
        };
      });
      return { heading: analysis.name && `Inside ${analysis.name}`, variables };
    }),
  };
}
