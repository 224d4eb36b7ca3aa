import {
  hasKind,
  isObjectValue,
  truncateText,
  type Call,
  type NamedValue,
  type Value,
} from '@/lib/pseudocode';

import type { StepContext } from '../analysis/stepContext';
import { removeDuplicates } from '../collections';
import { formatLabel } from './labels';
import type { Mark, NodeDiagram } from './types';

const MAX_CALL_LABEL_LENGTH = 30;
/** A longer list that is only reordered makes too wide a label. */
const MAX_SHORT_LIST_LENGTH = 3;

interface CallTreeEntry {
  call: Call;
  parentId: number | undefined;
  label: string;
  returnedLabel: string;
}

interface CallTree {
  title: string;
  parameterNames: string[];
  entries: CallTreeEntry[];
}

function formatArgument(value: Value): string {
  if (!hasKind(value, 'list') || value.items.length === 0) return formatLabel(value);
  const labels = value.items.slice(0, MAX_CALL_LABEL_LENGTH).map(formatLabel);
  return truncateText(labels.join(' '), MAX_CALL_LABEL_LENGTH);
}

/** The parameters that tell calls apart: a list or string that varies, or else the scalars that do. */
function selectParameters(argumentLists: NamedValue[][]): string[] {
  const listVaryingParameters = (measure: (value: Value) => unknown) =>
    (argumentLists[0] ?? [])
      .filter((_, index) => {
        const measures = argumentLists.map(args => measure(args[index]?.value ?? null));
        return removeDuplicates(measures).length > 1;
      })
      .map(argument => argument.name);
  const [collectionName] = listVaryingParameters(value => {
    if (!hasKind(value, 'list')) return typeof value === 'string' && value.length;
    return value.items.length <= MAX_SHORT_LIST_LENGTH ? formatArgument(value) : value.items.length;
  });
  return collectionName
    ? [collectionName]
    : listVaryingParameters(value => isObjectValue(value) || value);
}

/** `calls` are those of one recursive definition, in order. */
export function createCallTree(calls: readonly Call[]): CallTree {
  const names = selectParameters(calls.map(call => call.args));
  const entries = calls.map((call, index) => {
    const shownArguments = call.args.filter(({ name }) => names.includes(name));
    const label = shownArguments.map(({ value }) => formatArgument(value)).join(',');
    const { returnValue } = call;
    const result = returnValue === undefined ? '' : formatArgument(returnValue);
    const parent = calls
      .slice(0, index)
      .findLast(({ endStepIndex }) => (endStepIndex ?? Infinity) >= call.startStepIndex);
    return {
      call,
      parentId: parent?.id,
      label,
      returnedLabel: hasKind(returnValue, 'list') ? result : `${label}${result && '→'}${result}`,
    };
  });
  return {
    title: `${calls[0]?.name}(${names.join(', ')}) calls`,
    parameterNames: names,
    entries,
  };
}

/** The calls that have begun; one that has returned shows its result. */
export function buildCallTree({ title, entries }: CallTree, context: StepContext): NodeDiagram {
  const { stepIndex, state } = context;
  const isRunning = ({ call }: CallTreeEntry) => state.callStack[call.depth]?.id === call.id;
  const currentEntry = entries.findLast(isRunning);
  const getMark = (entry: CallTreeEntry): Mark => {
    if (entry.call.startStepIndex > stepIndex) return 'excluded';
    if (entry === currentEntry) return 'current';
    return isRunning(entry) ? 'referenced' : 'completed';
  };
  const nodes = entries.map(entry => {
    const { call, label, returnedLabel } = entry;
    const mark = getMark(entry);
    const hasReturned = (call.endStepIndex ?? Infinity) <= stepIndex;
    const shownLabel = hasReturned ? returnedLabel : label;
    const id = String(call.id);
    return { id, key: id, label: mark === 'excluded' ? '' : shownLabel, mark, pointerNames: [] };
  });
  const edges = entries
    .filter(entry => entry.parentId !== undefined)
    .map(entry => {
      const defaultMark: Mark = getMark(entry) === 'excluded' ? 'excluded' : 'none';
      return {
        sourceId: String(entry.parentId),
        targetId: String(entry.call.id),
        label: '',
        mark: isRunning(entry) ? ('current' as const) : defaultMark,
      };
    });
  return { kind: 'tree', title, nodes, edges, isDirected: false };
}
