import { allowsKind, type LiteralKind, type Shape } from './shape';

const NUMBER_TEXT = /^[+-]?(?:\d+(?:\.\d+)?|\.\d+)(?:e[+-]?\d+)?$/;
const INFINITY_TEXT = /^(-?)(?:inf|infinity|∞)$/;

const ESCAPE_SEQUENCES: Partial<Record<string, string>> = { '\n': 'n', '\r': 'r', '\t': 't' };

export function quoteText(text: string): string {
  const escaped = text.replace(/["\\\n\r\t]/g, match => `\\${ESCAPE_SEQUENCES[match] ?? match}`);
  return `"${escaped}"`;
}

function interpretWord(word: string): { kind: LiteralKind; literal: string } | undefined {
  const text = word.toLowerCase().replace(/[−–]/g, '-');
  if (NUMBER_TEXT.test(text)) return { kind: 'number', literal: text };
  if (INFINITY_TEXT.test(text)) {
    return { kind: 'number', literal: text.replace(INFINITY_TEXT, '$1INFINITY') };
  }
  if (text === 'true' || text === 'false') return { kind: 'boolean', literal: text.toUpperCase() };
  return text === 'none' || text === 'null' ? { kind: 'null', literal: 'NULL' } : undefined;
}

/** The literal that an unquoted `word` stands for, or undefined if `shape` allows none. */
export function convertWord(word: string, shape: Shape): string | undefined {
  const meaning = interpretWord(word);
  if (meaning && allowsKind(shape, meaning.kind)) return meaning.literal;
  return allowsKind(shape, 'string') ? quoteText(word) : undefined;
}
