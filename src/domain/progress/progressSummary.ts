import type { Attempt } from '@certame/contract';

import { compareStrings } from './attemptOrder';
import { EMPTY_TOTALS, addTotals, getQuestionTotals, type AttemptTotals } from './attemptTotals';
import { addToDateCount, type DateCounts } from './dateCounts';
import type { QuestionProgress } from './questionProgress';

const RECENT_ATTEMPT_COUNT = 50;

type RecentAttempt = { id: string; answeredAtMs: number; seconds: number };
type TopicTotals = AttemptTotals & { subjectId: string };

/** The aggregates of the attempt log. Its size grows with topics and days, not with attempts. */
export type ProgressSummary = {
  totalsBySubjectId: Map<string, AttemptTotals>;
  totalsByTopicId: Map<string, TopicTotals>;
  totalsByBoardId: Map<string, AttemptTotals>;
  cardCountByDueDate: DateCounts;
  /** Includes annulled questions: an annulment does not undo a daily goal. */
  attemptCountByDate: DateCounts;
  /** Oldest first. Includes annulled questions: their duration is still a valid sample. */
  recentAttempts: RecentAttempt[];
};

export type ProgressChange = { previous: QuestionProgress | undefined; next: QuestionProgress };

export const EMPTY_SUMMARY: ProgressSummary = {
  totalsBySubjectId: new Map(),
  totalsByTopicId: new Map(),
  totalsByBoardId: new Map(),
  cardCountByDueDate: new Map(),
  attemptCountByDate: new Map(),
  recentAttempts: [],
};

function addToTotals<Totals extends AttemptTotals>(
  totalsById: Map<string, Totals>,
  id: string,
  delta: Totals,
): void {
  const totals = addTotals(totalsById.get(id) ?? EMPTY_TOTALS, delta);
  // An empty entry would make the summary depend on the order of changes.
  if (totals.attemptCount === 0) totalsById.delete(id);
  else totalsById.set(id, { ...delta, ...totals });
}

function addQuestion(draft: ProgressSummary, question: QuestionProgress, sign: 1 | -1): void {
  const { status, subjectId, topicId, boardId, card } = question;
  if (status === 'annulled') return;
  const delta = getQuestionTotals(question, sign);
  addToTotals(draft.totalsBySubjectId, subjectId, delta);
  addToTotals(draft.totalsByTopicId, topicId, { ...delta, subjectId });
  addToTotals(draft.totalsByBoardId, boardId, delta);
  if (card && status === 'active') addToDateCount(draft.cardCountByDueDate, card.dueDate, sign);
}

function mergeRecentAttempts(recentAttempts: RecentAttempt[], newAttempts: Attempt[]) {
  const newRecentAttempts = newAttempts.map(({ id, answeredAt, seconds }) => ({
    id,
    answeredAtMs: Date.parse(answeredAt),
    seconds,
  }));
  return [...recentAttempts, ...newRecentAttempts]
    .sort(
      (left, right) => left.answeredAtMs - right.answeredAtMs || compareStrings(left.id, right.id),
    )
    .slice(-RECENT_ATTEMPT_COUNT);
}

/**
 * Returns a copy of `summary` that counts `newAttempts`, and in which each changed question
 * contributes its `next` progress instead of its `previous` one.
 */
export function updateSummary(
  summary: ProgressSummary,
  newAttempts: Attempt[],
  changes: ProgressChange[],
): ProgressSummary {
  const draft: ProgressSummary = {
    totalsBySubjectId: new Map(summary.totalsBySubjectId),
    totalsByTopicId: new Map(summary.totalsByTopicId),
    totalsByBoardId: new Map(summary.totalsByBoardId),
    cardCountByDueDate: new Map(summary.cardCountByDueDate),
    attemptCountByDate: new Map(summary.attemptCountByDate),
    recentAttempts: mergeRecentAttempts(summary.recentAttempts, newAttempts),
  };
  for (const { localDate } of newAttempts) addToDateCount(draft.attemptCountByDate, localDate, 1);
  for (const { previous, next } of changes) {
    if (previous) addQuestion(draft, previous, -1);
    addQuestion(draft, next, 1);
  }
  return draft;
}
