const APOSTROPHES_AND_ACCENTS = /['`‘’ʼ\u0300-\u036f]/g;
const WORD = /[\p{L}\p{N}]+/gu;
const ASCII_WORD = /[a-z0-9]+/g;
const NON_ASCII_CHARACTER = /[^ -~]/;

/** Splits `text` into lower-case words without accents or punctuation. */
export function extractWords(text: string): string[] {
  const plainText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(APOSTROPHES_AND_ACCENTS, '')
    // "A*" is spoken, and often typed, as "A star".
    .replace(/\ba\*/g, 'a star ');
  // Hermes matches a Unicode property class several times slower than an ASCII class.
  return plainText.match(NON_ASCII_CHARACTER.test(plainText) ? WORD : ASCII_WORD) ?? [];
}
