import type { Lesson } from './lessonFiles';
import type { PythonRuntime } from './python/PythonRuntime';

const MAX_LINE_LENGTH = 72;
const MIN_WORD_COUNT = 150;
const MAX_WORD_COUNT = 350;
const QUESTION_COUNT = 3;
const MIN_TEST_CASE_COUNT = 4;

const CODE_FENCE = /^```(\w*)\n([^]*?)^```/gm;

/** Returns the failures of the rules that need no run of the lesson's programs. */
export async function checkText(lesson: Lesson, python: PythonRuntime): Promise<string[]> {
  return [
    ...checkLineLengths(lesson, 'algorithm'),
    ...checkLineLengths(lesson, 'python'),
    ...checkWordCount(lesson),
    ...(await checkPythonFences(lesson, python)),
    ...checkQuestions(lesson),
    ...checkTestCaseCount(lesson),
  ];
}

function checkLineLengths(lesson: Lesson, field: 'algorithm' | 'python'): string[] {
  return lesson[field].split('\n').flatMap((line, index) => {
    const { length } = Array.from(line);
    if (length <= MAX_LINE_LENGTH) return [];
    return `${field} line ${index + 1} has ${length} characters, expected at most ${MAX_LINE_LENGTH}`;
  });
}

function checkWordCount({ explanationMd }: Lesson): string[] {
  const words = explanationMd.replace(CODE_FENCE, '').split(/\s+/);
  const wordCount = words.filter(word => /[\p{L}\d]/u.test(word)).length;
  if (wordCount >= MIN_WORD_COUNT && wordCount <= MAX_WORD_COUNT) return [];
  return [`explanationMd has ${wordCount} words, expected ${MIN_WORD_COUNT} to ${MAX_WORD_COUNT}`];
}

async function checkPythonFences(lesson: Lesson, python: PythonRuntime): Promise<string[]> {
  const failures: string[] = [];
  for (const [, language, code = ''] of lesson.explanationMd.matchAll(CODE_FENCE)) {
    if (language !== 'python' && language !== 'py') continue;
    const syntaxError = await python.findSyntaxError(code);
    if (syntaxError) failures.push(`a Python fence does not compile: ${syntaxError}`);
  }
  return failures;
}

function checkQuestions({ questions }: Lesson): string[] {
  const failures = questions.flatMap(({ correctAnswer, incorrectAnswers }, index) => {
    const answers = [correctAnswer, ...incorrectAnswers].map(answer => answer.trim());
    const isUnique = new Set(answers).size === answers.length;
    return isUnique ? [] : [`question ${index + 1} has duplicate answers`];
  });
  if (questions.length !== QUESTION_COUNT) {
    failures.push(`has ${questions.length} questions, expected ${QUESTION_COUNT}`);
  }
  return failures;
}

function checkTestCaseCount({ testCases }: Lesson): string[] {
  const { size } = new Set(testCases.map(testCase => JSON.stringify(testCase)));
  if (size >= MIN_TEST_CASE_COUNT) return [];
  return [`has ${size} distinct test cases, expected at least ${MIN_TEST_CASE_COUNT}`];
}
