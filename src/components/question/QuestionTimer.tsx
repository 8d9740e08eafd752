import { useTranslation } from 'react-i18next';

import { useClockValue } from '../../hooks/useClockValue';
import { TimerDisplay } from './TimerDisplay';

/** Polls the reading of `useQuestionTimer`, so that a tick renders only this component. */
export function QuestionTimer({ getSeconds }: { getSeconds: () => number }) {
  const { t } = useTranslation();
  return <TimerDisplay label={t('question.timer')} seconds={useClockValue(getSeconds)} />;
}
