export type TokenKind =
  | 'keyword'
  | 'function'
  | 'identifier'
  | 'string'
  | 'number'
  | 'comment'
  | 'operator'
  | 'punctuation'
  | 'whitespace';

/** The texts of a tokenizer's tokens concatenate to its source. */
export interface Token {
  kind: TokenKind;
  text: string;
}

export const LINE_BREAK = /\r\n?|\n/;

/** 1 for an opening bracket, -1 for a closing one and 0 for any other token. */
export function getBracketDepthChange({ kind, text }: Token): number {
  if (kind !== 'punctuation') return 0;
  if ('([{'.includes(text)) return 1;
  return ')]}'.includes(text) ? -1 : 0;
}
