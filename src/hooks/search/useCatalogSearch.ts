import { useMemo, useState } from 'react';
import type { Catalog, Subject, Topic } from '@certame/contract';
import { useDebounce } from 'use-debounce';

import { searchCatalog } from '../../domain/content/catalogSearch';

const SEARCH_DEBOUNCE_MS = 200;

export type CatalogResult = { subject: Subject; topic?: Topic };

/** Searches the stored catalog, so it works offline. Subjects come before topics. */
export function useCatalogSearch(catalog: Catalog | null) {
  const [searchText, setSearchText] = useState('');
  const [query] = useDebounce(searchText.trim(), SEARCH_DEBOUNCE_MS);
  const results = useMemo((): CatalogResult[] => {
    const matches = searchCatalog(catalog?.subjects ?? [], query);
    return [...matches.subjects.map((subject) => ({ subject })), ...matches.topics];
  }, [catalog, query]);
  return { searchText, setSearchText, query, results };
}
