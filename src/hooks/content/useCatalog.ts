import { useStore } from 'zustand';

import type { Catalog, Subject } from '@certame/contract';

import { getCatalogLookup, type CatalogLookup } from '../../domain/content/catalogLookup';
import { useUserData } from '../../store/appContext';

/** Null until the catalog has been fetched once on this device. */
export function useCatalog(): Catalog | null {
  return useStore(useUserData().content.state, (state) => state.catalog);
}

export function useCatalogLookup(): CatalogLookup {
  return getCatalogLookup(useCatalog());
}

/** Changes when content is replaced. A query that reads content includes it in its key. */
export function useContentRevision(): number {
  return useStore(useUserData().content.state, (state) => state.revision);
}

/** Undefined once the subject has left the catalog. */
export function useSubject(subjectId: string): Subject | undefined {
  return useCatalogLookup().subjectsById.get(subjectId);
}
