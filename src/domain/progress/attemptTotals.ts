import type { QuestionProgress } from './questionProgress';

export type AttemptTotals = {
  attemptCount: number;
  correctCount: number;
  totalSeconds: number;
  /** Distinct questions. It omits removed ones, so it never exceeds the catalog's count. */
  answeredQuestionCount: number;
};

export const EMPTY_TOTALS: AttemptTotals = {
  attemptCount: 0,
  correctCount: 0,
  totalSeconds: 0,
  answeredQuestionCount: 0,
};

/** Returns the contribution of `question` to a total, negated when `sign` is -1. */
export function getQuestionTotals(question: QuestionProgress, sign: 1 | -1): AttemptTotals {
  return {
    attemptCount: sign * question.attemptCount,
    correctCount: sign * (question.attemptCount - question.wrongCount),
    totalSeconds: sign * question.totalSeconds,
    answeredQuestionCount: question.status === 'active' ? sign : 0,
  };
}

export function addTotals(left: AttemptTotals, right: AttemptTotals): AttemptTotals {
  return {
    attemptCount: left.attemptCount + right.attemptCount,
    correctCount: left.correctCount + right.correctCount,
    totalSeconds: left.totalSeconds + right.totalSeconds,
    answeredQuestionCount: left.answeredQuestionCount + right.answeredQuestionCount,
  };
}
