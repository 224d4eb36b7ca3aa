import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import type { ContentTable } from '../database/schema.js';
import { categoriesFileSchema, lessonFileSchema } from './fileSchemas.js';
import { readYamlFile } from './readYamlFile.js';

export interface SourceRecord {
  /** Where the record was read, for error messages. */
  location: string;
  values: ContentTable['$inferInsert'];
}

export interface Content {
  categories: SourceRecord[];
  lessons: SourceRecord[];
}

function readCategories(filePath: string): SourceRecord[] {
  return readYamlFile(filePath, categoriesFileSchema).map((values, index) => ({
    location: `${filePath}: [${index}]`,
    values,
  }));
}

function readLesson(lessonsDirectory: string, relativePath: string): SourceRecord {
  const filePath = path.join(lessonsDirectory, relativePath);
  if (relativePath.split(path.sep).length !== 2) {
    throw new Error(`${filePath}: the path must have the form lessons/<categoryId>/<id>.yaml`);
  }
  const { dir: categoryId, name: id } = path.parse(relativePath);
  const fields = readYamlFile(filePath, lessonFileSchema);
  return { location: filePath, values: { ...fields, id, categoryId } };
}

function isVisibleYamlFile(filePath: string): boolean {
  return /^[^.].*\.ya?ml$/i.test(path.basename(filePath));
}

function readLessons(lessonsDirectory: string): SourceRecord[] {
  if (!existsSync(lessonsDirectory)) return [];
  return readdirSync(lessonsDirectory, { recursive: true, encoding: 'utf8' })
    .filter(isVisibleYamlFile)
    .sort()
    .map(relativePath => readLesson(lessonsDirectory, relativePath));
}

function assertUniqueIds(records: SourceRecord[]): void {
  const locationsById = new Map<string, string>();
  for (const { location, values } of records) {
    const firstLocation = locationsById.get(values.id);
    if (firstLocation) {
      throw new Error(`${location}: id "${values.id}" is already used by ${firstLocation}`);
    }
    locationsById.set(values.id, location);
  }
}

/** Reads `categories.yaml` and `lessons/` from `directory`, and ignores everything else in it. */
export function readContent(directory: string): Content {
  const categories = readCategories(path.join(directory, 'categories.yaml'));
  const lessons = readLessons(path.join(directory, 'lessons'));
  assertUniqueIds(categories);
  assertUniqueIds(lessons);
  return { categories, lessons };
}
