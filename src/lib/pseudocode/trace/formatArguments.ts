import type { Frame } from '../runtime/objects';
import { summarizeValue } from '../values/formatValue';
import { hasKind, type NamedValue, type Value } from '../values/value';
import { Snapshot } from './Snapshot';

/** The longest code text in a step's sentence or a call's label. */
export const MAX_CODE_LENGTH = 56;

interface ArgumentLabel {
  value: Value;
  text: string;
  /** Replaces `text` if the value is omitted. */
  name: string;
}

/** The arguments as they were when the call began. */
export function getArguments(frame: Frame): NamedValue[] {
  const snapshot = new Snapshot(frame.startStepIndex);
  return frame.args.map(argument => snapshot.getNamedValue(argument));
}

/**
 * Maps and sets show by name. So do lists and tuples that are truncated or, longest first, exceed
 * `maxLength` together; the arguments that distinguish one call from the next then stay visible.
 */
function joinLabels(labels: ArgumentLabel[], maxLength: number): string {
  const namedLabels = new Set(
    labels.filter(({ value }) => hasKind(value, 'map') || hasKind(value, 'set'))
  );
  const joinTexts = () =>
    labels.map(label => (namedLabels.has(label) ? label.name : label.text)).join(', ');

  const sequenceLabels = labels
    .filter(({ value }) => hasKind(value, 'list') || hasKind(value, 'tuple'))
    .sort((first, second) => second.text.length - first.text.length);
  for (const label of sequenceLabels) {
    if (label.text.endsWith('…') || joinTexts().length > maxLength) namedLabels.add(label);
  }
  return joinTexts();
}

/** `graph, 'C', visited`. A name is the caller's variable or, failing that, the parameter. */
export function formatArguments(frame: Frame): string {
  const labels = getArguments(frame).map(({ name, value }, index) => {
    const expression = frame.argumentExpressions[index];
    return {
      value,
      text: summarizeValue(value),
      name: expression?.kind === 'variable' ? expression.name : name,
    };
  });
  return joinLabels(labels, MAX_CODE_LENGTH - `${frame.definition.name}()`.length);
}

/** `graph, node = 'C', visited` */
export function formatParameters(frame: Frame): string {
  const labels = getArguments(frame).map(({ name, value }) => ({
    value,
    text: `${name} = ${summarizeValue(value)}`,
    name,
  }));
  return joinLabels(labels, MAX_CODE_LENGTH);
}
