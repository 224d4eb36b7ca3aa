import { router, type Href } from 'expo-router';

function getLessonHref(lessonId: string): Href {
  return { pathname: '/lesson/[lessonId]', params: { lessonId } };
}

export function openLesson(lessonId: string): void {
  router.navigate(getLessonHref(lessonId));
}

/** Replaces the open lesson, so Back returns to the list however many lessons were read. */
export function replaceLesson(lessonId: string): void {
  router.replace(getLessonHref(lessonId));
}
