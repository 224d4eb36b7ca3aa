import path from 'node:path';
import { parseArgs } from 'node:util';

import { checkContent } from './checkContent';
import type { LessonReport } from './checkLesson';
import { RANDOM_CASE_COUNT } from './checkOracle';
import { checkServer } from './checkServer';
import { PythonRuntime } from './python/PythonRuntime';

const CONTENT_DIRECTORY = path.dirname(__dirname);

function printLessonReport(report: LessonReport): void {
  const { lessonId, defaultStepCount, statementCount, unlinkedLines, hasOracle } = report;
  const links = `${statementCount - unlinkedLines.length}/${statementCount} statements linked`;
  const oracle = hasOracle ? `${RANDOM_CASE_COUNT} random inputs` : 'no oracle';
  console.log(`${lessonId}: ${defaultStepCount} steps, ${links}, ${oracle}`);
  for (const line of unlinkedLines) console.log(`    unlinked ${line}`);
}

function reportOutcome(summary: string, failures: string[]): void {
  for (const failure of failures) console.log(`FAIL ${failure.replaceAll('\n', '\n    ')}`);
  console.log(`${summary} Failures: ${failures.length}.`);
  if (failures.length > 0) process.exitCode = 1;
}

async function runFileChecks(lessonIds: string[], python: PythonRuntime): Promise<void> {
  const report = await checkContent(CONTENT_DIRECTORY, lessonIds, python);
  const { lessonReports, linkedPercentage, failures } = report;
  if (lessonIds.length > 0) lessonReports.forEach(printLessonReport);
  const oracleCount = lessonReports.filter(lessonReport => lessonReport.hasOracle).length;
  reportOutcome(
    `Lessons checked: ${lessonReports.length} (${oracleCount} with an oracle). ` +
      `Executed statements linked: ${linkedPercentage.toFixed(1)}%.`,
    failures
  );
}

async function runServerChecks(url: string, lessonIds: string[], python: PythonRuntime) {
  const { checkedCount, skippedLessons, failures } = await checkServer(url, lessonIds, python);
  for (const skippedLesson of skippedLessons) console.log(`SKIP ${skippedLesson}`);
  reportOutcome(`Lessons checked: ${checkedCount}. Skipped: ${skippedLessons.length}.`, failures);
}

async function main(): Promise<void> {
  const { values, positionals: lessonIds } = parseArgs({
    options: { url: { type: 'string' } },
    allowPositionals: true,
  });
  const python = new PythonRuntime();
  try {
    if (values.url === undefined) await runFileChecks(lessonIds, python);
    else await runServerChecks(values.url, lessonIds, python);
  } finally {
    python.close();
  }
}

main().catch((error: unknown) => {
  console.error(String(error));
  process.exitCode = 1;
});
