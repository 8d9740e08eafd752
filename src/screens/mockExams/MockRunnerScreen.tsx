import { ExamRunner } from '../../components/mockExams/ExamRunner';
import { Page } from '../../components/ui/Page';
import { TopBar } from '../../components/ui/TopBar';
import { useResultsRedirect } from '../../hooks/mockExams/usePendingResults';
import { useRunningExam } from '../../hooks/mockExams/useRunningExams';
import type { ScreenProps } from '../../navigation/routes';

/** Has no `PremiumGate`: a started exam can be finished after premium ends. */
export function MockRunnerScreen({ route }: ScreenProps<'MockRunner'>) {
  const { examId } = route.params;
  const runningExam = useRunningExam(examId);
  useResultsRedirect(examId, runningExam !== undefined);
  if (!runningExam) return <Page header={<TopBar navigationIcon="close" />} />;
  return <ExamRunner runningExam={runningExam} />;
}
