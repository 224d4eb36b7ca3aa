import { readToken } from '../../syntax/tokenizePseudocode';
import { ProgramError } from '../errors';
import { truncateText } from '../values/formatValue';
import { convertWord, quoteText } from './convertWord';
import { parseLiteral } from './programInputs';
import {
  allowsKind,
  allowsTupleLength,
  describeShape,
  findCollectionKind,
  getEntryShape,
  getItemShape,
  includesKind,
  type CollectionKind,
  type Shape,
} from './shape';

const CLOSING_BRACKETS: Partial<Record<string, string>> = { '[': ']', '(': ')', '{': '}' };
const END_OF_TEXT = '';
const MAX_QUOTED_LENGTH = 20;

const WHITESPACE = /\s*/y;
const WORD = /[^\s,()[\]{}]*/y;
const PHRASE = /[^,\n()[\]{}]*/y;
const MAP_KEY = /[^:,()[\]{}]*/y;
const MAP_CONTENTS = /\s*\}|[^{}]*:/y;

export function throwInputError(message: string): never {
  throw new ProgramError('syntax', message);
}

function throwMismatch(shape: Shape, typedText: string): never {
  const quoted = truncateText(typedText, MAX_QUOTED_LENGTH);
  return throwInputError(`Enter ${describeShape(shape)}, in place of ${quoted}.`);
}

function formatCollection(kind: CollectionKind, items: string[]): string {
  const contents = items.join(', ');
  if (kind === 'list') return `[${contents}]`;
  if (kind === 'tuple') return items.length === 1 ? `(${contents},)` : `(${contents})`;
  return kind === 'set' && items.length === 0 ? 'SET()' : `{${contents}}`;
}

/**
 * Reads text as a learner types it and returns pseudocode literals. The expected shape decides what
 * is ambiguous: `3` is a string in a list of strings, and `[1, 2]` is a tuple in a list of tuples.
 */
export class InputReader {
  private offset = 0;

  constructor(private readonly text: string) {}

  /** Reads the whole text as one value. */
  readSingleValue(shape: Shape): string {
    const literal = this.readValue(shape);
    this.accept(',');
    if (this.peek() === END_OF_TEXT) return literal;
    return throwInputError(`Enter ${describeShape(shape)}, with nothing after it.`);
  }

  /** Reads items through `closingBracket`, or by default to the end of the text. */
  readItems(shape: Shape, kind: CollectionKind, closingBracket = END_OF_TEXT): string {
    const items: string[] = [];
    while (!this.accept(closingBracket)) {
      const next = this.peek();
      if (next === END_OF_TEXT || ')]}'.includes(next)) {
        if (closingBracket === END_OF_TEXT) throwInputError(`This ${next} has no opening bracket.`);
        throwInputError(
          `This ${kind === 'tuple' ? 'group' : kind} needs a closing ${closingBracket}.`
        );
      }
      items.push(
        kind === 'map' ? this.readEntry(shape) : this.readValue(getItemShape(shape, items.length))
      );
      this.accept(',');
    }
    const literal = formatCollection(kind, items);
    if (kind === 'tuple' && !allowsTupleLength(shape, items.length)) throwMismatch(shape, literal);
    return literal;
  }

  private readEntry(shape: Shape): string {
    const key = this.readValue(getEntryShape(shape, 'key'), MAP_KEY);
    if (!this.accept(':')) {
      throwInputError(`Put a colon and a value after ${truncateText(key, MAX_QUOTED_LENGTH)}.`);
    }
    return `${key}: ${this.readValue(getEntryShape(shape, 'value'))}`;
  }

  private readValue(shape: Shape, wordPattern = this.getWordPattern(shape)): string {
    const next = this.peek();
    const closingBracket = CLOSING_BRACKETS[next];
    if (closingBracket) {
      this.offset += 1;
      const typedKind = this.getBracketKind(next);
      const kind = allowsKind(shape, typedKind) ? typedKind : findCollectionKind(shape);
      return kind
        ? this.readItems(shape, kind, closingBracket)
        : throwMismatch(shape, `${next}…${closingBracket}`);
    }
    const token = readToken(this.text, this.offset);
    if (token.kind === 'string') return this.readQuotedText(token.text, shape);

    const word = this.matchText(wordPattern).trimEnd();
    if (word === '') throwInputError(`A value is missing. Enter ${describeShape(shape)}.`);
    this.offset += word.length;
    return convertWord(word, shape) ?? throwMismatch(shape, `“${word}”`);
  }

  private readQuotedText(quotedText: string, shape: Shape): string {
    const literal = parseLiteral(quotedText);
    if (literal.kind !== 'literal' || !allowsKind(shape, 'string'))
      throwMismatch(shape, quotedText);
    this.offset += quotedText.length;
    return quoteText(String(literal.value));
  }

  /** Once commas separate strings, a space is part of one: `New York, Paris`. */
  private getWordPattern(shape: Shape): RegExp {
    const isOnlyText = includesKind(shape, 'string') && !includesKind(shape, 'number');
    return isOnlyText && this.hasCommaInCurrentBrackets() ? PHRASE : WORD;
  }

  private hasCommaInCurrentBrackets(): boolean {
    const nextDelimiter = this.text.charAt(this.offset + this.matchText(PHRASE).length);
    return nextDelimiter === ',' || this.text.slice(0, this.offset).trimEnd().endsWith(',');
  }

  private getBracketKind(openingBracket: string): CollectionKind {
    if (openingBracket !== '{') return openingBracket === '[' ? 'list' : 'tuple';
    return this.matchText(MAP_CONTENTS) ? 'map' : 'set';
  }

  private matchText(pattern: RegExp): string {
    pattern.lastIndex = this.offset;
    return pattern.exec(this.text)?.[0] ?? '';
  }

  /** Skips whitespace and returns the next character. */
  private peek(): string {
    this.offset += this.matchText(WHITESPACE).length;
    return this.text.charAt(this.offset);
  }

  private accept(character: string): boolean {
    if (this.peek() !== character) return false;
    this.offset += character.length;
    return true;
  }
}
