import { useCallback, useEffect, useMemo } from 'react';
import { useFocusEffect, useIsFocused, useNavigation } from '@react-navigation/native';

import { createUserScope } from '../../data/storage/storageScopes';
import { ignoreError } from '../../lib/appError';
import type { ScreenProps } from '../../navigation/routes';
import { useServices, useUserData } from '../../store/appContext';
import { useRunningExams } from './useRunningExams';

const STORAGE_KEY = 'pendingResultsExamId';

/**
 * The id of the exam last opened in the runner, until its results are shown. It is stored because
 * an expired exam is submitted at launch, before any screen mounts. Its callers ignore failures,
 * since the exam list also leads to the results.
 */
function usePendingExamId() {
  const { storage } = useServices();
  const { userId } = useUserData();
  return useMemo(() => {
    const userStorage = createUserScope(storage, userId);
    return {
      readId: () => userStorage.readJson<string>(STORAGE_KEY),
      saveId: (examId: string) => userStorage.writeJson(STORAGE_KEY, examId),
      clearId: () => userStorage.removeKeys([STORAGE_KEY]),
    };
  }, [storage, userId]);
}

/** Replaces the runner with the results once the exam is no longer running. */
export function useResultsRedirect(examId: string, isRunning: boolean): void {
  const navigation = useNavigation<ScreenProps<'MockRunner'>['navigation']>();
  const { saveId, clearId } = usePendingExamId();

  // Waits for the focus, because `replace` acts on the top screen, which may be a zoomed figure.
  useFocusEffect(
    useCallback(() => {
      if (isRunning) {
        saveId(examId).catch(ignoreError);
      } else {
        clearId().catch(ignoreError);
        navigation.replace('MockResults', { examId });
      }
    }, [clearId, examId, isRunning, navigation, saveId]),
  );
}

/** Opens, once, the results of an exam that was submitted while its runner was closed. */
export function useOpenPendingResults(): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const runningExams = useRunningExams();
  const { readId, clearId } = usePendingExamId();

  useEffect(() => {
    async function openPendingResults(): Promise<void> {
      const examId = await readId();
      const isRunning = runningExams.some(({ exam }) => exam.id === examId);
      if (examId === null || isRunning || !navigation.isFocused()) return;
      await clearId();
      navigation.navigate('MockResults', { examId });
    }

    if (isFocused) openPendingResults().catch(ignoreError);
  }, [clearId, isFocused, navigation, readId, runningExams]);
}
