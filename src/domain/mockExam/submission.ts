import { min } from 'date-fns/min';

import type { MockExam, QuestionUpdate } from '@certame/contract';

import { getDeadline, isExamExpired } from './deadline';
import { computeMockResults } from './results';

/** A submission at or after the deadline is automatic, and is dated at the deadline. */
export function buildSubmission(
  exam: MockExam,
  updates: ReadonlyMap<string, QuestionUpdate>,
  now: Date,
): MockExam {
  return {
    ...exam,
    state: 'submitted',
    submittedAt: min([now, getDeadline(exam) ?? now]).toISOString(),
    isAutoSubmitted: isExamExpired(exam, now),
    score: computeMockResults(exam, updates).correctCount,
  };
}
