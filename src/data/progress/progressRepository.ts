import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type {
  Answer,
  Attempt,
  OptionKey,
  Question,
  QuestionUpdate,
  SyncPage,
} from '@certame/contract';

import { getLocalDate } from '../../domain/localDate';
import { clampAttemptSeconds, createAnswer } from '../../domain/progress/answer';
import { selectRecentGuideAnswers, type GuideAnswers } from '../../domain/progress/guideAnswers';
import type { ProgressSummary } from '../../domain/progress/progressSummary';
import type { QuestionProgress } from '../../domain/progress/questionProgress';
import { applyQuestionUpdate } from '../../domain/progress/questionUpdate';
import { AppError } from '../../lib/appError';
import type { Clock } from '../../lib/services/dataServices';
import type { ScopedStorage } from '../storage/scopedStorage';
import { openAttemptLog } from './attemptLog';
import { hasSameAnswers, selectNewAttempts, selectNewUpdates } from './deduplication';
import { openProjection } from './projection';

export type ProgressRepositoryState = {
  summary: ProgressSummary;
  /** Increments each time `summary` is replaced. */
  revision: number;
  unsentAttemptCount: number;
};

type SyncedChanges = Pick<SyncPage, 'attempts' | 'questionUpdates' | 'hasMore'>;

/** Every write resolves only once it is durable, and leaves `state` unchanged if it fails. */
export type ProgressRepository = {
  state: StoreApi<ProgressRepositoryState>;
  /** Stores nothing. `answeredAt` is later than the latest known attempt of `question`. */
  buildAnswer: (question: Question, chosen: OptionKey, isPremium: boolean) => Promise<Answer>;
  /** Stores and queues `attempt` in one write, with `seconds` clamped. Idempotent by id. */
  recordAttempt: (attempt: Attempt) => Promise<void>;
  /** Returns the next upload batch, oldest first. It is empty once the queue is. */
  listUnsentAttempts: () => Promise<Attempt[]>;
  /** Dequeues attempts of the current upload batch, accepted or rejected. They stay in the log. */
  markAttemptsUploaded: (attemptIds: string[]) => Promise<void>;
  /** Idempotent and independent of order. Ignores mock attempts, which their exam carries. */
  mergeSyncedChanges: (changes: SyncedChanges) => Promise<void>;
  /** Takes the result of `listMockAttempts`. Idempotent, and never queues an upload. */
  replaceMockAttempts: (examId: string, attempts: Attempt[]) => Promise<void>;
  /** Returns the known updates by question id, for `applyQuestionUpdate` and `isAnswerCorrect`. */
  loadQuestionUpdates: (questionIds: string[]) => Promise<Map<string, QuestionUpdate>>;
  /** Returns the answers with which a guide resumes, including those of other devices. */
  loadGuideAnswers: (questionIds: string[]) => Promise<GuideAnswers>;
  /** Reads storage on the first call only. The result changes when `state.summary` does. */
  loadAnsweredQuestions: () => Promise<QuestionProgress[]>;
  /** Waits for the operations already started. Later ones reject with `request_cancelled`. */
  close: () => Promise<void>;
};

type ProgressDependencies = { storage: ScopedStorage; clock: Clock };

export async function openProgressRepository({
  storage,
  clock,
}: ProgressDependencies): Promise<ProgressRepository> {
  const log = await openAttemptLog(storage.createScope('log'));
  const projection = await openProjection(storage.createScope('projection'), log);
  await projection.applyPendingEntries();
  await projection.saveCheckpointIfDue();

  const state = createStore<ProgressRepositoryState>(() => ({
    summary: projection.getSummary(),
    revision: 0,
    unsentAttemptCount: log.countUnsentAttempts(),
  }));
  const mutex = new Mutex();
  let isClosed = false;

  async function refreshState(): Promise<void> {
    await projection.applyPendingEntries();
    const previousState = state.getState();
    const summary = projection.getSummary();
    const revision = previousState.revision + (summary === previousState.summary ? 0 : 1);
    const nextState = { summary, revision, unsentAttemptCount: log.countUnsentAttempts() };
    if (!shallow(previousState, nextState)) state.setState(nextState);
  }

  function runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
    if (isClosed) {
      return Promise.reject(new AppError('request_cancelled', 'The progress repository is closed'));
    }
    return mutex.runExclusive(async () => {
      // A failed read in an earlier operation can leave the projection behind the log.
      await refreshState();
      return operation();
    });
  }

  return {
    state,
    buildAnswer: (question, chosen, isPremium) =>
      runExclusive(async () => {
        const progress = await projection.loadQuestionProgress(question.id);
        const updates = await projection.loadQuestionUpdates([question.id]);
        const { answerKey } = applyQuestionUpdate(question, updates.get(question.id));
        return createAnswer({ chosen, answerKey, isPremium, now: clock.getNow(), progress });
      }),
    recordAttempt: (attempt) =>
      runExclusive(async () => {
        const knownIds = await projection.loadAttemptIds([attempt.questionId]);
        if (knownIds.has(attempt.id)) return;
        await log.appendUnsentAttempt({
          ...attempt,
          seconds: clampAttemptSeconds(attempt.seconds),
        });
        await refreshState();
        await projection.saveCheckpointIfDue();
      }),
    listUnsentAttempts: () => runExclusive(log.listUnsentAttempts),
    markAttemptsUploaded: (attemptIds) =>
      runExclusive(async () => {
        await log.markAttemptsUploaded(attemptIds);
        await refreshState();
      }),
    mergeSyncedChanges: ({ attempts, questionUpdates, hasMore }) =>
      runExclusive(async () => {
        const nonMockAttempts = attempts.filter(({ context }) => context !== 'mock');
        const newEntries = [
          ...(await selectNewAttempts(projection, nonMockAttempts)),
          ...(await selectNewUpdates(projection, questionUpdates)),
        ];
        if (newEntries.length > 0) await log.appendEntries(newEntries);
        await refreshState();
        // Each page of a long sync modifies most shards, so only the last page saves them.
        if (!hasMore) await projection.saveCheckpointIfDue();
      }),
    replaceMockAttempts: (examId, attempts) =>
      runExclusive(async () => {
        const storedIndexes = await projection.loadMockEntryIndexes(examId);
        if (hasSameAnswers(await log.readAttempts(storedIndexes), attempts)) return;
        await log.replaceEntries(storedIndexes, attempts);
        await refreshState();
      }),
    loadQuestionUpdates: (questionIds) =>
      runExclusive(() => projection.loadQuestionUpdates(questionIds)),
    loadGuideAnswers: (questionIds) =>
      runExclusive(async () => {
        const attempts = await log.readAttempts(await projection.loadAttemptIndexes(questionIds));
        const updates = await projection.loadQuestionUpdates(questionIds);
        return selectRecentGuideAnswers(attempts, updates, getLocalDate(clock.getNow()));
      }),
    loadAnsweredQuestions: () => runExclusive(projection.loadAnsweredQuestions),
    close() {
      isClosed = true;
      return mutex.waitForUnlock();
    },
  };
}
