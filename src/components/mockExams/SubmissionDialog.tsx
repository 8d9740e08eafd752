import { useTranslation } from 'react-i18next';

import type { MockExam } from '@certame/contract';

import { useSubmitExam } from '../../hooks/mockExams/useRunningExams';
import { ConfirmationDialog } from '../ui/ConfirmationDialog';

export function SubmissionDialog({ exam, onCancel }: { exam: MockExam; onCancel: () => void }) {
  const { t } = useTranslation();
  const { mutate: submitExam, isPending } = useSubmitExam();
  const blankCount = exam.questions.length - Object.keys(exam.answers).length;
  const sentences = [
    t('mockExams.submission.blankCount', { count: blankCount }),
    t('mockExams.submission.markedCount', { count: exam.marked.length }),
    t('mockExams.submission.warning'),
  ];
  return (
    <ConfirmationDialog
      title={t('mockExams.submission.title')}
      message={sentences.join(' ')}
      confirmLabel={t('mockExams.submission.confirm')}
      cancelLabel={t('mockExams.submission.cancel')}
      isLoading={isPending}
      onConfirm={() => submitExam(exam.id)}
      onCancel={onCancel}
    />
  );
}
