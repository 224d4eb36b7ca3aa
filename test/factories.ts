import type { CategoryRecord, LessonRecord, QuestionRecord } from '@/lib/api/contentApi';

const DEFAULT_UPDATED_AT = '2024-05-01T10:00:00.000Z';

export function createCategory(overrides: Partial<CategoryRecord> = {}): CategoryRecord {
  return {
    id: 'sorting',
    name: 'Sorting and searching',
    icon: 'bar-chart',
    order: 1,
    description: 'Put values in order, then find them fast.',
    published: true,
    deleted: false,
    updatedAt: DEFAULT_UPDATED_AT,
    ...overrides,
  };
}

export function createLesson(overrides: Partial<LessonRecord> = {}): LessonRecord {
  return {
    id: 'bubble-sort',
    categoryId: 'sorting',
    title: 'Bubble sort',
    summary: 'Swap neighbours until the list is in order.',
    difficulty: 'easy',
    algorithm: 'items ← [2, 1]\nSWAP items[0], items[1]\nOUTPUT items\n',
    python: 'items = [2, 1]\nitems[0], items[1] = items[1], items[0]\nprint(items)\n',
    tags: [],
    relatedIds: [],
    questions: [],
    order: 1,
    published: true,
    deleted: false,
    updatedAt: DEFAULT_UPDATED_AT,
    ...overrides,
  };
}

export function createQuestion(overrides: Partial<QuestionRecord> = {}): QuestionRecord {
  return {
    prompt: 'Which value is last after the first pass?',
    correctAnswer: 'The largest',
    incorrectAnswers: ['The smallest', 'The first'],
    explanation: 'Every comparison moves the larger value to the right.',
    ...overrides,
  };
}
