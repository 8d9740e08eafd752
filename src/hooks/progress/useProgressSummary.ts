import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { ProgressSummary } from '../../domain/progress/progressSummary';
import { useUserData } from '../../store/appContext';
import { useFocusedStore } from '../useFocusedStore';

export function useProgressSummary(): ProgressSummary {
  return useFocusedStore(useUserData().progress.state, (state) => state.summary);
}

/** Changes with the summary. A query that reads progress includes it in its key. */
export function useProgressRevision(): number {
  return useFocusedStore(useUserData().progress.state, (state) => state.revision);
}

/** The progress of every question that the user has answered. */
export function useAnsweredQuestions() {
  const { progress } = useUserData();
  return useQuery({
    queryKey: ['answeredQuestions', useProgressRevision()],
    queryFn: progress.loadAnsweredQuestions,
    placeholderData: keepPreviousData,
  });
}
