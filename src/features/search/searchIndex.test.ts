import { buildSearchIndex, searchLessons } from './searchIndex';
import { splitTitleByMatch } from './splitTitleByMatch';

function searchTitles(lessons, query) {
  const index = buildSearchIndex(lessons.map(lesson => ({ summary: '', tags: [], ...lesson })));
  return searchLessons(index, query).map(({ title }) => title);
}

it('ranks exact, whole-word, prefix and other title matches, then tags, then the summary', () => {
  const rankedLessons = [
    { title: 'Sort' },
    { title: 'A very long bubble sort' },
    { title: 'Sorting networks' },
    { title: 'Resorts' },
    { title: 'Heap', tags: ['sort'] },
    { title: 'AVL', summary: 'Needs no sort.' },
  ];

  expect(searchTitles([...rankedLessons].reverse(), 'sort')).toEqual(
    rankedLessons.map(({ title }) => title)
  );
});

it.each([
  ['sort bubble', 'Bubble sort'],
  ['BÜBBLE', 'Bubble sort'],
  [' bubble ', 'Bubble sort'],
  ['bezout', 'Bézout coefficients'],
  ['breadth first', 'Breadth-first search'],
  ['linked–list', 'Linked list'],
  ['quicksort', 'Quick sort'],
  ['quick select', 'Quickselect'],
  ['two’s', "Two's complement"],
  ['twos', 'Two’s complement'],
  ['a star', 'A* search'],
  ['поиск', 'Поиск'],
])('finds %j in the title %j', (query, title) => {
  expect(searchTitles([{ title: 'Other' }, { title }], query)).toEqual([title]);
});

it.each(['((', '\\\\', '.*', '', 'sort missing'])('finds nothing for %j', query => {
  expect(searchTitles([{ title: 'Bubble sort' }], query)).toEqual([]);
});

it('matches words that are spread over the title, tags and summary', () => {
  const lesson = { title: 'Bubble sort', tags: ['exam'], summary: 'Swap neighbours.' };
  expect(searchTitles([lesson], 'swap exam bubble')).toEqual(['Bubble sort']);
});

it('does not join the end of one word to the start of the next', () => {
  expect(searchTitles([{ title: 'Heap and priority queue' }], 'dp')).toEqual([]);
});

it('ranks the lesson that a tag abbreviates above others with that tag', () => {
  const lessons = [
    { title: 'Flood fill', tags: ['bfs'] },
    { title: 'Breadth-first search', tags: ['bfs'] },
  ];
  expect(searchTitles(lessons, 'bfs')).toEqual(['Breadth-first search', 'Flood fill']);
});

it.each([
  ['Binary, decimal and hexadecimal', 'bin', ['Binary']],
  ['Quick sort', 'quicksort', ['Quick', 'sort']],
  ['Reverse a string', 'array', []],
])('marks the words of %j that match %j', (title, query, expectedWords) => {
  const matches = splitTitleByMatch(title, query).filter(({ isMatch }) => isMatch);
  expect(matches.map(({ text }) => text)).toEqual(expectedWords);
});
