import { useTranslation } from 'react-i18next';

import type { PracticeSession } from '../../domain/practiceSession';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import type { PlayerQuestionState } from '../../hooks/player/usePlayerQuestion';
import type { SessionNavigation } from '../../hooks/player/useSessionNavigation';
import { AnswerVerdict } from '../question/AnswerVerdict';
import { QuestionActions } from '../question/QuestionActions';
import { Button } from '../ui/Button';
import { Row } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';

type Props = {
  session: PracticeSession;
  sessionNavigation: SessionNavigation;
  questionState: PlayerQuestionState;
};

export function PlayerFooter({ session, sessionNavigation, questionState }: Props) {
  const { t } = useTranslation();
  const { nextAction, openPreviousQuestion } = sessionNavigation;
  const { questionQuery, isRevealed, selectedKey, confirmSelection } = questionState;
  const question = questionQuery.data;
  const isNextDisabled = useDoubleTapGuard(isRevealed);
  const hasSeveralQuestions = session.questions.length > 1;

  const previousButton = hasSeveralQuestions && (
    <IconButton
      icon="back"
      variant="outlined"
      label={t('question.previous')}
      isDisabled={session.currentIndex === 0}
      onPress={openPreviousQuestion}
    />
  );

  // A removed question, whose data is null, has nothing to confirm either.
  if (isRevealed || question === null) {
    return (
      <>
        {question && <AnswerVerdict question={question} chosen={selectedKey} />}
        <Row>
          {previousButton}
          {question && <QuestionActions question={question} />}
          <Button {...nextAction} isExpanded isDisabled={isNextDisabled} />
        </Row>
      </>
    );
  }
  return (
    <Row>
      {previousButton}
      {hasSeveralQuestions && (
        <Button label={t('player.skip')} variant="outlined" onPress={nextAction.onPress} />
      )}
      <Button
        label={t('question.confirm')}
        isExpanded
        isDisabled={selectedKey === undefined}
        onPress={confirmSelection}
      />
    </Row>
  );
}
