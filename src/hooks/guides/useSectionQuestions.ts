import { useState } from 'react';
import { useStore } from 'zustand';

import type { OptionKey } from '@certame/contract';

import type { AnswerInput } from '../../data/practice/createAttempt';
import { getResumeIndex } from '../../domain/progress/guideAnswers';
import { useServices, useUserData } from '../../store/appContext';
import type { LoadedSection } from './useGuide';

type AnswerDraft = { selectedKey?: OptionKey; seconds?: number };

export type SectionQuestions = ReturnType<typeof useSectionQuestions>;

/**
 * Steps through the questions of the open section one at a time, so that each has its own timer.
 * A section opens after its last stored answer. Indexes and drafts are kept while the user moves
 * between sections.
 */
export function useSectionQuestions(sectionOrder: number | null, section: LoadedSection | null) {
  const { crypto } = useServices();
  const { practiceSessions } = useUserData();
  const [session] = useState(practiceSessions.createGuideSession);
  const [viewSessionId] = useState(() => crypto.createUuid());
  const sessionAnswers = useStore(session.state, (state) => state.answers);
  const [drafts, setDrafts] = useState<Record<string, AnswerDraft>>({});
  const [indexesBySectionOrder, setIndexesBySectionOrder] = useState(
    new Map<number | null, number>(),
  );
  const references = section?.questions ?? [];
  const answers = { ...section?.storedAnswers, ...sessionAnswers };
  const currentIndex =
    indexesBySectionOrder.get(sectionOrder) ?? getResumeIndex(references, answers);

  function selectIndex(index: number): void {
    setIndexesBySectionOrder((indexes) => new Map(indexes).set(sectionOrder, index));
  }

  function saveAnswer(input: AnswerInput): Promise<void> {
    // The answer advances the resume index, but its commentary must stay on screen.
    selectIndex(currentIndex);
    return session.confirmAnswer(input);
  }

  return {
    references,
    currentIndex,
    /** Undefined after the last question. */
    currentReference: references[currentIndex],
    selectIndex,
    /** The `sessionId` under which `QuestionView` keeps struck-out options. */
    viewSessionId,
    /** By question id, like `drafts`. */
    answers,
    saveAnswer,
    drafts,
    updateDraft: (questionId: string, changes: AnswerDraft) =>
      setDrafts((stored) => ({ ...stored, [questionId]: { ...stored[questionId], ...changes } })),
  };
}
