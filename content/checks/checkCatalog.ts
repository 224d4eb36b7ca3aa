import { DIFFICULTIES, type Lesson } from './lessonFiles';

/** Returns the failures of the rules that span lessons. */
export function checkCatalog(lessons: Lesson[], categoryIds: string[]): string[] {
  const failures: string[] = [];
  const lessonIds = lessons.map(lesson => lesson.id);

  lessons.forEach(({ id, categoryId, order, relatedIds }, index) => {
    if (lessonIds.indexOf(id) !== index) failures.push(`${id}: duplicate lesson ID`);
    if (!categoryIds.includes(categoryId)) failures.push(`${id}: unknown category ${categoryId}`);
    for (const relatedId of relatedIds) {
      if (relatedId === id) failures.push(`${id}: related to itself`);
      if (!lessonIds.includes(relatedId)) failures.push(`${id}: unknown related ID ${relatedId}`);
    }
    const duplicate = lessons
      .slice(0, index)
      .find(other => other.categoryId === categoryId && other.order === order);
    if (duplicate) failures.push(`${id}: duplicate order ${order}, also used by ${duplicate.id}`);
  });

  for (const categoryId of categoryIds) {
    const categoryLessons = lessons.filter(lesson => lesson.categoryId === categoryId);
    for (const difficulty of DIFFICULTIES) {
      if (categoryLessons.some(lesson => lesson.difficulty === difficulty)) continue;
      failures.push(`category ${categoryId} has no ${difficulty} lesson`);
    }
  }
  return failures;
}
