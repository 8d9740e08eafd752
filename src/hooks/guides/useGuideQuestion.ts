import { useState } from 'react';
import { useStore } from 'zustand';

import type { OptionKey, QuestionReference } from '@certame/contract';

import { useDisplayedQuestion } from '../content/useQuestion';
import { useConfirmAnswer } from '../question/useConfirmAnswer';
import { useQuestionTimer } from '../question/useQuestionTimer';
import type { TimedGuideSession } from './useGuideSession';

/** Give the component the question's id as its key. */
export function useGuideQuestion(session: TimedGuideSession, reference: QuestionReference) {
  const query = useDisplayedQuestion(reference);
  const answer = useStore(session.state, (state) => state.answers[reference.id]);
  const [selectedKey, selectKey] = useState<OptionKey>();
  const confirmAnswer = useConfirmAnswer(session.confirmAnswer);
  const question = query.data;
  const isAnswerable = question?.status === 'active' && answer === undefined;
  const { getSeconds } = useQuestionTimer({
    initialSeconds: session.getTimerSeconds(reference.id),
    isEnabled: isAnswerable,
    onPause: (seconds) => session.setTimerSeconds(reference.id, seconds),
  });

  function confirmSelection(): void {
    if (!question || !selectedKey) return;
    confirmAnswer({ question, chosen: selectedKey, seconds: getSeconds() });
  }

  return {
    query,
    isAnswerable,
    isAnswered: answer !== undefined,
    selectedKey: answer?.chosen ?? selectedKey,
    selectKey,
    confirmSelection,
    getSeconds,
  };
}
