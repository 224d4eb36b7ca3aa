import assert from 'node:assert';
import path from 'node:path';
import { listLessonFiles, readLesson, type Lesson } from '../../content/checks/lessonFiles';
import { REPOSITORY_ROOT } from '../../dev/processes';

export const CONTENT_DIRECTORY = path.join(REPOSITORY_ROOT, 'content');

export function readContentLesson(lessonId: string): Lesson {
  const file = listLessonFiles(CONTENT_DIRECTORY).find(({ id }) => id === lessonId);
  assert(file, `lessonId must name a file in content/lessons, received "${lessonId}"`);
  return readLesson(file);
}
