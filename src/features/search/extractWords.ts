const APOSTROPHES_AND_ACCENTS = /['`‘’ʼ\u0300-\u036f]/g;
const WORD = /[\p{L}\p{N}]+/gu;

/** Splits `text` into lower-case words without accents or punctuation. */
export function extractWords(text: string): string[] {
  const plainText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(APOSTROPHES_AND_ACCENTS, '')
    // "A*" is spoken, and often typed, as "A star".
    .replace(/\ba\*/g, 'a star ');
  return plainText.match(WORD) ?? [];
}
