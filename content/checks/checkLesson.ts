import { hasLinksForAllOutput } from '@/lib/pseudocode/alignment/alignLines';

import { checkOracle } from './checkOracle';
import { checkText } from './checkText';
import type { Lesson } from './lessonFiles';
import { LessonViews } from './LessonViews';
import { type LinkCoverage, measureLinkCoverage } from './linkCoverage';
import type { PythonRuntime } from './python/PythonRuntime';

const MAX_DEFAULT_STEP_COUNT = 400;

export interface LessonReport extends LinkCoverage {
  lessonId: string;
  defaultStepCount: number;
  hasOracle: boolean;
  failures: string[];
}

export async function checkLesson(
  lesson: Lesson,
  oracleSource: string | undefined,
  python: PythonRuntime
): Promise<LessonReport> {
  const failures = await checkText(lesson, python);
  const views = new LessonViews(lesson, python);

  let defaultStepCount: number | undefined;
  for (const [index, testCase] of lesson.testCases.entries()) {
    const { stepCount, failure } = await views.runCase(testCase);
    if (failure) failures.push(`test case ${index + 1}: ${failure}`);
    if (!testCase.inputs) defaultStepCount ??= stepCount;
  }
  if (defaultStepCount === undefined) {
    failures.push('no test case runs the default input; add one without `inputs`');
  } else if (defaultStepCount > MAX_DEFAULT_STEP_COUNT) {
    failures.push(
      `the default input takes ${defaultStepCount} steps, expected at most ${MAX_DEFAULT_STEP_COUNT}`
    );
  }

  if (oracleSource !== undefined)
    failures.push(...(await checkOracle(oracleSource, views, python)));
  if (views.executedLineNumbers.size > 0 && !hasLinksForAllOutput(lesson.algorithm, views.links)) {
    failures.push('an OUTPUT statement has no link, so the Python view would show no output');
  }
  return {
    lessonId: lesson.id,
    defaultStepCount: defaultStepCount ?? 0,
    hasOracle: oracleSource !== undefined,
    failures,
    ...measureLinkCoverage(views),
  };
}
