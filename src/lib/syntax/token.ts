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
