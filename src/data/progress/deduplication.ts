import type { Attempt, QuestionUpdate } from '@certame/contract';

import { compareAttempts } from '../../domain/progress/attemptOrder';
import { isUpdateNewer } from '../../domain/progress/questionUpdate';
import type { Projection } from './projection';

export async function selectNewAttempts(
  projection: Projection,
  attempts: Attempt[],
): Promise<Attempt[]> {
  const knownIds = await projection.loadAttemptIds(attempts.map(({ questionId }) => questionId));
  const newAttempts: Attempt[] = [];
  for (const attempt of attempts) {
    if (knownIds.has(attempt.id)) continue;
    knownIds.add(attempt.id);
    newAttempts.push(attempt);
  }
  return newAttempts;
}

/** Omits repeated and outdated `updates`, so a question's last update in the log is its newest. */
export async function selectNewUpdates(
  projection: Projection,
  updates: QuestionUpdate[],
): Promise<QuestionUpdate[]> {
  const knownUpdates = await projection.loadQuestionUpdates(updates.map(({ id }) => id));
  const newUpdates: QuestionUpdate[] = [];
  for (const update of updates) {
    const knownUpdate = knownUpdates.get(update.id);
    if (knownUpdate && !isUpdateNewer(update, knownUpdate)) continue;
    knownUpdates.set(update.id, update);
    newUpdates.push(update);
  }
  return newUpdates;
}

function isSameAnswer(left: Attempt, right: Attempt | undefined): boolean {
  if (!right || compareAttempts(left, right) !== 0) return false;
  return left.chosen === right.chosen && left.seconds === right.seconds;
}

/** Compares two submissions of one exam, which list its questions in the same order. */
export function hasSameAnswers(stored: Attempt[], incoming: Attempt[]): boolean {
  return (
    stored.length === incoming.length &&
    stored.every((attempt, index) => isSameAnswer(attempt, incoming[index]))
  );
}
