import { useEffect, useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { RunningExam } from '../../data/mockExams/mockExamStore';
import { useUserData } from '../../store/appContext';
import { showToast } from '../../store/toastStore';
import { useAutoSubmission } from './useAutoSubmission';
import { useOptimisticValue } from './useOptimisticValue';

type DialogName = 'answerSheet' | 'submission';

export type ExamRunnerState = ReturnType<typeof useExamRunner>;

/** Covers the close button, hardware back and the back gesture. */
function useToastOnLeave(message: string): void {
  const navigation = useNavigation();
  useEffect(
    () => navigation.addListener('beforeRemove', () => showToast(message)),
    [message, navigation],
  );
}

export function useExamRunner({ exam, currentIndex: storedIndex }: RunningExam) {
  const { t } = useTranslation();
  const { mockExams } = useUserData();
  const { isExpired } = useAutoSubmission(exam);
  const [dialogName, setDialogName] = useState<DialogName | null>(null);
  const [currentIndex, setCurrentIndex] = useOptimisticValue(storedIndex, (index) =>
    mockExams.setCurrentIndex(exam.id, index),
  );
  const isTimed = exam.timeLimitMin !== null;
  useToastOnLeave(t(`mockExams.runner.${isTimed ? 'leftTimedExam' : 'leftUntimedExam'}`));

  function openQuestion(questionIndex: number): void {
    setCurrentIndex(questionIndex);
    setDialogName(null);
  }

  return {
    exam,
    currentIndex,
    openQuestion,
    dialogName,
    setDialogName,
    // A pause stores the question's seconds, which must happen before the exam is submitted.
    isQuestionTimerPaused: isExpired || dialogName !== null,
  };
}
