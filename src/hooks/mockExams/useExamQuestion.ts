import { selectionAsync } from 'expo-haptics';

import type { OptionKey, QuestionReference } from '@certame/contract';

import { ignoreError } from '../../lib/appError';
import { useUserData } from '../../store/appContext';
import { useDisplayedQuestion } from '../content/useQuestion';
import { useQuestionTimer } from '../question/useQuestionTimer';
import type { ExamRunnerState } from './useExamRunner';
import { useOptimisticValue } from './useOptimisticValue';

/** The state of the question on screen. Give the component the question's id as its key. */
export function useExamQuestion(
  { exam, isQuestionTimerPaused }: ExamRunnerState,
  reference: QuestionReference,
) {
  const { mockExams } = useUserData();
  const questionQuery = useDisplayedQuestion(reference);
  const question = questionQuery.data;

  async function saveAnswer(key: OptionKey | null): Promise<void> {
    if (question) await mockExams.selectAnswer(exam.id, question, key);
  }

  const storedKey = exam.answers[reference.id]?.chosen ?? null;
  const [selectedKey, setSelectedKey] = useOptimisticValue(storedKey, saveAnswer);
  const [isMarked, setIsMarked] = useOptimisticValue(exam.marked.includes(reference.id), () =>
    mockExams.toggleMark(exam.id, reference.id),
  );

  function saveSeconds(seconds: number): void {
    // Best effort: this also runs when a sign-out unmounts the screen and writes are refused.
    mockExams.saveSeconds(exam.id, reference.id, seconds).catch(ignoreError);
  }

  const { getSeconds } = useQuestionTimer({
    initialSeconds: exam.secondsByQuestionId[reference.id],
    isEnabled: Boolean(question) && !isQuestionTimerPaused,
    onPause: saveSeconds,
  });

  function selectOption(key: OptionKey): void {
    void selectionAsync();
    setSelectedKey(key);
  }

  return {
    questionQuery,
    selectedKey: selectedKey ?? undefined,
    selectOption,
    clearAnswer: () => setSelectedKey(null),
    isMarked,
    toggleMark: () => setIsMarked(!isMarked),
    getSeconds,
  };
}
