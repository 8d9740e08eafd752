import type { ReactNode } from 'react';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { MockResults } from '../../domain/mockExam/results';
import { useMockResults } from '../../hooks/mockExams/useMockResults';
import { EmptyState } from '../ui/EmptyState';
import { Page } from '../ui/Page';
import { QueryContent } from '../ui/QueryContent';
import { TopBar } from '../ui/TopBar';

type Props = { examId: string; children: (results: MockResults) => ReactNode };

/** Fills the screen until the exam has results. A sync can reopen an automatic submission. */
export function ResultsLoader({ examId, children }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const resultsQuery = useMockResults(examId);
  if (resultsQuery.data) return children(resultsQuery.data);

  const resumeExam = () => navigation.dispatch(StackActions.replace('MockRunner', { examId }));
  return (
    <Page header={<TopBar navigationIcon="close" />}>
      <QueryContent query={resultsQuery}>
        {() => (
          <EmptyState
            icon="mockExams"
            tone="warning"
            title={t('mockExams.results.runningTitle')}
            message={t('mockExams.results.runningMessage')}
            action={{ label: t('mockExams.running.title'), onPress: resumeExam }}
          />
        )}
      </QueryContent>
    </Page>
  );
}
