import { useTranslation } from 'react-i18next';

import type { QuestionReference } from '@certame/contract';

import { useGuideQuestion } from '../../hooks/guides/useGuideQuestion';
import type { SectionQuestions } from '../../hooks/guides/useSectionQuestions';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useConfirmAnswer } from '../../hooks/question/useConfirmAnswer';
import { useQuestionTimer } from '../../hooks/question/useQuestionTimer';
import { AnswerVerdict } from '../question/AnswerVerdict';
import { QuestionActions } from '../question/QuestionActions';
import { QuestionTimer } from '../question/QuestionTimer';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Flex';
import { LinearProgress } from '../ui/LinearProgress';

type Props = { questions: SectionQuestions; reference: QuestionReference };

export function GuideQuestionFooter({ questions, reference }: Props) {
  const { t } = useTranslation();
  const { query, isAnswerable, selectedKey } = useGuideQuestion(questions, reference);
  const confirmAnswer = useConfirmAnswer(questions.saveAnswer);
  const isNextDisabled = useDoubleTapGuard(reference.id in questions.answers);
  const { getSeconds } = useQuestionTimer({
    initialSeconds: questions.drafts[reference.id]?.seconds,
    isEnabled: isAnswerable,
    onPause: (seconds) => questions.updateDraft(reference.id, { seconds }),
  });
  const question = query.data;
  const questionCount = questions.references.length;
  const nextIndex = questions.currentIndex + 1;
  const openNextQuestion = () => questions.selectIndex(nextIndex);

  function confirmSelection(): void {
    if (!question || !selectedKey) return;
    confirmAnswer({ question, chosen: selectedKey, seconds: getSeconds() });
  }

  if (isAnswerable || query.isPending) {
    return (
      <>
        <Row gap="md">
          <Column isExpanded>
            <LinearProgress fraction={nextIndex / questionCount} />
          </Column>
          <QuestionTimer getSeconds={getSeconds} />
        </Row>
        <Row>
          <Button label={t('player.skip')} variant="outlined" onPress={openNextQuestion} />
          <Button
            label={t('question.confirm')}
            isExpanded
            isDisabled={selectedKey === undefined}
            onPress={confirmSelection}
          />
        </Row>
      </>
    );
  }
  return (
    <>
      {question && <AnswerVerdict question={question} chosen={selectedKey} />}
      <Row>
        {question && <QuestionActions question={question} />}
        <Button
          label={nextIndex < questionCount ? t('question.next') : t('player.done')}
          isExpanded
          isDisabled={isNextDisabled}
          onPress={openNextQuestion}
        />
      </Row>
    </>
  );
}
