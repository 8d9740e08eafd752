import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PracticeAnswer } from '../../domain/practiceSession';
import type { StudyDependencies } from '../repositoryDependencies';
import { createAttempt, type AnswerInput } from './createAttempt';

type GuideSessionState = { answers: Record<string, PracticeAnswer> };

/** The inline questions of one reading of a guide. Only its attempts are stored. */
export type GuideSession = {
  state: StoreApi<GuideSessionState>;
  /** Stores the attempt, then updates `state`. Does nothing for a question already answered. */
  confirmAnswer: (input: AnswerInput) => Promise<void>;
};

export function createGuideSession(dependencies: StudyDependencies): GuideSession {
  const id = dependencies.crypto.createUuid();
  const state = createStore<GuideSessionState>(() => ({ answers: {} }));
  const mutex = new Mutex();

  return {
    state,
    confirmAnswer: (input) =>
      mutex.runExclusive(async () => {
        const { answers } = state.getState();
        if (answers[input.question.id]) return;
        const attempt = await createAttempt(dependencies, { id, context: 'guide' }, input);
        await dependencies.progress.recordAttempt(attempt);
        const { questionId, chosen, correct } = attempt;
        state.setState({ answers: { ...answers, [questionId]: { chosen, correct } } });
        dependencies.scheduleUpload();
      }),
  };
}
