import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { listDailyAttemptCounts } from '../../domain/progress/dailyAttempts';
import type { ProgressSummary } from '../../domain/progress/progressSummary';
import { useProfile } from '../../hooks/account/useProfile';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { Card } from '../ui/Card';
import { Column } from '../ui/Flex';
import { Heading } from '../ui/Heading';
import { Typography } from '../ui/Typography';
import { DailyAttemptsPlot } from './DailyAttemptsPlot';

export function DailyAttemptsCard({ summary }: { summary: ProgressSummary }) {
  const { t } = useTranslation();
  const { formatDayAndMonth } = useFormatters();
  const { dailyGoal } = useProfile();
  const today = useToday();

  const dailyCounts = listDailyAttemptCounts(summary, today);
  const counts = dailyCounts.map(({ count }) => count);
  const totalCount = counts.reduce((sum, count) => sum + count, 0);
  const goalDayCount = counts.filter((count) => count >= dailyGoal).length;
  const description = t('statistics.chart.description', {
    todayCount: counts.at(-1),
    maxCount: Math.max(...counts),
    dailyGoal,
  });

  return (
    <Card>
      <Column>
        <Heading>{t('statistics.chart.title')}</Heading>
        <Typography variant="supporting" tone="neutral">
          {[
            t('statistics.attemptCount', { count: totalCount }),
            t('statistics.chart.goalDays', { count: goalDayCount }),
          ].join(' · ')}
        </Typography>
      </Column>
      <View accessible role="img" aria-label={description}>
        <DailyAttemptsPlot
          counts={counts}
          dailyGoal={dailyGoal}
          startLabel={formatDayAndMonth(dailyCounts[0]?.date ?? today)}
          endLabel={t('statistics.chart.today')}
        />
      </View>
    </Card>
  );
}
