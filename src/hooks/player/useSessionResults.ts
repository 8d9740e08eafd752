import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { getPracticeResults } from '../../domain/practiceResults';
import { regradeSession, type PracticeSession } from '../../domain/practiceSession';
import { useUserData } from '../../store/appContext';
import { useQuestions } from '../content/useQuestion';
import { useProgressRevision } from '../progress/useProgressSummary';

/** Applies the same corrections as the statistics and the error notebook. */
function useRegradedSession(session: PracticeSession): PracticeSession {
  const { progress } = useUserData();
  const { data: updates } = useQuery({
    queryKey: ['sessionQuestionUpdates', session.id, useProgressRevision()],
    queryFn: () => progress.loadQuestionUpdates(session.questions.map(({ id }) => id)),
    placeholderData: keepPreviousData,
  });
  return updates ? regradeSession(session, updates) : session;
}

/** Annulled and removed questions cannot be answered, so they do not count as skipped. */
export function useSessionResults(session: PracticeSession) {
  const { unansweredQuestions, ...results } = getPracticeResults(useRegradedSession(session));
  const questionQueries = useQuestions(unansweredQuestions);
  const skippedQuestions = unansweredQuestions.filter((_reference, index) => {
    const question = questionQueries[index]?.data;
    return question !== null && question?.status !== 'annulled';
  });
  return { ...results, skippedQuestions };
}
