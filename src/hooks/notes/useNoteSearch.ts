import { useMemo, useState } from 'react';
import { useDebounce } from 'use-debounce';

import type { Note } from '@certame/contract';

import { searchNotes } from '../../domain/notes/searchNotes';
import { useCatalogLookup } from '../content/useCatalog';

const SEARCH_DEBOUNCE_MS = 200;

export function useNoteSearch(notes: Note[]) {
  const lookup = useCatalogLookup();
  const [query, setQuery] = useState('');
  const [debouncedQuery] = useDebounce(query, SEARCH_DEBOUNCE_MS);
  const matchingNotes = useMemo(
    () => searchNotes(notes, debouncedQuery, lookup),
    [notes, debouncedQuery, lookup],
  );
  return { query, setQuery, matchingNotes };
}
