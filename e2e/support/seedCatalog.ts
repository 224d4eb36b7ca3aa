import { createCategory, createLesson, createQuestion } from '@test/factories';
import type { TestDatabase } from './TestDatabase';

export const QUESTIONS = [
  createQuestion(),
  createQuestion({ prompt: 'Is it stable?', correctAnswer: 'Yes', incorrectAnswers: ['No'] }),
];

export const BUBBLE_SORT = createLesson({
  videoId: 'abc123',
  python: 'items = [2, 1]\r\n\n\tprint(items)\n',
  questions: QUESTIONS,
});

const HEAP_SORT = createLesson({
  id: 'heap-sort',
  title: 'Heap sort',
  summary: 'Faster than bubble sort.',
  difficulty: 'hard',
});

/** Inserts six categories. The first has Bubble sort (Easy) and Heap sort (Hard). */
export async function seedCatalog(database: TestDatabase): Promise<void> {
  await database.insertCategories([
    createCategory(),
    ...['Control', 'Data', 'Strings', 'Recursion', 'Files'].map((name, index) =>
      createCategory({ id: name.toLowerCase(), name, order: index + 2 })
    ),
  ]);
  await database.insertLessons([HEAP_SORT, BUBBLE_SORT]);
}
