import { compareStrings } from './attemptOrder';
import { EMPTY_TOTALS, addTotals, type AttemptTotals } from './attemptTotals';
import type { ProgressSummary } from './progressSummary';

export const MIN_ATTEMPTS_FOR_ACCURACY = 5;
const FOCUS_ACCURACY_THRESHOLD = 0.7;
const MAX_FOCUS_TOPIC_COUNT = 3;

export type Statistics = Omit<AttemptTotals, 'totalSeconds'> & {
  /** From 0 to 1. Null under `MIN_ATTEMPTS_FOR_ACCURACY` attempts. */
  accuracy: number | null;
  /** Null without attempts. */
  averageSeconds: number | null;
};

export type StatisticsRow = Statistics & { id: string };
export type FocusTopic = { topicId: string; subjectId: string; accuracy: number };

function computeStatistics(totals: AttemptTotals = EMPTY_TOTALS): Statistics {
  const { attemptCount, correctCount, answeredQuestionCount, totalSeconds } = totals;
  return {
    attemptCount,
    correctCount,
    answeredQuestionCount,
    accuracy: attemptCount < MIN_ATTEMPTS_FOR_ACCURACY ? null : correctCount / attemptCount,
    averageSeconds: attemptCount === 0 ? null : totalSeconds / attemptCount,
  };
}

function listStatistics(totalsById: Map<string, AttemptTotals>): StatisticsRow[] {
  return [...totalsById]
    .map(([id, totals]) => ({ id, ...computeStatistics(totals) }))
    .sort(
      (left, right) => right.attemptCount - left.attemptCount || compareStrings(left.id, right.id),
    );
}

export function getOverallStatistics(summary: ProgressSummary): Statistics {
  return computeStatistics([...summary.totalsBySubjectId.values()].reduce(addTotals, EMPTY_TOTALS));
}

export function getSubjectStatistics(summary: ProgressSummary, subjectId: string): Statistics {
  return computeStatistics(summary.totalsBySubjectId.get(subjectId));
}

export function getTopicStatistics(summary: ProgressSummary, topicId: string): Statistics {
  return computeStatistics(summary.totalsByTopicId.get(topicId));
}

/** Returns the subjects that have attempts, by descending attempt count. */
export function listSubjectStatistics(summary: ProgressSummary): StatisticsRow[] {
  return listStatistics(summary.totalsBySubjectId);
}

/** Returns the boards that have attempts, by descending attempt count. */
export function listBoardStatistics(summary: ProgressSummary): StatisticsRow[] {
  return listStatistics(summary.totalsByBoardId);
}

/** Returns the topics with the lowest accuracy, lowest first. */
export function listFocusTopics(summary: ProgressSummary): FocusTopic[] {
  const topics: FocusTopic[] = [];
  for (const [topicId, totals] of summary.totalsByTopicId) {
    const { accuracy, answeredQuestionCount } = computeStatistics(totals);
    // A topic whose answered questions were all removed may no longer be in the catalog.
    if (accuracy !== null && accuracy < FOCUS_ACCURACY_THRESHOLD && answeredQuestionCount > 0) {
      topics.push({ topicId, subjectId: totals.subjectId, accuracy });
    }
  }
  return topics
    .sort(
      (left, right) =>
        left.accuracy - right.accuracy || compareStrings(left.topicId, right.topicId),
    )
    .slice(0, MAX_FOCUS_TOPIC_COUNT);
}
