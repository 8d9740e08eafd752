import { randomUUID } from 'node:crypto';

import type { Attempt, LocalDate, QuestionUpdate } from '@certame/contract';

import { openProgressRepository } from '../../src/data/progress/progressRepository';
import { createScopedStorage } from '../../src/data/storage/scopedStorage';
import { EMPTY_SUMMARY, updateSummary } from '../../src/domain/progress/progressSummary';
import { reduceAttempts } from '../../src/domain/progress/questionProgress';
import { createMemoryStorage } from '../fakes/memoryStorage';

/** A correct attempt of `buildQuestion()` with a unique id, at noon in São Paulo on `localDate`. */
export function buildAttempt(overrides: Partial<Attempt> = {}): Attempt {
  const localDate: LocalDate = overrides.localDate ?? '2027-01-11';
  const correct = overrides.correct ?? true;
  return {
    id: randomUUID(),
    questionId: 'q1',
    subjectId: 'portugues',
    topicId: 'crase',
    boardId: 'aurora',
    chosen: correct ? 'A' : 'B',
    correct,
    seconds: 30,
    context: 'practice',
    answeredAt: `${localDate}T15:00:00.000Z`,
    localDate,
    isPremium: false,
    ...overrides,
  };
}

/** Each attempt is of a different question, unless `overrides` has a `questionId`. */
export function buildAttempts(count: number, overrides: Partial<Attempt> = {}): Attempt[] {
  return Array.from({ length: count }, () =>
    buildAttempt({ questionId: randomUUID(), ...overrides }),
  );
}

/** An update of `buildQuestion()` that changes only the fields in `overrides`. */
export function buildQuestionUpdate(overrides: Partial<QuestionUpdate> = {}): QuestionUpdate {
  return {
    id: 'q1',
    subjectId: 'portugues',
    topicId: 'crase',
    boardId: 'aurora',
    status: 'active',
    answerKey: 'A',
    updatedAt: '2027-02-01T12:00:00.000Z',
    ...overrides,
  };
}

/** The last page of a sync. */
export function buildSyncedChanges(attempts: Attempt[], questionUpdates: QuestionUpdate[] = []) {
  return { attempts, questionUpdates, hasMore: false };
}

/** Opening the same `storage` again simulates a restart. */
export function openTestProgress({
  storage = createMemoryStorage(),
  now = '2027-01-11T15:00:00.000Z',
} = {}) {
  return openProgressRepository({
    storage: createScopedStorage(storage, 'progress'),
    clock: { getNow: () => new Date(now) },
  });
}

/** Reduces a whole log in memory. The last of a question's `updates` applies. */
export function replayAttempts(attempts: Attempt[], updates: QuestionUpdate[] = []) {
  const updatesById = new Map(updates.map((update) => [update.id, update]));
  const attemptsByQuestionId = new Map<string, Attempt[]>();
  for (const attempt of attempts) {
    const questionAttempts = attemptsByQuestionId.get(attempt.questionId) ?? [];
    questionAttempts.push(attempt);
    attemptsByQuestionId.set(attempt.questionId, questionAttempts);
  }
  const questions = [...attemptsByQuestionId].flatMap(
    ([id, questionAttempts]) => reduceAttempts(questionAttempts, updatesById.get(id)) ?? [],
  );
  const changes = questions.map((next) => ({ previous: undefined, next }));
  return { summary: updateSummary(EMPTY_SUMMARY, attempts, changes), questions };
}
