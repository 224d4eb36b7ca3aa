import path from 'node:path';
import { buildSearchIndex, searchLessons } from '@/features/search/searchIndex';
import { listLessonFiles, readLesson } from './lessonFiles';

const lessons = listLessonFiles(path.join(__dirname, '..')).map(readLesson);
const index = buildSearchIndex(lessons);

it.each([
  ['sort bubble', 'bubble-sort'],
  ['BÜBBLE', 'bubble-sort'],
  [' bubble ', 'bubble-sort'],
  ['bfs', 'breadth-first-search'],
  ['breadth first', 'breadth-first-search'],
  ['dfs', 'depth-first-search'],
  ['bst', 'binary-search-tree'],
  ['kmp', 'knuth-morris-pratt'],
  ['gcd', 'gcd-and-lcm'],
  ['a*', 'a-star-search'],
  ['quicksort', 'quick-sort'],
  ['two’s', 'twos-complement'],
])('ranks the lesson for %j first: %s', (query, expectedId) => {
  expect(searchLessons(index, query)[0]?.id).toBe(expectedId);
});

it.each(['((', '\\\\'])('finds nothing for %j', query => {
  expect(searchLessons(index, query)).toEqual([]);
});

it('ranks every lesson first for its own title', () => {
  const firstResultIds = lessons.map(({ title }) => searchLessons(index, title)[0]?.id);
  expect(firstResultIds).toEqual(lessons.map(({ id }) => id));
});
