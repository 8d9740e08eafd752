import { useTranslation } from 'react-i18next';

import type { QuestionReference } from '@certame/contract';

import { useGuideQuestion } from '../../hooks/guides/useGuideQuestion';
import type { TimedGuideSession } from '../../hooks/guides/useGuideSession';
import { AnswerVerdict } from '../question/AnswerVerdict';
import { QuestionActions } from '../question/QuestionActions';
import { QuestionContent } from '../question/QuestionContent';
import { QuestionTimer } from '../question/QuestionTimer';
import { QuestionView } from '../question/QuestionView';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Flex';
import { Heading } from '../ui/Heading';
import { LinearProgress } from '../ui/LinearProgress';

type Props = {
  reference: QuestionReference;
  session: TimedGuideSession;
  number: number;
  total: number;
  onNext: () => void;
};

export function GuideQuestion({ reference, session, number, total, onNext }: Props) {
  const { t } = useTranslation();
  const { query, isAnswerable, isAnswered, selectedKey, selectKey, confirmSelection, getSeconds } =
    useGuideQuestion(session, reference);
  return (
    <>
      <Column gap="sm">
        <Row justify="space-between">
          <Heading>{t('question.position', { number, total })}</Heading>
          <QuestionTimer getSeconds={getSeconds} />
        </Row>
        <LinearProgress fraction={number / total} />
      </Column>
      <QuestionContent query={query}>
        {(question) => (
          <>
            <QuestionView
              question={question}
              sessionId={session.strikeOutId}
              selectedKey={selectedKey}
              isRevealed={!isAnswerable}
              onSelect={selectKey}
            />
            {isAnswered && <AnswerVerdict question={question} chosen={selectedKey} />}
          </>
        )}
      </QuestionContent>
      {isAnswerable && (
        <Row>
          <Button label={t('guides.skipQuestion')} variant="outlined" onPress={onNext} />
          <Button
            label={t('question.confirm')}
            isExpanded
            isDisabled={selectedKey === undefined}
            onPress={confirmSelection}
          />
        </Row>
      )}
      {!isAnswerable && !query.isPending && (
        <Row>
          {query.data && <QuestionActions question={query.data} />}
          <Button
            label={number < total ? t('question.next') : t('guides.finishQuestions')}
            isExpanded
            onPress={onNext}
          />
        </Row>
      )}
    </>
  );
}
