import { useRef } from 'react';
import { useNavigation } from '@react-navigation/native';

import { selectMockQuestions } from '../../domain/content/mockSelection';
import { createAnsweredPredicate } from '../../domain/content/practiceFilters';
import type { QuestionPool } from '../../domain/mockExam/questionPool';
import type { ScreenProps } from '../../navigation/routes';
import { useUserData } from '../../store/appContext';
import { useAction } from '../useAction';

type ExamRequest = {
  pool: QuestionPool;
  subjectIds: string[];
  /** A smaller pool is drawn whole. */
  questionCount: number;
  timeLimitMin: number | null;
};

/** Draws and stores an exam, then replaces the builder with the runner. */
export function useStartExam() {
  const navigation = useNavigation<ScreenProps<'MockBuilder'>['navigation']>();
  // `mutation.isPending` is still false for the second tap of a double tap.
  const isRequestedRef = useRef(false);
  const { mockExams, progress } = useUserData();

  async function createExam({ pool, questionCount, ...definition }: ExamRequest): Promise<string> {
    const { index, filter } = pool;
    const questions = selectMockQuestions({
      index,
      filter,
      questionCount,
      isAnswered: createAnsweredPredicate(await progress.loadAnsweredQuestions()),
      getRandom: Math.random,
    });
    return mockExams.startExam({ ...definition, boardIds: filter.boardIds ?? [], questions });
  }

  const mutation = useAction(createExam);

  function startExam(request: ExamRequest): void {
    if (isRequestedRef.current) return;
    isRequestedRef.current = true;
    mutation.mutate(request, {
      onSuccess: (examId) => navigation.replace('MockRunner', { examId }),
      onError: () => {
        isRequestedRef.current = false;
      },
    });
  }

  return { startExam, isStarting: mutation.isPending || mutation.isSuccess };
}
