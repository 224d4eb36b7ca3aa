import { parseInline, type InlineNode } from './parseInline';

export type BlockNode =
  | { kind: 'heading'; level: number; content: InlineNode[] }
  | { kind: 'paragraph'; content: InlineNode[] }
  | { kind: 'fence'; language: string; source: string }
  | { kind: 'quote'; blocks: BlockNode[] }
  /** `startNumber` is null for a bulleted list. */
  | { kind: 'list'; startNumber: number | null; items: BlockNode[][] };

interface ParsedBlock {
  block: BlockNode;
  nextIndex: number;
}

const HEADING = /^ {0,3}(#{1,6})\s+(.*)$/;
const FENCE = /^( {0,3})(`{3,}|~{3,})([^`]*)$/;
const QUOTE_MARKER = /^ {0,3}> ?/;
const BULLET_MARKER = /^ ?[-*+]\s+/;
const NUMBER_MARKER = /^ ?\d{1,9}[.)]\s+/;
const INDENTATION = /^( {2,4}|\t)/;
// Only the number 1 interrupts a paragraph, so a wrapped sentence may end with "8." on a new line.
const PARAGRAPH_TERMINATORS = [/^\s*$/, HEADING, FENCE, QUOTE_MARKER, BULLET_MARKER, /^ ?1[.)]\s/];

/** Quote and list markers below this depth stay text. */
const MAX_NESTING_DEPTH = 4;

export function parseMarkdown(source: string): BlockNode[] {
  return parseBlocks(source.split(/\r\n?|\n/), 0);
}

function parseBlocks(lines: string[], depth: number): BlockNode[] {
  const blocks: BlockNode[] = [];
  let index = findLineIndex(lines, 0, isFilled);
  while (index < lines.length) {
    const { block, nextIndex } = parseBlock(lines, index, depth);
    blocks.push(block);
    index = findLineIndex(lines, nextIndex, isFilled);
  }
  return blocks;
}

function parseBlock(lines: string[], index: number, depth: number): ParsedBlock {
  const line = lines[index] ?? '';
  if (HEADING.test(line)) return parseHeading(line, index);
  if (FENCE.test(line)) return parseFence(lines, index);
  if (depth < MAX_NESTING_DEPTH) {
    if (QUOTE_MARKER.test(line)) return parseQuote(lines, index, depth);
    if (BULLET_MARKER.test(line)) return parseList(lines, index, depth, BULLET_MARKER);
    if (NUMBER_MARKER.test(line)) return parseList(lines, index, depth, NUMBER_MARKER);
  }
  return parseParagraph(lines, index);
}

function parseHeading(line: string, index: number): ParsedBlock {
  const [, marker = '', text = ''] = HEADING.exec(line) ?? [];
  return {
    block: { kind: 'heading', level: marker.length, content: parseInline(text.trim()) },
    nextIndex: index + 1,
  };
}

function parseFence(lines: string[], index: number): ParsedBlock {
  const [, indentation = '', marker = '', language = ''] = FENCE.exec(lines[index] ?? '') ?? [];
  const closingIndex = findLineIndex(lines, index + 1, line => line.trim().startsWith(marker));
  const source = lines
    .slice(index + 1, closingIndex)
    .map(line => (line.startsWith(indentation) ? line.slice(indentation.length) : line))
    .join('\n');
  return {
    block: { kind: 'fence', language: language.trim().toLowerCase(), source },
    nextIndex: closingIndex + 1,
  };
}

function parseQuote(lines: string[], index: number, depth: number): ParsedBlock {
  const nextIndex = findLineIndex(
    lines,
    index,
    line => !QUOTE_MARKER.test(line) && endsParagraph(line)
  );
  const quotedLines = lines.slice(index, nextIndex).map(line => line.replace(QUOTE_MARKER, ''));
  return { block: { kind: 'quote', blocks: parseBlocks(quotedLines, depth + 1) }, nextIndex };
}

function parseList(lines: string[], index: number, depth: number, marker: RegExp): ParsedBlock {
  const startNumber = marker === NUMBER_MARKER ? parseInt(lines[index] ?? '', 10) : null;
  const items: BlockNode[][] = [];
  let nextIndex = index;
  while (marker.test(lines[nextIndex] ?? '')) {
    const endIndex = findListItemEnd(lines, nextIndex, marker);
    const itemLines = lines
      .slice(nextIndex, endIndex)
      .map((line, lineIndex) => line.replace(lineIndex === 0 ? marker : INDENTATION, ''));
    items.push(parseBlocks(itemLines, depth + 1));
    nextIndex = endIndex;
  }
  return { block: { kind: 'list', startNumber, items }, nextIndex };
}

/** An item continues through blank lines, indented lines and unindented wrapped text. */
function findListItemEnd(lines: string[], itemIndex: number, marker: RegExp): number {
  return findLineIndex(lines, itemIndex + 1, (line, lineIndex) => {
    if (!isFilled(line) || INDENTATION.test(line)) return false;
    return marker.test(line) || endsParagraph(line) || !isFilled(lines[lineIndex - 1] ?? '');
  });
}

function parseParagraph(lines: string[], index: number): ParsedBlock {
  const nextIndex = findLineIndex(lines, index + 1, endsParagraph);
  const text = lines
    .slice(index, nextIndex)
    .map(line => line.trim())
    .join(' ');
  return { block: { kind: 'paragraph', content: parseInline(text) }, nextIndex };
}

function isFilled(line: string): boolean {
  return line.trim() !== '';
}

function endsParagraph(line: string): boolean {
  return PARAGRAPH_TERMINATORS.some(pattern => pattern.test(line));
}

/** The first index from `startIndex` that satisfies `predicate`, or `lines.length`. */
function findLineIndex(
  lines: string[],
  startIndex: number,
  predicate: (line: string, lineIndex: number) => boolean
): number {
  let index = startIndex;
  while (index < lines.length && !predicate(lines[index] ?? '', index)) index += 1;
  return index;
}
