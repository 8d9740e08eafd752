import { useTranslation } from 'react-i18next';

import type { Statistics } from '../../domain/progress/accuracy';
import { useFormatters } from '../../hooks/useFormatters';
import { formatDuration } from '../../i18n/formatDuration';
import { formatPercentage, getAccuracyTone } from '../accuracy/accuracyAppearance';
import { MetricTiles } from '../ui/MetricTiles';

export function OverallMetrics({ statistics }: { statistics: Statistics }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { attemptCount, accuracy, averageSeconds } = statistics;
  return (
    <MetricTiles
      metrics={[
        { label: t('statistics.attempts'), value: formatNumber(attemptCount) },
        {
          label: t('statistics.accuracy'),
          value: formatPercentage(accuracy),
          tone: getAccuracyTone(accuracy),
        },
        { label: t('statistics.averageTime'), value: formatDuration(averageSeconds ?? 0) },
      ]}
    />
  );
}
