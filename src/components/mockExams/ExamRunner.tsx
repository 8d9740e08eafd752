import type { RunningExam } from '../../data/mockExams/mockExamStore';
import { useExamRunner } from '../../hooks/mockExams/useExamRunner';
import { QuestionPrefetcher } from '../question/QuestionPrefetcher';
import { AnswerSheet } from './AnswerSheet';
import { ExamQuestion } from './ExamQuestion';
import { SubmissionDialog } from './SubmissionDialog';

export function ExamRunner({ runningExam }: { runningExam: RunningExam }) {
  const runner = useExamRunner(runningExam);
  const { exam, currentIndex, dialogName, setDialogName } = runner;
  const reference = exam.questions[currentIndex];
  return (
    <>
      {reference && <ExamQuestion key={reference.id} runner={runner} reference={reference} />}
      <QuestionPrefetcher reference={exam.questions[currentIndex - 1]} />
      <QuestionPrefetcher reference={exam.questions[currentIndex + 1]} />
      {dialogName === 'answerSheet' && <AnswerSheet runner={runner} />}
      {dialogName === 'submission' && (
        <SubmissionDialog exam={exam} onCancel={() => setDialogName(null)} />
      )}
    </>
  );
}
