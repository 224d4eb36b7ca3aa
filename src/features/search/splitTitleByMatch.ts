import { extractWords } from './extractWords';

interface TitleSegment {
  text: string;
  isMatch: boolean;
}

const WORD_SEPARATOR = /([\s,/-]+)/;
const MIN_JOINED_WORD_LENGTH = 3;

/** Splits `title` into words and separators, marking the words that `query` matches. */
export function splitTitleByMatch(title: string, query: string): TitleSegment[] {
  const terms = extractWords(query);
  const matchesWord = (word: string) =>
    terms.some(
      term => word.includes(term) || (word.length >= MIN_JOINED_WORD_LENGTH && term.includes(word))
    );
  return title
    .split(WORD_SEPARATOR)
    .map(text => ({ text, isMatch: extractWords(text).some(matchesWord) }));
}
