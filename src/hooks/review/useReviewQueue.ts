import { useMemo } from 'react';

import { listDueQuestions, listUpcomingCardCounts } from '../../domain/progress/reviewQueue';
import { useAnsweredQuestions, useProgressSummary } from '../progress/useProgressSummary';
import { useToday } from '../useToday';

export function useReviewQueue() {
  const query = useAnsweredQuestions();
  const today = useToday();
  const dueQuestions = useMemo(
    () => listDueQuestions(query.data ?? [], today),
    [query.data, today],
  );
  const upcomingCounts = listUpcomingCardCounts(useProgressSummary(), today);
  return { query, dueQuestions, upcomingCounts };
}
