import { useEffect, useRef } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { selectMockQuestions } from '../../domain/content/mockSelection';
import { createAnsweredPredicate } from '../../domain/content/practiceFilters';
import type { QuestionPool } from '../../domain/mockExam/questionPool';
import { translateError } from '../../i18n/translateError';
import type { ScreenProps } from '../../navigation/routes';
import { useUserData } from '../../store/appContext';
import { showToast } from '../../store/toastStore';

type ExamRequest = {
  pool: QuestionPool;
  subjectIds: string[];
  /** A smaller pool is drawn whole. */
  questionCount: number;
  timeLimitMin: number | null;
};

/** Draws and stores an exam, then replaces the builder with the runner. Leaving cancels it. */
export function useStartExam() {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'MockBuilder'>['navigation']>();
  const { mockExams, progress } = useUserData();
  const abortControllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function createExam({ pool, questionCount, ...choices }: ExamRequest): Promise<string> {
    const { index, filter } = pool;
    const questions = selectMockQuestions({
      index,
      filter,
      questionCount,
      isAnswered: createAnsweredPredicate(await progress.loadAnsweredQuestions()),
      getRandom: Math.random,
    });
    const definition = { ...choices, boardIds: filter.boardIds ?? [], questions };
    return mockExams.startExam(definition, abortControllerRef.current?.signal);
  }

  const mutation = useMutation({ mutationFn: createExam });

  function startExam(request: ExamRequest): void {
    // `mutation.isPending` is still false for the second tap of a double tap.
    if (abortControllerRef.current) return;
    abortControllerRef.current = new AbortController();
    // Unlike those of `useAction`, these callbacks do not run once the builder has unmounted.
    mutation.mutate(request, {
      onSuccess: (examId) => navigation.replace('MockRunner', { examId }),
      onError: (error) => {
        abortControllerRef.current = null;
        showToast(translateError(t, error));
      },
    });
  }

  return { startExam, isStarting: mutation.isPending || mutation.isSuccess };
}
