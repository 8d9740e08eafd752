import { useEffect } from 'react';

import type { MockExam } from '@certame/contract';

import { isExamExpired } from '../../domain/mockExam/deadline';
import { useUserData } from '../../store/appContext';
import { useAction } from '../useAction';
import { useClockValue } from '../useClockValue';

/** Submits `exam` at its deadline, or on returning to the foreground after it. */
export function useAutoSubmission(exam: MockExam) {
  const isExpired = useClockValue((now) => isExamExpired(exam, now));
  const { mutate: submitExpiredExams } = useAction(useUserData().mockExams.submitExpiredExams);

  useEffect(() => {
    if (isExpired) submitExpiredExams();
  }, [isExpired, submitExpiredExams]);

  return { isExpired };
}
