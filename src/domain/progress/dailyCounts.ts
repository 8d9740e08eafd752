import type { LocalDate } from '@certame/contract';

import { addCalendarDays } from '../localDate';
import type { ProgressSummary } from './progressSummary';

const SERIES_DAY_COUNT = 30;

export type DailyCount = { date: LocalDate; count: number };

export function listDailyCounts(
  countByDate: Map<LocalDate, number>,
  startDate: LocalDate,
  dayCount: number,
): DailyCount[] {
  return Array.from({ length: dayCount }, (_, dayIndex) => {
    const date = addCalendarDays(startDate, dayIndex);
    return { date, count: countByDate.get(date) ?? 0 };
  });
}

export function countAttemptsOnDate(summary: ProgressSummary, date: LocalDate): number {
  return summary.attemptCountByDate.get(date) ?? 0;
}

/** Returns the attempt counts of the 30 days that end on `today`, oldest first. */
export function listDailyAttemptCounts(summary: ProgressSummary, today: LocalDate): DailyCount[] {
  const startDate = addCalendarDays(today, 1 - SERIES_DAY_COUNT);
  return listDailyCounts(summary.attemptCountByDate, startDate, SERIES_DAY_COUNT);
}
