import { checkCatalog } from './checkCatalog';
import { checkLesson, type LessonReport } from './checkLesson';
import { readOracle } from './checkOracle';
import { type Lesson, listLessonFiles, readCategoryIds, readLesson } from './lessonFiles';
import type { PythonRuntime } from './python/PythonRuntime';

const MIN_LINKED_PERCENTAGE = 95;

export interface ContentReport {
  lessonReports: LessonReport[];
  linkedPercentage: number;
  /** Every failure; one that concerns a lesson starts with its ID. */
  failures: string[];
}

function getLinkedPercentage(reports: LessonReport[]): number {
  const statementCount = reports.reduce((total, report) => total + report.statementCount, 0);
  const unlinkedCount = reports.flatMap(report => report.unlinkedLines).length;
  return unlinkedCount === 0 ? 100 : 100 * (1 - unlinkedCount / statementCount);
}

/**
 * Checks the lesson files under `contentDirectory`. Given `lessonIds`, it reads only those files
 * and skips the rules that span lessons.
 */
export async function checkContent(
  contentDirectory: string,
  lessonIds: string[],
  python: PythonRuntime
): Promise<ContentReport> {
  const isWholeCatalog = lessonIds.length === 0;
  const files = listLessonFiles(contentDirectory).filter(
    file => isWholeCatalog || lessonIds.includes(file.id)
  );
  const failures = lessonIds
    .filter(id => !files.some(file => file.id === id))
    .map(id => `${id}: no lesson file has this ID`);

  const lessons: Lesson[] = [];
  const lessonReports: LessonReport[] = [];
  for (const file of files) {
    try {
      const lesson = readLesson(file);
      lessons.push(lesson);
      const report = await checkLesson(lesson, readOracle(contentDirectory, file.id), python);
      lessonReports.push(report);
      failures.push(...report.failures.map(failure => `${file.id}: ${failure}`));
    } catch (error) {
      failures.push(`${file.id}: ${String(error)}`);
    }
  }

  const linkedPercentage = getLinkedPercentage(lessonReports);
  if (isWholeCatalog) {
    failures.push(...checkCatalog(lessons, readCategoryIds(contentDirectory)));
    if (linkedPercentage < MIN_LINKED_PERCENTAGE) {
      failures.push(`fewer than ${MIN_LINKED_PERCENTAGE}% of executed statements are linked`);
    }
  }
  return { lessonReports, linkedPercentage, failures };
}
