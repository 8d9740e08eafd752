import { useEffect } from 'react';
import { useIsFocused } from '@react-navigation/native';

import type { MockExam } from '@certame/contract';

import { isExamExpired } from '../../domain/mockExam/deadline';
import { useUserData } from '../../store/appContext';
import { useAction } from '../useAction';
import { useClockValue } from '../useClockValue';

/**
 * Submits `exam` once its deadline has passed. Only the focused screen does: one under the runner
 * could submit before the runner has stored the seconds of the current question.
 */
export function useAutoSubmission(exam: MockExam) {
  const isFocused = useIsFocused();
  const isExpired = useClockValue((now) => isExamExpired(exam, now));
  const { mutate: submitExpiredExams } = useAction(useUserData().mockExams.submitExpiredExams);

  useEffect(() => {
    if (isExpired && isFocused) submitExpiredExams();
  }, [isExpired, isFocused, submitExpiredExams]);

  return { isExpired };
}
