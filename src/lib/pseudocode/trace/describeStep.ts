import type { FileStatement } from '../parser/ast';
import { truncateText } from '../values/formatValue';
import { formatArguments, formatParameters, MAX_CODE_LENGTH } from './formatArguments';
import { getStep, type Run, type StepEvent } from './step';
import { StepFormatter } from './StepFormatter';

export interface SentenceSegment {
  kind: 'plain' | 'code';
  text: string;
}

export interface StepDescription {
  segments: SentenceSegment[];
  /** The answer, when the sentence is a question. */
  outcome?: boolean;
}

/** A template, then the code texts that replace its `{0}`, `{1}` and so on. */
type Sentence = [template: string, ...codeTexts: string[]];

type EventOf<Kind extends StepEvent['kind']> = StepEvent & { kind: Kind };

const MAX_ERROR_LENGTH = 140;

const KEYWORD_SENTENCES = {
  repeat: 'Start a pass of the loop',
  break: 'Leave the loop',
  continue: 'Skip to the next pass of the loop',
  try: 'Try the lines below',
  except: 'Handle the error',
};

// {0} is the result, {1} the collection, and the rest are the other arguments.
const BUILTIN_TEMPLATES: Partial<Record<string, string>> = {
  APPEND: 'Append {2} to {1}',
  EXTEND: 'Append the items of {2} to {1}',
  INSERT: 'Insert {3} into {1} at index {2}',
  ADD: 'Add {2} to {1}',
  REMOVE: 'Remove {2} from {1}',
  POP: 'Remove {0} from {1}',
  POP_FIRST: 'Remove {0} from the front of {1}',
  HEAP_PUSH: 'Push {2} onto {1}',
  HEAP_POP: 'Pop {0} from {1}',
};

// {0} is the file's name, and {1} the mode or the value.
const FILE_TEMPLATES: Record<FileStatement['kind'], string> = {
  openFile: 'Open {0} for {1}',
  closeFile: 'Close {0}',
  readFile: 'Read {1} from {0}',
  writeFile: 'Write {1} to {0}',
  seek: 'Go to record {1} of {0}',
  getRecord: 'Read {1} from {0}',
  putRecord: 'Write {1} to {0}',
};

function describeBuiltin({ call, result }: EventOf<'builtin'>, formatter: StepFormatter): Sentence {
  const argumentTexts = call.args.map((argument, index) =>
    index === 0 ? formatter.formatReference(argument) : formatter.formatResult(argument)
  );
  const template = BUILTIN_TEMPLATES[call.name];
  if (!template) return ['Call {0}', `${call.name}(${argumentTexts.join(', ')})`];
  return [template, formatter.formatValue(result), ...argumentTexts];
}

function describeEvent(
  event: Exclude<StepEvent, { kind: 'error' }>,
  formatter: StepFormatter
): Sentence {
  const targetTexts =
    'targets' in event ? event.targets.map(target => formatter.formatReference(target)) : [];
  switch (event.kind) {
    case 'assign':
    case 'iterate':
      return ['Set {0} to {1}', targetTexts.join(', '), formatter.formatAssigned(event)];
    case 'input':
      return ['Read {1} into {0}', ...targetTexts, formatter.formatValue(event.value)];
    case 'swap':
      return ['Swap {0} and {1}', ...targetTexts];
    case 'loopEnd':
      return ['No more values for {0}, so the loop ends', targetTexts.join(', ')];
    case 'awaitInput':
      return ['Enter a value for {0}', ...targetTexts];
    case 'condition': {
      const { kind } = event.condition;
      const template = kind === 'comparison' || kind === 'logical' ? 'Is {0}?' : 'Is {0} true?';
      return [template, formatter.formatCondition(event.condition)];
    }
    case 'case':
      return ['Find the case for {0}', formatter.formatValue(event.subject)];
    case 'when': {
      const subject = formatter.formatValue(event.subject);
      const values = event.values.map(value => formatter.formatResult(value)).join(', ');
      if (event.values.length > 1) return ['Is {0} one of {1}?', subject, values];
      return ['Is {0}?', `${subject} = ${values}`];
    }
    case 'call':
      return ['Call {0}', `${event.callee.definition.name}(${formatArguments(event.callee)})`];
    case 'enter': {
      const template = event.callee.args.length > 0 ? 'Start {0} with {1}' : 'Start {0}';
      return [template, event.callee.definition.name, formatParameters(event.callee)];
    }
    case 'builtin':
      return describeBuiltin(event, formatter);
    case 'return':
      if (event.value === undefined) return ['Return'];
      return ['Return {0}', formatter.formatValue(event.value)];
    case 'output':
      if (event.text.trim() === '') return ['Output a blank line'];
      return ['Output {0}', event.text.replace(/\n/g, ' ')];
    case 'file': {
      const { statement, fileName, value } = event;
      const detail = statement.kind === 'openFile' ? statement.mode : formatter.formatValue(value);
      return [FILE_TEMPLATES[statement.kind], fileName, detail];
    }
    default:
      return [KEYWORD_SENTENCES[event.kind]];
  }
}

function fillTemplate([template, ...codeTexts]: Sentence): SentenceSegment[] {
  // Splitting on a capturing group leaves the placeholders' numbers at the odd indexes.
  return template
    .split(/\{(\d)\}/)
    .map((part, index): SentenceSegment => {
      if (index % 2 === 0) return { kind: 'plain', text: part };
      return { kind: 'code', text: truncateText(codeTexts[Number(part)] ?? '', MAX_CODE_LENGTH) };
    })
    .filter(segment => segment.text !== '');
}

/** One short sentence about the step at `stepIndex`, with its real values. */
export function describeStep(run: Run, stepIndex: number): StepDescription {
  const step = getStep(run, stepIndex);
  const { event } = step;
  if (event.kind === 'error') {
    const text = truncateText(`Error: ${event.text}`, MAX_ERROR_LENGTH);
    return { segments: [{ kind: 'plain', text }] };
  }
  const segments = fillTemplate(describeEvent(event, new StepFormatter(step, stepIndex)));
  return 'outcome' in event ? { segments, outcome: event.outcome } : { segments };
}
