import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { QuestionReference } from '@certame/contract';

import type { PracticeSession } from '../../domain/practiceSession';
import { useUserData } from '../../store/appContext';
import { useErrorToast } from '../useErrorToast';

export type SessionNavigation = ReturnType<typeof useSessionNavigation>;

/** Moves between the questions of a session and its summary. */
export function useSessionNavigation({ id, source, questions, currentIndex }: PracticeSession) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { practiceSessions } = useUserData();
  const showErrorToast = useErrorToast();
  const [isSummaryOpen, setIsSummaryOpen] = useState(false);
  // Every index at first; only the skipped ones after returning from the summary.
  const [queuedIndexes, setQueuedIndexes] = useState(() => [...questions.keys()]);
  const nextIndex = queuedIndexes.find((index) => index > currentIndex);

  function openQuestion(index: number): void {
    practiceSessions.setCurrentIndex(id, index).then(() => setIsSummaryOpen(false), showErrorToast);
  }

  function getNextAction(): { label: string; onPress: () => void } {
    if (nextIndex !== undefined) {
      return { label: t('question.next'), onPress: () => openQuestion(nextIndex) };
    }
    if (source.kind === 'singleQuestion') {
      return { label: t('player.done'), onPress: () => navigation.goBack() };
    }
    return { label: t('player.finish'), onPress: () => setIsSummaryOpen(true) };
  }

  function revisitQuestions(references: QuestionReference[]): void {
    const indexes = references.map((reference) => questions.indexOf(reference));
    setQueuedIndexes(indexes);
    openQuestion(Math.min(...indexes));
  }

  return {
    isSummaryOpen,
    nextQuestion: nextIndex === undefined ? undefined : questions[nextIndex],
    nextAction: getNextAction(),
    openPreviousQuestion: () => openQuestion(currentIndex - 1),
    revisitQuestions,
  };
}
