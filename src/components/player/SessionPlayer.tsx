import type { PracticeSession } from '../../domain/practiceSession';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useSessionNavigation } from '../../hooks/player/useSessionNavigation';
import { QuestionPrefetcher } from '../question/QuestionPrefetcher';
import { PlayerQuestion } from './PlayerQuestion';
import { SessionSummary } from './SessionSummary';

export function SessionPlayer({ session }: { session: PracticeSession }) {
  const sessionNavigation = useSessionNavigation(session);
  const { isSummaryOpen, revisitQuestions } = sessionNavigation;
  const isDoneDisabled = useDoubleTapGuard(isSummaryOpen);
  const { questions, currentIndex } = session;
  const reference = questions[currentIndex];

  if (isSummaryOpen || !reference) {
    return (
      <SessionSummary
        session={session}
        isDoneDisabled={isDoneDisabled}
        onRevisit={revisitQuestions}
      />
    );
  }
  return (
    <>
      <PlayerQuestion key={reference.id} {...{ session, reference, sessionNavigation }} />
      <QuestionPrefetcher reference={questions[currentIndex - 1]} />
      <QuestionPrefetcher reference={sessionNavigation.nextQuestion} />
    </>
  );
}
