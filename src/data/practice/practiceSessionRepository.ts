import type { StoreApi } from 'zustand/vanilla';

import type { QuestionReference } from '@certame/contract';

import { clampAttemptSeconds } from '../../domain/progress/answer';
import {
  createPracticeSession,
  findResumableSession,
  getSessionSlot,
  type PracticeSession,
  type PracticeSource,
} from '../../domain/practiceSession';
import { ignoreError } from '../../lib/appError';
import { loadCurrentQuestion } from '../loadCurrentQuestion';
import type { StudyDependencies } from '../repositoryDependencies';
import type { AnswerInput } from './createAttempt';
import { createGuideSession, type GuideSession } from './guideSession';
import { openPracticeSessionStore, type StoredSessions } from './practiceSessionStore';
import { openSessionPins, type SessionPins } from './sessionPins';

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

type PracticeSessionSync = SessionPins & {
  /** Updates `hasAnswerableQuestions` of the resumable session in the background. */
  checkRemainingQuestions: () => void;
};

export async function openPracticeSessionRepository(
  dependencies: StudyDependencies,
): Promise<PracticeSessionRepository & PracticeSessionSync> {
  const { crypto, scheduleUpload } = dependencies;
  const { state, updateSessions, saveAnswer } = await openPracticeSessionStore(dependencies);
  const sessionPins = await openSessionPins(dependencies, state);

  function updateSession(
    sessionId: string,
    getNext: (session: PracticeSession) => PracticeSession,
  ) {
    return updateSessions((sessions) =>
      sessions.map((session) => (session.id === sessionId ? getNext(session) : session)),
    );
  }

  async function updateAnswerableFlag(): Promise<void> {
    const session = findResumableSession(state.getState().sessions);
    if (!session) return;
    for (const reference of session.questions.filter(({ id }) => !session.answers[id])) {
      const question = await loadCurrentQuestion(dependencies, reference);
      if (question?.status === 'active') return;
    }
    await updateSession(session.id, (current) => ({ ...current, hasAnswerableQuestions: false }));
  }

  // A question that fails to load may be answerable, so the session stays resumable.
  const checkRemainingQuestions = () => void updateAnswerableFlag().catch(ignoreError);

  return {
    ...sessionPins,
    state,
    checkRemainingQuestions,
    async startSession(source, questions) {
      const session = createPracticeSession(crypto.createUuid(), source, questions);
      await updateSessions((sessions) => [
        ...sessions.filter((other) => getSessionSlot(other) !== getSessionSlot(session)),
        session,
      ]);
      return session.id;
    },
    async confirmAnswer(sessionId, input) {
      await saveAnswer(sessionId, input);
      scheduleUpload();
      checkRemainingQuestions();
    },
    setCurrentIndex: (sessionId, currentIndex) =>
      updateSession(sessionId, (session) => ({ ...session, currentIndex })),
    saveSeconds: (sessionId, questionId, seconds) =>
      updateSession(sessionId, (session) => {
        if (session.answers[questionId]) return session;
        const reading = { [questionId]: clampAttemptSeconds(seconds) };
        return { ...session, secondsByQuestionId: { ...session.secondsByQuestionId, ...reading } };
      }),
    deleteSession: (sessionId) =>
      updateSessions((sessions) => sessions.filter(({ id }) => id !== sessionId)),
    createGuideSession: () => createGuideSession(dependencies),
  };
}
