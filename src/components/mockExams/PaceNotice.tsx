import { useTranslation } from 'react-i18next';

import type { MockExam } from '@certame/contract';

import { projectPace } from '../../domain/progress/pace';
import { useProgressSummary } from '../../hooks/progress/useProgressSummary';
import { Notice } from '../ui/Notice';

export function PaceNotice({ exam: { questions, timeLimitMin } }: { exam: MockExam }) {
  const { t } = useTranslation();
  const pace = projectPace(useProgressSummary(), questions.length, timeLimitMin);
  if (!pace) return null;

  const { projectedMinutes, overrunMinutes } = pace;
  if (overrunMinutes === null) {
    return (
      <Notice
        tone="action"
        icon="pace"
        title={t('mockExams.pace.duration', { projectedMinutes })}
        message={t('mockExams.pace.basis')}
      />
    );
  }
  const isOnPace = overrunMinutes === 0;
  return (
    <Notice
      tone={isOnPace ? 'success' : 'warning'}
      icon="pace"
      title={
        isOnPace ? t('mockExams.pace.onPace') : t('mockExams.pace.overrun', { overrunMinutes })
      }
      message={t('mockExams.pace.projection', { projectedMinutes, timeLimitMin })}
    />
  );
}
