import { addMinutes } from 'date-fns/addMinutes';

import type { MockExam } from '@certame/contract';

/** Returns null for an exam without a time limit. */
export function getDeadline({ startedAt, timeLimitMin }: MockExam): Date | null {
  return timeLimitMin === null ? null : addMinutes(startedAt, timeLimitMin);
}

export function isExamExpired(exam: MockExam, now: Date): boolean {
  const deadline = getDeadline(exam);
  return deadline !== null && now >= deadline;
}
