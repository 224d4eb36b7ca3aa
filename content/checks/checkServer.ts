import * as v from 'valibot';

import { runProgram } from '@/lib/pseudocode';

import { LessonViews } from './LessonViews';
import type { PythonRuntime } from './python/PythonRuntime';

const responseSchema = v.object({
  items: v.array(v.object({ id: v.string(), algorithm: v.string(), python: v.string() })),
});

export interface ServerReport {
  checkedCount: number;
  /** Valid lessons whose views cannot be compared, each with the reason. */
  skippedLessons: string[];
  failures: string[];
}

async function fetchLessons(serverUrl: string) {
  const url = `${serverUrl.replace(/\/$/, '')}/v1/lessons`;
  // The response's Python is executed, so it must come from the named server itself.
  const response = await fetch(url, { redirect: 'manual' }).catch((cause: unknown) => {
    throw new Error(`GET ${url} failed; --url must be the address of a running server`, { cause });
  });
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
  return v.parse(responseSchema, await response.json()).items;
}

function findSkipReason(algorithm: string): string | undefined {
  const { program, status, error } = runProgram(algorithm);
  if (!program && error) {
    return `the pseudocode is not executable: line ${error.lineNumber}: ${error.message}`;
  }
  return status === 'awaitingInput' ? 'it needs INPUT' : undefined;
}

/** Checks that both views agree on their default input, for the lessons that a server publishes. */
export async function checkServer(
  serverUrl: string,
  lessonIds: string[],
  python: PythonRuntime
): Promise<ServerReport> {
  const lessons = (await fetchLessons(serverUrl)).filter(
    lesson => lessonIds.length === 0 || lessonIds.includes(lesson.id)
  );
  const failures = lessonIds
    .filter(id => !lessons.some(lesson => lesson.id === id))
    .map(id => `${id}: the server publishes no lesson with this ID`);

  const skippedLessons: string[] = [];
  for (const lesson of lessons) {
    const skipReason = findSkipReason(lesson.algorithm);
    if (skipReason) {
      skippedLessons.push(`${lesson.id}: ${skipReason}`);
      continue;
    }
    const failure = await new LessonViews(lesson, python)
      .runCase({})
      .then(result => result.failure, String);
    if (failure) failures.push(`${lesson.id}: ${failure}`);
  }
  return { checkedCount: lessons.length - skippedLessons.length, skippedLessons, failures };
}
