import type { Subject } from '@certame/contract';
import { useTranslation } from 'react-i18next';

import { getSubjectStatistics } from '../../domain/progress/accuracy';
import { useProgressSummary } from '../../hooks/progress/useProgressSummary';
import { useFormatters } from '../../hooks/useFormatters';
import { formatPercentage, getAccuracyTone } from '../accuracy/accuracyAppearance';
import { MetricTiles } from '../ui/MetricTiles';

export function SubjectMetrics({ subject }: { subject: Subject }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { accuracy, answeredQuestionCount } = getSubjectStatistics(
    useProgressSummary(),
    subject.id,
  );
  return (
    <MetricTiles
      metrics={[
        { label: t('subjects.topics.questions'), value: formatNumber(subject.questionCount) },
        { label: t('subjects.topics.answered'), value: formatNumber(answeredQuestionCount) },
        {
          label: t('subjects.topics.accuracy'),
          value: formatPercentage(accuracy),
          tone: getAccuracyTone(accuracy),
        },
      ]}
    />
  );
}
