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

/**
 * True when another device, such as one with a fast clock, auto-submitted older answers than those
 * of `localExam`. The local exam then continues, and its submission replaces the automatic one.
 */
export function shouldKeepRunning(localExam: MockExam, serverExam: MockExam): boolean {
  return (
    localExam.state === 'running' &&
    serverExam.isAutoSubmitted &&
    Date.parse(localExam.editedAt) > Date.parse(serverExam.editedAt)
  );
}
