import { useCallback } from 'react';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';

import { ignoreError } from '../../lib/appError';
import type { ScreenProps } from '../../navigation/routes';
import { useUserData } from '../../store/appContext';
import { useRunningExams } from './useRunningExams';

/** Replaces the runner with the results once the exam is no longer running. */
export function useResultsRedirect(examId: string, isRunning: boolean): void {
  const navigation = useNavigation<ScreenProps<'MockRunner'>['navigation']>();
  const { setPendingExamId } = useUserData().mockExams;

  // Waits for the focus, because `replace` acts on the top screen, which may be a zoomed figure.
  useFocusEffect(
    useCallback(() => {
      // Best effort: the exam list also leads to the results.
      setPendingExamId(isRunning ? examId : null).catch(ignoreError);
      if (!isRunning) navigation.replace('MockResults', { examId });
    }, [examId, isRunning, navigation, setPendingExamId]),
  );
}

/** Opens, once, the results of an exam that was submitted while its runner was closed. */
export function useOpenPendingResults(): void {
  const navigation = useNavigation();
  const { pendingExamId, setPendingExamId } = useUserData().mockExams;
  const examId = useStore(pendingExamId);
  const isRunning = useRunningExams().some(({ exam }) => exam.id === examId);

  useFocusEffect(
    useCallback(() => {
      if (examId === null || isRunning) return;
      // Write first: after a failed write, the results would reopen each time they close.
      setPendingExamId(null).then(
        () => navigation.navigate('MockResults', { examId }),
        ignoreError,
      );
    }, [examId, isRunning, navigation, setPendingExamId]),
  );
}
