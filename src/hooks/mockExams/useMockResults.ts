import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useUserData } from '../../store/appContext';
import { useProgressRevision } from '../progress/useProgressSummary';
import { useFocusedStore } from '../useFocusedStore';

/** Results change with a submission, and with a corrected key, which arrives through progress. */
function useResultsRevisions(): number[] {
  const examRevision = useFocusedStore(useUserData().mockExams.state, (state) => state.revision);
  return [examRevision, useProgressRevision()];
}

/** `data` is null while the exam is running. */
export function useMockResults(examId: string) {
  const { mockExams } = useUserData();
  return useQuery({
    queryKey: ['mockResults', examId, useResultsRevisions()],
    queryFn: () => mockExams.loadResults(examId),
    placeholderData: keepPreviousData,
  });
}

/** The results of every submitted exam, most recent first. */
export function useExamHistory() {
  const { mockExams } = useUserData();
  return useQuery({
    queryKey: ['mockExamHistory', useResultsRevisions()],
    queryFn: mockExams.listResults,
    placeholderData: keepPreviousData,
  });
}
