import { useTranslation } from 'react-i18next';

import type { MockResults } from '../../domain/mockExam/results';
import { listReviewItems } from '../../domain/mockExam/reviewItems';
import { useQuestion } from '../../hooks/content/useQuestion';
import { AnswerVerdict } from '../question/AnswerVerdict';
import { QuestionContent } from '../question/QuestionContent';
import { QuestionPrefetcher } from '../question/QuestionPrefetcher';
import { QuestionView } from '../question/QuestionView';
import { TimerDisplay } from '../question/TimerDisplay';
import { LinearProgress } from '../ui/LinearProgress';
import { Page } from '../ui/Page';
import { TopBar } from '../ui/TopBar';
import { ReviewFooter } from './ReviewFooter';

export function ExamReview({ results, questionId }: { results: MockResults; questionId: string }) {
  const { t } = useTranslation();
  const items = listReviewItems(results.items, questionId);
  const itemIndex = items.findIndex(({ question }) => question.id === questionId);
  const item = items[itemIndex];
  const questionQuery = useQuestion(item?.question);
  if (!item) throw new Error(`questionId ${questionId} is not in exam ${results.exam.id}`);

  const previousQuestion = items[itemIndex - 1]?.question;
  const nextQuestion = items[itemIndex + 1]?.question;
  const chosen = item.chosen ?? undefined;
  const position = { number: item.questionIndex + 1, total: results.items.length };
  return (
    <>
      {/* The key resets the scroll position. */}
      <Page
        key={questionId}
        header={
          <TopBar
            title={t('question.position', position)}
            trailing={<TimerDisplay label={t('question.timer')} seconds={item.seconds} />}
          />
        }
        footer={
          <>
            {questionQuery.data && <AnswerVerdict question={questionQuery.data} chosen={chosen} />}
            <ReviewFooter question={questionQuery.data} {...{ previousQuestion, nextQuestion }} />
          </>
        }
      >
        <LinearProgress fraction={(itemIndex + 1) / items.length} />
        <QuestionContent query={questionQuery}>
          {(question) => (
            <QuestionView
              question={question}
              sessionId={results.exam.id}
              selectedKey={chosen}
              isRevealed
            />
          )}
        </QuestionContent>
      </Page>
      <QuestionPrefetcher reference={previousQuestion} />
      <QuestionPrefetcher reference={nextQuestion} />
    </>
  );
}
