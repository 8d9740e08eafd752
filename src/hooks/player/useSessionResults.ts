import { getPracticeResults } from '../../domain/practiceResults';
import type { PracticeSession } from '../../domain/practiceSession';
import { useQuestions } from '../content/useQuestion';

/** Annulled and removed questions cannot be answered, so they do not count as skipped. */
export function useSessionResults(session: PracticeSession) {
  const { unansweredQuestions, ...results } = getPracticeResults(session);
  const questionQueries = useQuestions(unansweredQuestions);
  const skippedQuestions = unansweredQuestions.filter((_reference, index) => {
    const question = questionQueries[index]?.data;
    return question !== null && question?.status !== 'annulled';
  });
  return { ...results, skippedQuestions };
}
