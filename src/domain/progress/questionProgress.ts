import type { Attempt, QuestionReference, QuestionStatus, QuestionUpdate } from '@certame/contract';

import { compareAttempts } from './attemptOrder';
import { isAnswerCorrect } from './questionUpdate';
import { updateReviewCard, type ReviewCard } from './reviewCard';

/** The result of reducing every attempt of one question, at the question's current location. */
export type QuestionProgress = QuestionReference & {
  boardId: string;
  status: QuestionStatus;
  attemptCount: number;
  wrongCount: number;
  totalSeconds: number;
  lastAnsweredAtMs: number;
  isLastCorrect: boolean;
  card: ReviewCard | null;
};

/** The reducer. `attempt` must sort after every attempt that `previous` includes. */
function applyAttempt(
  previous: QuestionProgress | undefined,
  attempt: Attempt,
  update: QuestionUpdate | undefined,
): QuestionProgress {
  const { subjectId, topicId, boardId } = update ?? attempt;
  const { localDate, isPremium } = attempt;
  const correct = isAnswerCorrect(attempt, update);
  return {
    id: attempt.questionId,
    subjectId,
    topicId,
    boardId,
    status: update?.status ?? 'active',
    attemptCount: (previous?.attemptCount ?? 0) + 1,
    wrongCount: (previous?.wrongCount ?? 0) + (correct ? 0 : 1),
    totalSeconds: (previous?.totalSeconds ?? 0) + attempt.seconds,
    lastAnsweredAtMs: Date.parse(attempt.answeredAt),
    isLastCorrect: correct,
    card: updateReviewCard(previous?.card ?? null, { correct, localDate, isPremium }),
  };
}

/** Sorts the `attempts` of one question and reduces them, starting from `initialProgress`. */
export function reduceAttempts(
  attempts: Attempt[],
  update?: QuestionUpdate,
  initialProgress?: QuestionProgress,
): QuestionProgress | undefined {
  return [...attempts]
    .sort(compareAttempts)
    .reduce((progress, attempt) => applyAttempt(progress, attempt, update), initialProgress);
}

export function getAnsweredQuestionIds(questions: QuestionProgress[]): ReadonlySet<string> {
  return new Set(questions.map(({ id }) => id));
}
