import { useTranslation } from 'react-i18next';

import type { QuestionReference } from '@certame/contract';

import type { PracticeSession } from '../../domain/practiceSession';
import { useCommentaryScroll } from '../../hooks/player/useCommentaryScroll';
import { usePlayerQuestion } from '../../hooks/player/usePlayerQuestion';
import type { SessionNavigation } from '../../hooks/player/useSessionNavigation';
import { QuestionContent } from '../question/QuestionContent';
import { QuestionTimer } from '../question/QuestionTimer';
import { QuestionView } from '../question/QuestionView';
import { LinearProgress } from '../ui/LinearProgress';
import { Page } from '../ui/Page';
import { TopBar } from '../ui/TopBar';
import { PlayerFooter } from './PlayerFooter';

type Props = {
  session: PracticeSession;
  reference: QuestionReference;
  sessionNavigation: SessionNavigation;
};

/** Keyed by the question's id, which resets the selection, the timer and the scroll position. */
export function PlayerQuestion({ session, reference, sessionNavigation }: Props) {
  const { t } = useTranslation();
  const questionState = usePlayerQuestion(session, reference);
  const { questionQuery, isRevealed, selectedKey, setSelectedKey, getSeconds } = questionState;
  const { scrollRef, scrollToCommentary } = useCommentaryScroll(isRevealed);
  const position = { number: session.currentIndex + 1, total: session.questions.length };
  const hasProgress = session.source.kind !== 'singleQuestion';
  const hasTimer = questionQuery.data?.status === 'active';
  return (
    <Page
      scrollRef={scrollRef}
      header={
        <TopBar
          title={hasProgress ? t('question.position', position) : t('player.singleQuestionTitle')}
          navigationIcon="close"
          trailing={hasTimer && <QuestionTimer getSeconds={getSeconds} />}
        />
      }
      footer={<PlayerFooter {...{ session, sessionNavigation, questionState }} />}
    >
      {hasProgress && <LinearProgress fraction={position.number / position.total} />}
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
