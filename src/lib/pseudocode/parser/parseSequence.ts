import type { TokenStream } from './TokenStream';

type ItemParser<Item> = (stream: TokenStream) => Item;

/** Parses one or more items. */
export function parseCommaSeparated<Item>(
  stream: TokenStream,
  parseItem: ItemParser<Item>
): [Item, ...Item[]] {
  const items: [Item, ...Item[]] = [parseItem(stream)];
  while (stream.accept(',')) items.push(parseItem(stream));
  return items;
}

/** Parses from an opening bracket through `closingBracket`. A trailing comma is allowed. */
export function parseBracketed<Item>(
  stream: TokenStream,
  noun: string,
  closingBracket: string,
  parseItem: ItemParser<Item>
): Item[] {
  const { lineNumber } = stream.advance();
  const items: Item[] = [];
  while (!stream.isAt(closingBracket) && !stream.isAtLineEnd()) {
    items.push(parseItem(stream));
    if (!stream.accept(',')) break;
  }
  if (stream.accept(closingBracket)) return items;

  const next = stream.peek();
  const isOnSameLine = !stream.isAtLineEnd() && next.lineNumber === stream.peek(-1).lineNumber;
  if (isOnSameLine && next.kind !== 'keyword' && !')]}'.includes(next.text)) {
    stream.throwExpected(`a comma or ${closingBracket}`);
  }
  return stream.throwError(`This ${noun} needs a closing ${closingBracket}.`, lineNumber);
}
