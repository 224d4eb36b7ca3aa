import { createStore, useStore } from 'zustand';

import type { RecordVersion } from '@/lib/api/contentApi';

import { buildCatalog } from './buildCatalog';
import type { CatalogIndex } from './catalogSchemas';
import type { Catalog } from './types';

export type { Catalog };

interface CatalogState {
  index: CatalogIndex | null;
  catalog: Catalog;
  /** Tells a sync that has already read the cursor that a lesson body proved unreadable. */
  needsFullSync: boolean;
}

function createCatalogState(index: CatalogIndex | null): CatalogState {
  return { index, catalog: buildCatalog(index), needsFullSync: false };
}

function hasSameVersions(left: RecordVersion[], right: RecordVersion[]): boolean {
  return (
    left.length === right.length &&
    left.every(
      ({ id, updatedAt }, index) => id === right[index]?.id && updatedAt === right[index].updatedAt
    )
  );
}

export const catalogStore = createStore(() => createCatalogState(null));

export function useCatalog(): Catalog {
  return useStore(catalogStore, state => state.catalog);
}

export function getCatalog(): Catalog {
  return catalogStore.getState().catalog;
}

export function resetCatalogStore(index: CatalogIndex | null): void {
  catalogStore.setState(createCatalogState(index));
}

/** The catalog keeps its identity if no record changed, so an empty delta re-renders nothing. */
export function publishCatalogIndex(index: CatalogIndex): void {
  catalogStore.setState(state => {
    const isUnchanged =
      state.index !== null &&
      hasSameVersions(state.index.categories.records, index.categories.records) &&
      hasSameVersions(state.index.lessons.records, index.lessons.records);
    return { index, catalog: isUnchanged ? state.catalog : buildCatalog(index) };
  });
}
