import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { HistoryEmptyState } from '../../components/progress/HistoryEmptyState';
import { PartialHistoryNotice } from '../../components/progress/PartialHistoryNotice';
import { AccuracyBreakdown } from '../../components/statistics/AccuracyBreakdown';
import { DailyAttemptsCard } from '../../components/statistics/DailyAttemptsCard';
import { FocusTopics } from '../../components/statistics/FocusTopics';
import { OverallMetrics } from '../../components/statistics/OverallMetrics';
import { Page } from '../../components/ui/Page';
import { TabHeader } from '../../components/ui/TabHeader';
import { getOverallStatistics } from '../../domain/progress/accuracy';
import { useProgressSummary } from '../../hooks/progress/useProgressSummary';
import { useManualSync } from '../../hooks/sync/useManualSync';

export function StatisticsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summary = useProgressSummary();
  const statistics = getOverallStatistics(summary);
  return (
    <Page header={<TabHeader title={t('common.tabs.statistics')} />} onRefresh={useManualSync()}>
      {statistics.attemptCount === 0 ? (
        <HistoryEmptyState
          icon="statistics"
          title={t('statistics.empty.title')}
          message={t('statistics.empty.message')}
          action={{
            label: t('statistics.empty.action'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Subjects' }),
          }}
        />
      ) : (
        <>
          <PartialHistoryNotice />
          <OverallMetrics statistics={statistics} />
          <DailyAttemptsCard summary={summary} />
          <AccuracyBreakdown summary={summary} />
          <FocusTopics />
        </>
      )}
    </Page>
  );
}
