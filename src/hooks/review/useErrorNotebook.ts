import { useMemo, useState } from 'react';

import {
  filterNotebookEntries,
  listNotebookEntries,
  type NotebookFilter,
} from '../../domain/progress/errorNotebook';
import { useAnsweredQuestions } from '../progress/useProgressSummary';

const EMPTY_FILTER: NotebookFilter = { subjectId: null, boardId: null };

export type ErrorNotebook = ReturnType<typeof useErrorNotebook>;

export function useErrorNotebook() {
  const query = useAnsweredQuestions();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const entries = useMemo(() => listNotebookEntries(query.data ?? []), [query.data]);
  const matchingEntries = useMemo(() => filterNotebookEntries(entries, filter), [entries, filter]);
  const clearFilter = () => setFilter(EMPTY_FILTER);
  return { query, entries, matchingEntries, filter, setFilter, clearFilter };
}
