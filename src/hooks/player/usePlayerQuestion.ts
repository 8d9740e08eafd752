import { useState } from 'react';

import type { OptionKey, QuestionReference } from '@certame/contract';

import type { PracticeSession } from '../../domain/practiceSession';
import { ignoreError } from '../../lib/appError';
import { useUserData } from '../../store/appContext';
import { useDisplayedQuestion } from '../content/useQuestion';
import { useConfirmAnswer } from '../question/useConfirmAnswer';
import { useQuestionTimer } from '../question/useQuestionTimer';

export type PlayerQuestionState = ReturnType<typeof usePlayerQuestion>;

/** The state of the question on screen. Give the component the question's id as its key. */
export function usePlayerQuestion(session: PracticeSession, reference: QuestionReference) {
  const { practiceSessions } = useUserData();
  const questionQuery = useDisplayedQuestion(reference);
  const [selectedKey, setSelectedKey] = useState<OptionKey>();
  const confirmAnswer = useConfirmAnswer((input) =>
    practiceSessions.confirmAnswer(session.id, input),
  );

  const question = questionQuery.data;
  // The session has the answer only once it is stored.
  const answer = session.answers[reference.id];
  const storedSeconds = session.secondsByQuestionId[reference.id] ?? 0;
  const isRevealed = answer !== undefined || question?.status === 'annulled';

  function saveSeconds(seconds: number): void {
    // Best effort: this also runs when a sign-out unmounts the screen and writes are refused.
    if (!answer) practiceSessions.saveSeconds(session.id, reference.id, seconds).catch(ignoreError);
  }

  const timer = useQuestionTimer({
    initialSeconds: storedSeconds,
    isEnabled: Boolean(question) && !isRevealed,
    onPause: saveSeconds,
  });

  function confirmSelection(): void {
    if (!question || selectedKey === undefined) return;
    confirmAnswer({ question, chosen: selectedKey, seconds: timer.getSeconds() });
  }

  return {
    questionQuery,
    isRevealed,
    selectedKey: answer?.chosen ?? selectedKey,
    setSelectedKey,
    confirmSelection,
    getSeconds: () => (answer ? storedSeconds : timer.getSeconds()),
  };
}
