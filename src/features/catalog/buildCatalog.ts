import type { CatalogIndex } from './catalogSchemas';
import type { Catalog, LessonSummary } from './types';

function indexById<Item extends { id: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map(item => [item.id, item]));
}

/** Groups the sorted records of `index`, and hides lessons whose category is unknown. */
export function buildCatalog(index: CatalogIndex | null): Catalog {
  const categories = index?.categories.records ?? [];
  const lessonsByCategoryId = new Map<string, LessonSummary[]>(
    categories.map(category => [category.id, []])
  );
  index?.lessons.records.forEach(lesson =>
    lessonsByCategoryId.get(lesson.categoryId)?.push(lesson)
  );
  const lessons = [...lessonsByCategoryId.values()].flat();

  return {
    isDownloaded: index !== null,
    categories,
    categoriesById: indexById(categories),
    lessons,
    lessonsById: indexById(lessons),
    lessonsByCategoryId,
  };
}
