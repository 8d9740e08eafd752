import type { StoreApi } from 'zustand/vanilla';

import type { QuestionReference } from '@certame/contract';

import { clampAttemptSeconds } from '../../domain/progress/answer';
import {
  createPracticeSession,
  getSessionSlot,
  type PracticeSession,
  type PracticeSource,
} from '../../domain/practiceSession';
import { ignoreError } from '../../lib/appError';
import type { StudyDependencies } from '../repositoryDependencies';
import type { AnswerInput } from './createAttempt';
import { createGuideSession, type GuideSession } from './guideSession';
import { openPracticeSessionStore, type StoredSessions } from './practiceSessionStore';

/** Sessions stay on this device; only their attempts are synced. */
export type PracticeSessionRepository = {
  state: StoreApi<StoredSessions>;
  /** Replaces the unfinished session, unless `source` is a single question. Resolves to the id. */
  startSession: (source: PracticeSource, questions: QuestionReference[]) => Promise<string>;
  /** Stores the attempt, then updates `state`. Does nothing for a question already answered. */
  confirmAnswer: (sessionId: string, input: AnswerInput) => Promise<void>;
  setCurrentIndex: (sessionId: string, currentIndex: number) => Promise<void>;
  /** Stores the timer reading of an unanswered question, from which its timer resumes. */
  saveSeconds: (sessionId: string, questionId: string, seconds: number) => Promise<void>;
  deleteSession: (sessionId: string) => Promise<void>;
  createGuideSession: () => GuideSession;
};

export async function openPracticeSessionRepository(
  dependencies: StudyDependencies,
): Promise<PracticeSessionRepository & { releasePins: () => Promise<void> }> {
  const { userId, content, crypto, clock, scheduleUpload } = dependencies;
  const { state, updateSessions, saveAnswer } = await openPracticeSessionStore(dependencies);
  const pinOwnerId = `${userId}_practice`;
  const releasePins = () => content.unpinQuestions(pinOwnerId);

  /** Runs in the background. If it fails, the questions still load on demand. */
  function updatePins(session: PracticeSession, operation: () => Promise<void>): void {
    if (getSessionSlot(session) === 'resumable') operation().catch(ignoreError);
  }

  function updateSession(
    sessionId: string,
    getNext: (session: PracticeSession) => PracticeSession,
  ) {
    return updateSessions((sessions) =>
      sessions.map((session) => (session.id === sessionId ? getNext(session) : session)),
    );
  }

  return {
    state,
    async startSession(source, questions) {
      const session = createPracticeSession(crypto.createUuid(), source, questions, clock.getNow());
      await updateSessions((sessions) => [
        ...sessions.filter((other) => getSessionSlot(other) !== getSessionSlot(session)),
        session,
      ]);
      updatePins(session, () => content.pinQuestions(pinOwnerId, session.questions));
      return session.id;
    },
    async confirmAnswer(sessionId, input) {
      await saveAnswer(sessionId, input);
      scheduleUpload();
    },
    setCurrentIndex: (sessionId, currentIndex) =>
      updateSession(sessionId, (session) => ({ ...session, currentIndex })),
    saveSeconds: (sessionId, questionId, seconds) =>
      updateSession(sessionId, (session) => {
        if (session.answers[questionId]) return session;
        const reading = { [questionId]: clampAttemptSeconds(seconds) };
        return { ...session, secondsByQuestionId: { ...session.secondsByQuestionId, ...reading } };
      }),
    async deleteSession(sessionId) {
      const session = state.getState().sessions.find(({ id }) => id === sessionId);
      if (!session) return;
      await updateSessions((sessions) => sessions.filter(({ id }) => id !== sessionId));
      updatePins(session, releasePins);
    },
    createGuideSession: () => createGuideSession(dependencies),
    releasePins,
  };
}
