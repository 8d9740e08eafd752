import type { QuestionReference } from '@certame/contract';

import type { PracticeSession } from '../../domain/practiceSession';
import { useCommentaryScroll } from '../../hooks/player/useCommentaryScroll';
import { usePlayerQuestion } from '../../hooks/player/usePlayerQuestion';
import type { SessionNavigation } from '../../hooks/player/useSessionNavigation';
import { QuestionContent } from '../question/QuestionContent';
import { QuestionTimer } from '../question/QuestionTimer';
import { QuestionView } from '../question/QuestionView';
import { Page } from '../ui/Page';
import { PlayerFooter } from './PlayerFooter';
import { PlayerHeader } from './PlayerHeader';

type Props = {
  session: PracticeSession;
  reference: QuestionReference;
  sessionNavigation: SessionNavigation;
};

/** Keyed by the question's id, which resets the selection, the timer and the scroll position. */
export function PlayerQuestion({ session, reference, sessionNavigation }: Props) {
  const questionState = usePlayerQuestion(session, reference);
  const { questionQuery, isRevealed, selectedKey, setSelectedKey, getSeconds } = questionState;
  const { scrollRef, scrollToCommentary } = useCommentaryScroll(isRevealed);
  const isTimed = questionQuery.data?.status === 'active';
  return (
    <Page
      scrollRef={scrollRef}
      header={
        <PlayerHeader
          session={session}
          timer={isTimed && <QuestionTimer getSeconds={getSeconds} />}
        />
      }
      footer={<PlayerFooter {...{ session, sessionNavigation, questionState }} />}
    >
      <QuestionContent query={questionQuery}>
        {(question) => (
          <QuestionView
            question={question}
            sessionId={session.id}
            selectedKey={selectedKey}
            isRevealed={isRevealed}
            onSelect={setSelectedKey}
            onCommentaryLayout={scrollToCommentary}
          />
        )}
      </QuestionContent>
    </Page>
  );
}
