import { LIMITS, throwLimitError, type Limit } from '../limits';
import { formatScalar } from './formatScalar';
import { isObjectValue, type ObjectValue, type Value } from './value';

const BRACKETS = { list: '[]', tuple: '()', set: '{}', map: '{}', record: '()' };
const MESSAGE_VALUE_LENGTH = 30;

/** Stops once `text` exceeds `maxLength`, so that shared structure costs no exponential time. */
class ValueWriter {
  text = '';
  isTooDeep = false;
  private readonly ancestorIds: number[] = [];

  constructor(private readonly maxLength: number) {}

  isStopped(): boolean {
    return this.isTooDeep || this.text.length > this.maxLength;
  }

  writeValue(value: Value): void {
    if (this.isStopped()) return;
    if (isObjectValue(value)) this.writeObject(value);
    else if (typeof value === 'string') this.text += formatScalar(value.slice(0, this.maxLength));
    else this.text += formatScalar(value);
  }

  private writeObject(object: ObjectValue): void {
    const brackets = BRACKETS[object.kind];
    if (this.ancestorIds.includes(object.id)) {
      this.text += object.kind === 'record' ? '...' : `${brackets[0]}...${brackets[1]}`;
    } else if (object.kind === 'set' && object.items.length === 0) {
      this.text += 'set()';
    } else if (this.ancestorIds.length >= LIMITS.valueDepth.maximum) {
      this.isTooDeep = true;
    } else {
      this.text += object.kind === 'record' ? `${object.typeName}(` : brackets[0];
      this.ancestorIds.push(object.id);
      this.writeContents(object);
      this.ancestorIds.pop();
      if (!this.isStopped()) this.text += brackets[1];
    }
  }

  private writeContents(object: ObjectValue): void {
    if (object.kind === 'map') {
      this.writeSeparated(object.entries, ({ key, value }) => {
        this.writeValue(key);
        this.text += ': ';
        this.writeValue(value);
      });
    } else if (object.kind === 'record') {
      this.writeSeparated(object.fields, ({ name, value }) => {
        this.text += `${name}=`;
        this.writeValue(value);
      });
    } else {
      this.writeSeparated(object.items, item => this.writeValue(item));
      if (object.kind === 'tuple' && object.items.length === 1) this.text += ',';
    }
  }

  private writeSeparated<Item>(items: readonly Item[], writeItem: (item: Item) => void): void {
    let separator = '';
    for (const item of items) {
      if (this.isStopped()) return;
      this.text += separator;
      writeItem(item);
      separator = ', ';
    }
  }
}

/** Cuts `text` to `maxLength`, ellipsis included, and never through a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, maxLength - 1).replace(/[\uD800-\uDBFF]$/, '')}…`;
}

/** Python's `repr`, for display: text past `maxLength` is replaced by an ellipsis. */
export function formatValue(value: Value, { maxLength = 200 } = {}): string {
  const writer = new ValueWriter(maxLength);
  writer.writeValue(value);
  return truncateText(writer.isTooDeep ? `${writer.text}…` : writer.text, maxLength);
}

/** Python's `str`, in full. Throws the error of `limit` rather than build a text far beyond it. */
export function convertToText(value: Value, limit: Limit = LIMITS.stringLength): string {
  if (typeof value === 'string') return value;
  // A character is at most two UTF-16 code units.
  const writer = new ValueWriter(2 * limit.maximum);
  writer.writeValue(value);
  if (writer.isStopped()) throwLimitError(writer.isTooDeep ? LIMITS.valueDepth : limit);
  return writer.text;
}

/** `formatValue`, short enough to stand inside a sentence. */
export function formatBriefly(value: Value): string {
  return formatValue(value, { maxLength: MESSAGE_VALUE_LENGTH });
}

/** Names a value with its type for an error message: "the string 'abc'". */
export function describeValue(value: Value): string {
  if (value === null) return 'NULL';
  const text = formatBriefly(value);
  if (isObjectValue(value)) return `the ${value.kind} ${text}`;
  if (typeof value === 'boolean') return text;
  return `the ${typeof value === 'string' ? 'string' : 'number'} ${text}`;
}

/** `formatBriefly`, with a record's linked objects left out: `Node(3, …)`. */
export function summarizeValue(value: Value): string {
  if (!isObjectValue(value) || value.kind !== 'record') return formatBriefly(value);
  const fields = value.fields.map(field =>
    isObjectValue(field.value) ? '…' : formatBriefly(field.value)
  );
  return truncateText(`${value.typeName}(${fields.join(', ')})`, MESSAGE_VALUE_LENGTH);
}
