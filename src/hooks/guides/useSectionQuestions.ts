import { useState } from 'react';
import { useStore } from 'zustand';

import type { OptionKey, QuestionReference } from '@certame/contract';

import { useServices, useUserData } from '../../store/appContext';

type AnswerDraft = { selectedKey?: OptionKey; seconds?: number };

export type SectionQuestions = ReturnType<typeof useSectionQuestions>;

/**
 * Steps through the questions of the open section one at a time, so that each has its own timer.
 * Indexes, drafts and answers are kept while the user moves between sections.
 */
export function useSectionQuestions(sectionOrder: number | null, references: QuestionReference[]) {
  const { crypto } = useServices();
  const { practiceSessions } = useUserData();
  const [session] = useState(practiceSessions.createGuideSession);
  const [viewSessionId] = useState(() => crypto.createUuid());
  const answers = useStore(session.state, (state) => state.answers);
  const [drafts, setDrafts] = useState<Record<string, AnswerDraft>>({});
  const [indexesBySectionOrder, setIndexesBySectionOrder] = useState(
    new Map<number | null, number>(),
  );
  const currentIndex = indexesBySectionOrder.get(sectionOrder) ?? 0;

  return {
    references,
    currentIndex,
    /** Undefined after the last question. */
    currentReference: references[currentIndex],
    selectIndex: (index: number) =>
      setIndexesBySectionOrder((indexes) => new Map(indexes).set(sectionOrder, index)),
    /** The `sessionId` under which `QuestionView` keeps struck-out options. */
    viewSessionId,
    /** By question id, like `drafts`. */
    answers,
    saveAnswer: session.confirmAnswer,
    drafts,
    updateDraft: (questionId: string, changes: AnswerDraft) =>
      setDrafts((stored) => ({ ...stored, [questionId]: { ...stored[questionId], ...changes } })),
  };
}
