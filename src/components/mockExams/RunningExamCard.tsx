import { useNavigation } from '@react-navigation/native';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useTranslation } from 'react-i18next';

import type { MockExam } from '@certame/contract';

import { getDeadline } from '../../domain/mockExam/deadline';
import { useAutoSubmission } from '../../hooks/mockExams/useAutoSubmission';
import { useOpenPendingResults } from '../../hooks/mockExams/usePendingResults';
import { useRunningExams } from '../../hooks/mockExams/useRunningExams';
import { useClockValue } from '../../hooks/useClockValue';
import { NavigationCard } from '../ui/NavigationCard';

function ResumeCard({ exam }: { exam: MockExam }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deadline = getDeadline(exam);
  const remainingMinutes = useClockValue((now) =>
    Math.max(0, differenceInMinutes(deadline ?? now, now, { roundingMethod: 'ceil' })),
  );
  useAutoSubmission(exam);

  return (
    <NavigationCard
      icon="mockExams"
      tone="warning"
      overline={
        deadline ? t('mockExams.running.remainingTime', { count: remainingMinutes }) : undefined
      }
      title={t('mockExams.running.title')}
      subtitle={t('mockExams.running.progress', {
        answeredCount: Object.keys(exam.answers).length,
        questionCount: exam.questions.length,
      })}
      onPress={() => navigation.navigate('MockRunner', { examId: exam.id })}
    />
  );
}

/** One card per running exam. At an exam's deadline, it submits it and opens its results. */
export function RunningExamCard() {
  useOpenPendingResults();
  return useRunningExams().map(({ exam }) => <ResumeCard key={exam.id} exam={exam} />);
}
