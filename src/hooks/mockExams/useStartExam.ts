import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { selectMockQuestions } from '../../domain/content/mockSelection';
import { createAnsweredPredicate } from '../../domain/content/practiceFilters';
import type { QuestionPool } from '../../domain/mockExam/questionPool';
import type { ScreenProps } from '../../navigation/routes';
import { useUserData } from '../../store/appContext';

const MUTATION_KEY = ['startMockExam'];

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
  const queryClient = useQueryClient();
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

  const mutation = useMutation({ mutationKey: MUTATION_KEY, mutationFn: createExam });

  function startExam(request: ExamRequest): void {
    // `mutation.isPending` is still false for the second tap of a double tap.
    if (queryClient.isMutating({ mutationKey: MUTATION_KEY }) > 0) return;
    mutation.mutate(request, {
      onSuccess: (examId) => navigation.replace('MockRunner', { examId }),
    });
  }

  return {
    startExam,
    isStarting: mutation.isPending || mutation.isSuccess,
    startError: mutation.error,
  };
}
