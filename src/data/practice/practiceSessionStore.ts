import type { StoreApi } from 'zustand/vanilla';

import type { Attempt } from '@certame/contract';

import type { PracticeSession } from '../../domain/practiceSession';
import { AppError } from '../../lib/appError';
import type { StudyDependencies } from '../repositoryDependencies';
import { openStoredValue } from '../storage/storedValue';
import { createAttempt, type AnswerInput } from './createAttempt';

export type StoredSessions = {
  sessions: PracticeSession[];
  /** Written with its session before it is recorded, so that a crash cannot separate the two. */
  lastAttempt: Attempt | null;
};

/** Keeps the stored sessions consistent with the attempt log. */
type PracticeSessionStore = {
  state: StoreApi<StoredSessions>;
  updateSessions: (getNext: (sessions: PracticeSession[]) => PracticeSession[]) => Promise<void>;
  saveAnswer: (sessionId: string, input: AnswerInput) => Promise<void>;
};

function addAnswer(session: PracticeSession, attempt: Attempt): PracticeSession {
  const { sessionId, questionId, chosen, correct, seconds } = attempt;
  if (session.id !== sessionId) return session;
  return {
    ...session,
    answers: { ...session.answers, [questionId]: { chosen, correct } },
    secondsByQuestionId: { ...session.secondsByQuestionId, [questionId]: seconds },
  };
}

function removeAnswer(session: PracticeSession, attempt: Attempt): PracticeSession {
  const { [attempt.questionId]: removedAnswer, ...answers } = session.answers;
  return session.id === attempt.sessionId ? { ...session, answers } : session;
}

export async function openPracticeSessionStore(
  dependencies: StudyDependencies,
): Promise<PracticeSessionStore> {
  const { storage, progress } = dependencies;
  const { state, updateValue } = await openStoredValue<StoredSessions>(storage, 'practice', {
    sessions: [],
    lastAttempt: null,
  });

  async function recordLastAttempt({ lastAttempt }: StoredSessions): Promise<void> {
    if (lastAttempt) await progress.recordAttempt(lastAttempt);
  }

  function discardLastAttempt({ sessions, lastAttempt }: StoredSessions): StoredSessions {
    return {
      sessions: sessions.map((session) =>
        lastAttempt ? removeAnswer(session, lastAttempt) : session,
      ),
      lastAttempt: null,
    };
  }

  // With full storage the app must still open, and must not show the answer as saved.
  await recordLastAttempt(state.getState()).catch(() => state.setState(discardLastAttempt));

  return {
    state,
    updateSessions: (getNext) =>
      updateValue(({ sessions }) => ({ sessions: getNext(sessions), lastAttempt: null })),
    saveAnswer: (sessionId, input) =>
      updateValue(async (stored) => {
        const session = stored.sessions.find(({ id }) => id === sessionId);
        if (!session) throw new AppError('unexpected_error', `Unknown sessionId ${sessionId}`);
        if (session.answers[input.question.id]) return stored;
        const lastAttempt = await createAttempt(dependencies, session, input);
        const sessions = stored.sessions.map((candidate) => addAnswer(candidate, lastAttempt));
        return { sessions, lastAttempt };
      }, recordLastAttempt),
  };
}
