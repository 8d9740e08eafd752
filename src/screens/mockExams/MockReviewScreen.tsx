import { ExamReview } from '../../components/mockExams/ExamReview';
import { ResultsLoader } from '../../components/mockExams/ResultsLoader';
import type { ScreenProps } from '../../navigation/routes';

export function MockReviewScreen({ route }: ScreenProps<'MockReview'>) {
  const { examId, questionId } = route.params;
  return (
    <ResultsLoader examId={examId}>
      {(results) => <ExamReview results={results} questionId={questionId} />}
    </ResultsLoader>
  );
}
