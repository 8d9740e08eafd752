import type { LocalDate } from '@certame/contract';

import { addCalendarDays } from '../localDate';
import { getDateCount, listDailyCounts, type DailyCount } from './dateCounts';
import type { ProgressSummary } from './progressSummary';

const SERIES_DAY_COUNT = 30;

export function countAttemptsOnDate(summary: ProgressSummary, date: LocalDate): number {
  return getDateCount(summary.attemptCountByDate, date);
}

/** Returns the attempt counts of the 30 days that end on `today`, oldest first. */
export function listDailyAttemptCounts(summary: ProgressSummary, today: LocalDate): DailyCount[] {
  const startDate = addCalendarDays(today, 1 - SERIES_DAY_COUNT);
  return listDailyCounts(summary.attemptCountByDate, startDate, SERIES_DAY_COUNT);
}
