import { useTranslation } from 'react-i18next';

import { useRemainingSeconds } from '../../hooks/useRemainingSeconds';
import { TimerDisplay } from '../question/TimerDisplay';

const DANGER_THRESHOLD_SECONDS = 5 * 60;

/** Reads the clock by itself, so that a tick renders only this component. */
export function ExamCountdown({ deadline }: { deadline: Date }) {
  const { t } = useTranslation();
  const remainingSeconds = useRemainingSeconds(deadline.getTime());
  return (
    <TimerDisplay
      label={t('mockExams.runner.remainingTime')}
      seconds={remainingSeconds}
      tone={remainingSeconds <= DANGER_THRESHOLD_SECONDS ? 'danger' : 'warning'}
    />
  );
}
