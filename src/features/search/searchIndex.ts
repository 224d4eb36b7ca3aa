import { extractWords } from './extractWords';

interface SearchableLesson {
  title: string;
  summary: string;
  tags: readonly string[];
}

/** Each field holds normalized words with a space on both sides of each. */
interface IndexEntry<Lesson> {
  lesson: Lesson;
  title: string;
  tags: string;
  summary: string;
  titleInitials: string;
  titleWordCount: number;
  titleLetterCount: number;
  /** All fields without spaces. A term that is absent here cannot match any field. */
  allLetters: string;
}

export type SearchIndex<Lesson> = readonly IndexEntry<Lesson>[];

interface Term {
  text: string;
  /** Both patterns allow a space between letters, so `quicksort` matches "quick sort". */
  wholeWordPattern: RegExp;
  prefixPattern: RegExp;
}

/** Lower ranks are listed first. */
const RANK = {
  exactTitle: 0,
  titleWord: 1,
  titlePrefix: 2,
  /** A tag that abbreviates the lesson's own title, such as `bfs`. */
  titleAbbreviationTag: 3,
  titleSubstring: 4,
  tagWord: 5,
  tagSubstring: 6,
  summary: 7,
  none: Infinity,
};

function padWords(words: string[]): string {
  return ` ${words.join(' ')} `;
}

export function buildSearchIndex<Lesson extends SearchableLesson>(
  lessons: readonly Lesson[]
): SearchIndex<Lesson> {
  return lessons.map(lesson => {
    const titleWords = extractWords(lesson.title);
    const tagWords = extractWords(lesson.tags.join(' '));
    const summaryWords = extractWords(lesson.summary);
    const titleLetters = titleWords.join('');
    return {
      lesson,
      title: padWords(titleWords),
      tags: padWords(tagWords),
      summary: padWords(summaryWords),
      titleInitials: titleWords.map(word => word.charAt(0)).join(''),
      titleWordCount: titleWords.length,
      titleLetterCount: titleLetters.length,
      allLetters: titleLetters + tagWords.join('') + summaryWords.join(''),
    };
  });
}

/** `text` contains only letters and digits, so it needs no escaping. */
function createTerm(text: string): Term {
  const source = ` ${[...text].join(' ?')}`;
  return { text, prefixPattern: new RegExp(source), wholeWordPattern: new RegExp(`${source} `) };
}

function containsTerm(field: string, term: Term): boolean {
  return field.includes(term.text) || term.prefixPattern.test(field);
}

function rankTerm(entry: IndexEntry<unknown>, term: Term): number {
  if (term.wholeWordPattern.test(entry.title)) return RANK.titleWord;
  if (term.prefixPattern.test(entry.title)) return RANK.titlePrefix;
  if (entry.title.includes(term.text)) return RANK.titleSubstring;
  if (term.wholeWordPattern.test(entry.tags)) {
    return entry.titleInitials.startsWith(term.text) ? RANK.titleAbbreviationTag : RANK.tagWord;
  }
  if (containsTerm(entry.tags, term)) return RANK.tagSubstring;
  return containsTerm(entry.summary, term) ? RANK.summary : RANK.none;
}

/** A lesson ranks as its worst-matching term does, unless the terms spell its whole title. */
function rankEntry(entry: IndexEntry<unknown>, terms: Term[], joinedTerm: Term): number {
  const rank = Math.max(...terms.map(term => rankTerm(entry, term)));
  const isExactTitle =
    entry.titleLetterCount === joinedTerm.text.length &&
    (rank === RANK.titleWord || joinedTerm.wholeWordPattern.test(entry.title));
  return isExactTitle ? RANK.exactTitle : rank;
}

/** The lessons that match every word of `query`, by rank, title word count and index order. */
export function searchLessons<Lesson>(index: SearchIndex<Lesson>, query: string): Lesson[] {
  const words = extractWords(query);
  if (words.length === 0) return [];
  const candidates = index.filter(({ allLetters }) =>
    words.every(word => allLetters.includes(word))
  );
  if (candidates.length === 0) return [];

  const terms = words.map(createTerm);
  const joinedTerm = createTerm(words.join(''));
  return candidates
    .map(entry => ({ entry, rank: rankEntry(entry, terms, joinedTerm) }))
    .filter(({ rank }) => rank !== RANK.none)
    .sort(
      (left, right) =>
        left.rank - right.rank || left.entry.titleWordCount - right.entry.titleWordCount
    )
    .map(({ entry }) => entry.lesson);
}
