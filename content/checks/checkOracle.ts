import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { formatInput, type LessonViews } from './LessonViews';
import type { PythonRuntime } from './python/PythonRuntime';

export const RANDOM_CASE_COUNT = 40;

export function readOracle(contentDirectory: string, lessonId: string): string | undefined {
  const fileName = `${lessonId.replaceAll('-', '_')}.py`;
  const filePath = path.join(contentDirectory, 'checks', 'oracles', fileName);
  return existsSync(filePath) ? readFileSync(filePath, 'utf8') : undefined;
}

/** Runs both views on the oracle's seeded random inputs, and returns the first failure. */
export async function checkOracle(
  oracleSource: string,
  views: LessonViews,
  python: PythonRuntime
): Promise<string[]> {
  for (let seed = 0; seed < RANDOM_CASE_COUNT; seed++) {
    const testCase = await python.generateCase(oracleSource, seed);
    const { output, failure } = await views.runCase(testCase);
    if (failure) return [`oracle seed ${seed}: ${failure}`];
    if (testCase.expectedOutput !== undefined) continue;
    if (await python.isValidOutput(oracleSource, seed, output)) continue;
    return [
      `oracle seed ${seed}: is_valid_output did not return True\n` +
        `input:      ${formatInput(testCase)}\n` +
        `both views: ${JSON.stringify(output)}`,
    ];
  }
  return [];
}
