import type { components } from './generated';

type Schemas = components['schemas'];

export type CategoryRecord = Schemas['Category'];
export type LessonRecord = Schemas['Lesson'];
export type QuestionRecord = Schemas['Question'];
export type Tombstone = Schemas['Tombstone'];

/** Identifies one revision of a category or a lesson. */
export type RecordVersion = Pick<Tombstone, 'id' | 'updatedAt'>;

export interface PageRequest {
  /** The cursor of a delta. Without it, the response holds every live record. */
  since?: string;
  signal?: AbortSignal;
}

type ResponseBody = Schemas['CategoryPage'] | Schemas['LessonPage'];

export interface ContentPage extends Pick<ResponseBody, 'maxUpdatedAt'> {
  /** Sync validates each item separately, so that a malformed one does not fail the page. */
  items: unknown[];
  /** The `Catalog-Checksum` header, if the response has one. */
  checksum?: string;
}

export interface ContentApi {
  fetchCategories(request?: PageRequest): Promise<ContentPage>;
  fetchLessons(request?: PageRequest): Promise<ContentPage>;
}
