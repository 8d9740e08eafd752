import { useMemo } from 'react';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { MockFilter } from '../../domain/content/mockSelection';
import { listFilterOptions } from '../../domain/content/questionFilter';
import { buildQuestionPool } from '../../domain/mockExam/questionPool';
import { useUserData } from '../../store/appContext';
import { useProfile } from '../account/useProfile';
import { useContentRevision } from '../content/useCatalog';

/**
 * `pool` is undefined without subjects, and describes the previous `subjectIds` while
 * `indexQuery.isPlaceholderData`.
 */
export function useQuestionPool(subjectIds: string[], selectedFilter: MockFilter) {
  const { content } = useUserData();
  const profileLevel = useProfile().level;
  const indexQuery = useQuery({
    queryKey: ['mockExamIndex', subjectIds, useContentRevision()],
    queryFn: async () => {
      const indexes = await Promise.all(subjectIds.map((id) => content.loadIndex(id)));
      const index = indexes.flat();
      return { index, options: listFilterOptions(index) };
    },
    placeholderData: keepPreviousData,
  });
  const source = subjectIds.length > 0 ? indexQuery.data : undefined;
  const pool = useMemo(
    () => source && buildQuestionPool(source, selectedFilter, profileLevel),
    [source, selectedFilter, profileLevel],
  );
  return { indexQuery, pool };
}
