import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ExamIntroduction } from '../../components/mockExams/ExamIntroduction';
import { PastExamCard } from '../../components/mockExams/PastExamCard';
import { RunningExamCard } from '../../components/mockExams/RunningExamCard';
import { Button } from '../../components/ui/Button';
import { CardList } from '../../components/ui/CardList';
import { Heading } from '../../components/ui/Heading';
import { Page } from '../../components/ui/Page';
import { QueryContent } from '../../components/ui/QueryContent';
import { TabHeader } from '../../components/ui/TabHeader';
import { Tag } from '../../components/ui/Tag';
import { useExamHistory } from '../../hooks/mockExams/useMockResults';
import { useRunningExams } from '../../hooks/mockExams/useRunningExams';
import { useAccessLevel } from '../../hooks/premium/useAccessLevel';
import { useManualSync } from '../../hooks/sync/useManualSync';

export function MockExamsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const historyQuery = useExamHistory();
  const hasRunningExam = useRunningExams().length > 0;
  const isFreeUser = useAccessLevel() === 'free';
  const syncNow = useManualSync();
  return (
    <Page
      header={
        <TabHeader
          title={t('common.tabs.mockExams')}
          subtitle={
            historyQuery.data && t('mockExams.list.examCount', { count: historyQuery.data.length })
          }
          trailing={isFreeUser && <Tag label={t('common.premium')} tone="premium" icon="premium" />}
        />
      }
      isScrollable={false}
      footer={
        <Button
          label={t('mockExams.newExam')}
          icon="increase"
          variant={hasRunningExam ? 'tinted' : 'filled'}
          onPress={() => navigation.navigate('MockBuilder')}
        />
      }
    >
      <QueryContent query={historyQuery}>
        {(history) => (
          <CardList
            header={
              <>
                <RunningExamCard />
                {history.length > 0 && <Heading>{t('mockExams.list.history')}</Heading>}
              </>
            }
            items={history}
            getKey={({ exam }) => exam.id}
            renderCard={(results) => <PastExamCard results={results} />}
            emptyState={<ExamIntroduction />}
            onRefresh={syncNow}
          />
        )}
      </QueryContent>
    </Page>
  );
}
