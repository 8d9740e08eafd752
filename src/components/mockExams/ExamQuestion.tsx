import { useTranslation } from 'react-i18next';

import type { QuestionReference } from '@certame/contract';

import { getDeadline } from '../../domain/mockExam/deadline';
import { useSubject } from '../../hooks/content/useCatalog';
import { useExamQuestion } from '../../hooks/mockExams/useExamQuestion';
import type { ExamRunnerState } from '../../hooks/mockExams/useExamRunner';
import { QuestionContent } from '../question/QuestionContent';
import { QuestionTimer } from '../question/QuestionTimer';
import { QuestionView } from '../question/QuestionView';
import { Button } from '../ui/Button';
import { Column } from '../ui/Flex';
import { LinearProgress } from '../ui/LinearProgress';
import { Page } from '../ui/Page';
import { TopBar } from '../ui/TopBar';
import { Typography } from '../ui/Typography';
import { ExamCountdown } from './ExamCountdown';
import { ExamFooter } from './ExamFooter';

type Props = { runner: ExamRunnerState; reference: QuestionReference };

/** Keyed by the question's id, which resets the timer and the scroll position. */
export function ExamQuestion({ runner, reference }: Props) {
  const { t } = useTranslation();
  const { exam, currentIndex } = runner;
  const {
    questionQuery,
    selectedKey,
    selectOption,
    clearAnswer,
    isMarked,
    toggleMark,
    getSeconds,
  } = useExamQuestion(runner, reference);
  const subject = useSubject(reference.subjectId);
  const deadline = getDeadline(exam);
  const position = { number: currentIndex + 1, total: exam.questions.length };
  return (
    <Page
      header={
        <TopBar
          title={t('question.position', position)}
          navigationIcon="close"
          trailing={
            deadline ? (
              <ExamCountdown deadline={deadline} />
            ) : (
              <QuestionTimer getSeconds={getSeconds} />
            )
          }
        />
      }
      footer={<ExamFooter runner={runner} isMarked={isMarked} onToggleMark={toggleMark} />}
    >
      <LinearProgress fraction={position.number / position.total} />
      <QuestionContent query={questionQuery}>
        {(question) => (
          <Column>
            <Typography variant="overline" tone="action">
              {subject?.name}
            </Typography>
            <QuestionView
              question={question}
              sessionId={exam.id}
              selectedKey={selectedKey}
              isRevealed={false}
              onSelect={selectOption}
            />
          </Column>
        )}
      </QuestionContent>
      {questionQuery.data && selectedKey !== undefined && (
        <Button
          label={t('mockExams.runner.clearAnswer')}
          icon="undo"
          variant="text"
          tone="neutral"
          size="small"
          onPress={clearAnswer}
        />
      )}
    </Page>
  );
}
